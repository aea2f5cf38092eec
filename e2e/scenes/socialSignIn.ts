import type { Scenes } from '../support/scenes';
import { signInWithTestProvider } from '../support/socialSignIn';

export const scenes: Scenes = {
  async unverifiedEmail(app) {
    await signInWithTestProvider(app, `unverified-${app.email}`);
    await app.getText(app.t('social.emailNotVerified')).waitFor();
  },
  async summaryLandingPage(app) {
    await app.page.goto(`${app.apiUrl}/open?language=${app.translator.language}`);
  },
};
