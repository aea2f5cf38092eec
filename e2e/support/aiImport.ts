import { expect } from '@playwright/test';

import type { IncomingShare } from '@/lib/dependencies';

import type { AppDriver } from './AppDriver';

/** Switches the signed-in user to the model extractor, behind the dev server's scripted endpoint. */
export async function scriptModelReply(
  app: AppDriver,
  reply: { content?: string; status?: number; delayMs?: number },
): Promise<void> {
  const userId = await app.page.evaluate(() => window.duedam.services.session.getState().user?.id);
  await expect(
    await app.page.request.put(`${app.apiUrl}/dev/model-replies/${userId}`, { data: reply }),
  ).toBeOK();
}

export async function enterText(app: AppDriver, text: string): Promise<void> {
  await app.open('/import');
  await app.getField(app.t('aiImport.textLabel')).fill(text);
}

export async function submitText(app: AppDriver, text: string): Promise<void> {
  await enterText(app, text);
  await app.getButton(app.t('aiImport.analyse')).click();
}

export async function analyseText(app: AppDriver, text: string): Promise<void> {
  await submitText(app, text);
  await app.getText(app.t('aiImport.resultTitle')).waitFor();
}

/** Shares to the running app. */
export async function deliverShare(app: AppDriver, share: IncomingShare): Promise<void> {
  await app.page.evaluate((value) => window.duedam.standIns.incomingShares.deliverShare(value), share);
}

export async function exhaustDailyLimit(app: AppDriver): Promise<void> {
  await app.page.evaluate(async () => {
    for (let count = 0; count < 30; count++) {
      await window.duedam.services.api.post('/ai/analyse', { text: 'Review due tomorrow' });
    }
  });
}
