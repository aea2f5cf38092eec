import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function openExport(app: AppDriver, hasSampleData: boolean): Promise<void> {
  await app.signIn({ hasSampleData });
  await app.open('/export');
}

async function startExport(app: AppDriver): Promise<void> {
  await app.page.getByRole('button', { name: /\d행 내보내기|Export \d/ }).click();
}

export const scenes: Scenes = {
  ready: (app) => openExport(app, true),
  nothingToExport: (app) => openExport(app, false),
  async writing(app) {
    await openExport(app, true);
    await app.page.evaluate(() => {
      window.duedam.standIns.fileSharer.writeTemporaryFile = () => new Promise(() => {});
    });
    await startExport(app);
  },
  async writeFailed(app) {
    await openExport(app, true);
    await app.page.evaluate(() => (window.duedam.standIns.fileSharer.failingStep = 'write'));
    await startExport(app);
    await app.getText(app.t('excelExport.writeFailed')).waitFor();
  },
};
