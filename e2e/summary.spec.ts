import { randomUUID } from 'node:crypto';

import { toInstant } from '@/lib/domain/dates';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { readOutbox } from './support/outbox';
import { enableSummary, getSummarySwitch } from './support/summary';

// The job covers every opted-in user, so parallel tests would send each other's summaries early.
test.describe.configure({ mode: 'default' });

/** The day on which the tests run the job. It is in the future, so the real scheduler never sends its summary. */
const SUMMARY_DAY_OFFSET = 3;

async function runSummaryJob(app: AppDriver) {
  await expect(
    await app.page.request.post(`${app.apiUrl}/dev/summary`, {
      data: { now: toInstant(app.getDate(SUMMARY_DAY_OFFSET), '08:00') },
    }),
  ).toBeOK();
}

async function listSummaries(app: AppDriver, phone: string) {
  return (await readOutbox(app)).messages.filter(
    ({ to, text }) => to === phone && text.includes('duedam://'),
  );
}

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.addCampaign({
    title: '연남 브런치 카페',
    status: 'selected',
    visitAt: toInstant(app.getDate(SUMMARY_DAY_OFFSET), '14:00'),
  });
  await app.waitForSync();
});

test('acceptance check 8: the morning summary arrives and its link opens Home', async ({ app }) => {
  const phone = await enableSummary(app);
  await runSummaryJob(app);

  const summaries = await listSummaries(app, phone);
  expect(summaries).toEqual([expect.objectContaining({ text: expect.stringContaining('연남 브런치 카페') })]);
  await app.launch(`/${summaries[0]!.text.match(/duedam:\/\/(\S+)/)![1]}`);
  await expect(app.getTab('홈')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getText('연남 브런치 카페')).toBeVisible();
});

test('acceptance check 8: a summary that cannot be sent falls back to a push', async ({ app, page }) => {
  const phone = await enableSummary(app);
  const token = randomUUID();
  await page.evaluate(
    (pushToken) =>
      window.duedam.services.api
        .put('/account/push-token', { token: pushToken, platform: 'ios' })
        .then(() => {}),
    token,
  );
  await page.request.put(`${app.apiUrl}/dev/failures`, { data: { phone, isFailing: true } });
  await runSummaryJob(app);

  expect((await readOutbox(app)).pushes.filter((push) => push.token === token)).toEqual([
    expect.objectContaining({ url: 'duedam://home' }),
  ]);
  await page.reload();
  await expect(app.getText('앱 알림으로 보냄')).toBeVisible();
});

test('withdrawing consent stops the summary', async ({ app, page }) => {
  const phone = await enableSummary(app);
  await page.getByRole('checkbox', { name: '메시지 수신에 동의해요' }).click();
  await expect(getSummarySwitch(app)).not.toBeChecked();
  await runSummaryJob(app);

  expect(await listSummaries(app, phone)).toEqual([]);
});

test('the preview shows the message for today', async ({ app }) => {
  await app.addCampaign({ title: '수분 앰플 체험', deadline: app.getDate() });
  await app.waitForSync();
  await app.open('/settings');
  await app.getButton('오늘 메시지 미리보기').click();

  await expect(app.getDialog()).toContainText('수분 앰플 체험');
});
