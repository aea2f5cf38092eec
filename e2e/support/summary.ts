import { randomInt } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';
import { enterCode } from './outbox';

export function getSummarySwitch(app: AppDriver): Locator {
  return app.page.getByRole('switch', { name: app.t('summary.toggle') });
}

/** Starts to turn the summary on with a new number, which it returns in E.164 form. */
export async function submitPhone(app: AppDriver): Promise<string> {
  const subscriberNumber = randomInt(20_000_000, 100_000_000);
  await app.open('/settings');
  await getSummarySwitch(app).click();
  await app.getField(app.t('summary.phone')).fill(`010 ${subscriberNumber}`);
  await app.getButton(app.t('signIn.sendCode')).click();
  return `+8210${subscriberNumber}`;
}

/** Verifies a new number, consents and returns the number. */
export async function enableSummary(app: AppDriver): Promise<string> {
  const phone = await submitPhone(app);
  await enterCode(app, phone);
  await app.getButton(app.t('summary.agree')).click();
  await expect(getSummarySwitch(app)).toBeChecked();
  return phone;
}
