import { expect, test } from './support/fixtures';
import { signInWithTestProvider } from './support/socialSignIn';

test('a new user signs in through the provider and reaches Home', async ({ app }) => {
  await signInWithTestProvider(app, app.email);

  await expect(app.getTab(app.t('shell.homeTab'))).toBeVisible();
});

test('a verified address opens the existing account', async ({ app, otherDevice }) => {
  await otherDevice.signIn();
  await otherDevice.addCampaign({ title: '연남 브런치', deadline: app.getDate(1) });
  await otherDevice.waitForSync();

  await signInWithTestProvider(app, otherDevice.email);

  await expect(app.getText('연남 브런치')).toBeVisible();
});

test('an unverified address is refused with the reason', async ({ app }) => {
  await signInWithTestProvider(app, `unverified-${app.email}`);

  await expect(app.getText(app.t('social.emailNotVerified'))).toBeVisible();
});

test('closing the provider’s page returns to sign-in without an error', async ({ app }) => {
  await signInWithTestProvider(app, null);

  await expect(app.getButton(app.t('social.continueWith', { provider: 'Test ID' }))).toBeEnabled();
  await expect(app.page.getByRole('alert')).toHaveCount(0);
});
