import type { AppDriver } from './AppDriver';

/** Launches the app and signs in at the dev server's provider as `email`. Null closes the provider's page. */
export async function signInWithTestProvider(app: AppDriver, email: string | null): Promise<void> {
  await app.launch();
  const dialogPromise = app.page.waitForEvent('dialog');
  await app.getButton(app.t('social.continueWith', { provider: 'Test ID' })).click();
  const dialog = await dialogPromise;
  await (email === null ? dialog.dismiss() : dialog.accept(email));
}
