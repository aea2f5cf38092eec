import type { AppDriver } from './AppDriver';

/** Launches the app and signs in at the dev server's provider as `email`. Null closes the provider's page. */
export async function signInWithTestProvider(app: AppDriver, email: string | null): Promise<void> {
  await app.launch();
  // An open dialog blocks the page, so the click cannot be awaited before the dialog is answered.
  await Promise.all([
    app.page
      .waitForEvent('dialog')
      .then((dialog) => (email === null ? dialog.dismiss() : dialog.accept(email))),
    app.getButton(app.t('social.continueWith', { provider: 'Test ID' })).click(),
  ]);
}
