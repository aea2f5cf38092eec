import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

interface Outbox {
  mails: { to: string; subject: string; text: string }[];
  messages: { to: string; text: string }[];
  pushes: { token: string; title: string; body: string; url: string }[];
}

export async function readOutbox(app: AppDriver): Promise<Outbox> {
  return (await app.page.request.get(`${app.apiUrl}/dev/outbox`)).json();
}

/** Waits for the code field, then enters the newest code that was sent to `recipient`. */
export async function enterCode(app: AppDriver, recipient: string): Promise<void> {
  const codeField = app.getField(app.t('signIn.code'));
  await codeField.waitFor();
  const { mails, messages } = await readOutbox(app);
  const code = [...mails, ...messages].findLast(({ to }) => to === recipient)?.text.match(/\d{6}/)?.[0];
  expect(code, `a code sent to ${recipient}`).toBeDefined();
  await codeField.fill(code as string);
}

export async function signInByMail(app: AppDriver, email: string): Promise<void> {
  await app.getField(app.t('signIn.email')).fill(email);
  await app.getButton(app.t('signIn.sendCode')).click();
  await enterCode(app, email);
}
