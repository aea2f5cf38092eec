import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  async syncFailed(app) {
    await app.signIn({ hasSampleData: true });
    await app.page.route('**/sync', (route) => route.abort());
    await app.addCampaign({ title: '수제 그래놀라 체험', deadline: app.getDate(3) });
    await app.getText(app.t('sync.failed')).waitFor();
  },
  async sessionExpired(app) {
    await app.signIn();
    await app.page.evaluate(() => window.duedam.services.api.post('/auth/sign-out').then(() => undefined));
    await app.getText(app.t('signIn.sessionExpired')).waitFor();
  },
  async storageUnavailable(app) {
    await app.page.addInitScript(() => {
      indexedDB.open = () => {
        throw new Error('IndexedDB is unavailable');
      };
    });
    await app.launch();
  },
};
