import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function submitEmail(app: AppDriver, email: string): Promise<void> {
  await app.launch();
  await app.getField(app.t('signIn.email')).fill(email);
  await app.getButton(app.t('signIn.sendCode')).click();
}

export const scenes: Scenes = {
  welcome: (app) => app.launch(),
  invalidEmail: (app) => submitEmail(app, 'reviewer@'),
  async wrongCode(app) {
    await submitEmail(app, app.email);
    await app.getField(app.t('signIn.code')).fill('482913');
    await app.getText(app.t('signIn.invalidCode')).waitFor();
  },
};
