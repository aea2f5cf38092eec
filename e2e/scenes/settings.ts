import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';
import { enableSummary, submitPhone } from '../support/summary';

async function openSettings(app: AppDriver, path = '/settings'): Promise<void> {
  await app.signIn({ hasSampleData: true });
  await app.open(path);
}

async function pressRow(app: AppDriver, title: string): Promise<void> {
  await app.page.getByRole('button', { name: title }).click();
}

export const scenes: Scenes = {
  async summaryOff(app) {
    await openSettings(app);
    await app.getText(app.t('summary.toggle')).waitFor();
  },
  async summaryOn(app) {
    await app.signIn();
    await enableSummary(app);
  },
  async phoneCode(app) {
    await app.signIn();
    await submitPhone(app);
    await app.getField(app.t('signIn.code')).waitFor();
  },
  async summaryPreview(app) {
    await openSettings(app);
    await pressRow(app, app.t('summary.preview'));
    await app.getText('duedam://home').waitFor();
  },
  async language(app) {
    await openSettings(app);
    await pressRow(app, app.t('settings.language'));
  },
  async offline(app) {
    await app.signIn();
    await app.setOffline(true);
    await app.addCampaign({ title: '수분 앰플 체험' });
    await app.open('/settings');
  },
  async deleteAccount(app) {
    await openSettings(app);
    await pressRow(app, app.t('settings.deleteAccount'));
  },
  widgetGuide: (app) => openSettings(app, '/settings/widget'),
  licenses: (app) => openSettings(app, '/settings/licenses'),
};
