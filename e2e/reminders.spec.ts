import type { Page } from '@playwright/test';

import { toEpochMs } from '@/lib/domain/dates';

import { signInWithPermission } from './scenes/reminders';
import { expect, test } from './support/fixtures';

function listReminders(page: Page) {
  return page.evaluate(() => [...window.duedam.standIns.pushGateway.scheduledReminders.values()]);
}

test('the first dated campaign asks for the permission and then gets its reminder', async ({ app, page }) => {
  await signInWithPermission(app, 'undetermined');
  await app.addCampaign({ title: '연남 카페', deadline: app.getDate(5) });

  await app.getButton('알림 켜기').click();

  const expected = { title: '연남 카페', fireAt: toEpochMs(app.getDate(4), '18:00') };
  await expect.poll(() => listReminders(page)).toMatchObject([expected]);
});

test('tapping a reminder opens its campaign', async ({ app, page }) => {
  await app.signIn();
  const id = await app.addCampaign({ title: '연남 카페', deadline: app.getDate(20) });
  await expect.poll(() => listReminders(page)).toHaveLength(1);
  const [reminder] = await listReminders(page);

  await page.evaluate((url) => window.duedam.standIns.pushGateway.tapNotification(url), reminder!.url);

  await expect(page).toHaveURL(new RegExp(`/campaign/${id}$`));
});

test('the server accepts the push token', async ({ app, page }) => {
  await app.signIn();
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'PUT' && candidate.url().endsWith('/account/push-token'),
  );

  await page.evaluate((token) => {
    window.duedam.standIns.pushGateway.pushToken = { token, platform: 'android' };
    document.dispatchEvent(new Event('visibilitychange'));
  }, `token-${app.email}`);

  expect((await response).status()).toBe(204);
});
