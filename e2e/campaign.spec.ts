import type { Locator } from '@playwright/test';

import { CAMPAIGN_KINDS } from '@/lib/domain/records';

import type { AppDriver } from './support/AppDriver';
import { getLabelledRow, getStep } from './support/campaignActions';
import { expect, test } from './support/fixtures';
import { chooseWithholding, getRow } from './support/settlements';

async function openForm(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.getButton(app.t('campaignList.add')).click();
}

async function pickDate(app: AppDriver, label: string, dayCount: number): Promise<void> {
  await getLabelledRow(app, label).click();
  await app.pickDate(app.getDate(dayCount));
}

async function pressSheetButton(app: AppDriver, name: string): Promise<void> {
  await app.getDialog().getByRole('button', { name, exact: true }).click();
}

/** The month grid may end before `dayCount` days from today. */
async function showCalendarDay(app: AppDriver, dayCount: number): Promise<Locator> {
  const day = app.page.getByTestId(`day-${app.getDate(dayCount)}`);
  await app.page.getByTestId(/^day-/).first().waitFor();
  if ((await day.count()) === 0) await app.getButton(app.t('calendar.nextMonth')).click();
  return day;
}

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('acceptance check 2: a manual campaign appears on Home and as Calendar dots on both dates', async ({
    app,
  }) => {
    await openForm(app);
    await app.getField('Title').fill('Café visit');
    await app.getButton('Visit: Tomorrow').click();
    await getLabelledRow(app, 'Visit time').click();
    await app.pickTime('14:00');
    await pickDate(app, 'Deadline', 5);
    await app.getButton('Save').click();
    await expect(app.page.getByRole('heading', { name: 'Café visit' })).toBeVisible();

    await app.getButton('Back').click();
    await expect(getRow(app, 'Café visit')).toHaveText([/2:00 PM.*D-1/, /Deadline.*D-5/]);

    await app.getTab('Calendar').click();
    await expect((await showCalendarDay(app, 1)).getByTestId('dot-visit')).toBeVisible();
    await expect((await showCalendarDay(app, 5)).getByTestId('dot-deadline')).toBeVisible();
  });

  test('acceptance check 6: publishing creates a pending settlement of both fees', async ({
    app,
    otherDevice,
  }) => {
    await openForm(app);
    await app.getField('Title').fill('Vacuum review');
    await app.getButton('More fields').click();
    await app.getField('Fee').fill('30000');
    await app.getField('Manuscript fee').fill('20000');
    await app.getButton('Save').click();
    await getStep(app, 'published').click();
    await pressSheetButton(app, 'Mark as published');
    await expect(getRow(app, '₩50,000')).toContainText('Pending');

    // The second device has only what the server derived.
    await app.waitForSync();
    await otherDevice.signIn({ email: app.email });
    await otherDevice.getTab('Settlements').click();
    await expect(getRow(otherDevice, 'Vacuum review')).toContainText(/₩50,000.*Pending/);
  });
});

test('a campaign goes from a visit window through booking and two deadlines to the net payment', async ({
  app,
}) => {
  test.slow();
  const { formatDate } = app.translator;

  await test.step('add it with a window and a relative deadline', async () => {
    await openForm(app);
    await app.page.getByRole('radio', { name: '방문 협찬' }).click();
    await app.getField('제목').fill('한남 헤어 클리닉');
    await app.page.getByRole('checkbox', { name: '인스타그램' }).click();
    await app.getField('방문 후 마감까지').fill('7');
    await pickDate(app, '방문 기간 시작', 0);
    await app.getButton('방문 기간 종료: 시작 +10일').click();
    await pickDate(app, '선정일', 0);
    await app.getField('협찬비').fill('15만원');
    await app.getButton('저장').click();
    await expect(getStep(app, 'selected')).toBeChecked();
  });

  await test.step('book the visit from Home', async () => {
    await app.getButton('뒤로').click();
    await expect(app.getText('예약이 필요해요')).toBeVisible();
    await getRow(app, '한남 헤어 클리닉').first().click();
    await app.getButton('예약').click();
    await app.getButton('방문일: 오늘').click();
    await getLabelledRow(app, '방문 시간').click();
    await app.pickTime('15:30');
    await pressSheetButton(app, '저장');
    await expect(getLabelledRow(app, '블로그')).toContainText(formatDate(app.getDate(7)));
  });

  await test.step('give Instagram an earlier deadline', async () => {
    await getLabelledRow(app, '인스타그램').click();
    await pickDate(app, '마감일', 3);
    await pressSheetButton(app, '저장');
    await expect(getLabelledRow(app, '인스타그램')).toContainText('D-3');
    await expect(getLabelledRow(app, '블로그')).toContainText('D-7');
  });

  await test.step('visit, tick both platforms and publish', async () => {
    await app.getButton('방문 완료로 표시').click();
    await app.page.getByRole('checkbox', { name: '인스타그램 올림' }).click();
    await expect(app.getText('1 / 2 완료')).toBeVisible();
    await app.page.getByRole('checkbox', { name: '블로그 올림' }).click();
    await app.getField('블로그 링크').fill('blog.example.com/hannam');
    await pressSheetButton(app, '발행 완료로 표시');
    await expect(getStep(app, 'published')).toBeChecked();
    await expect(getLabelledRow(app, '블로그')).toContainText('blog.example.com/hannam');
  });

  await test.step('set the withholding and settle', async () => {
    await getRow(app, '150,000원').click();
    await chooseWithholding(app, '사업소득 2.2%');
    await app.getButton('저장').click();
    await app.getButton('정산 완료로 표시').click();
    await pressSheetButton(app, '정산 완료로 표시');
    await expect(getStep(app, 'settled')).toBeChecked();
  });

  await test.step('read the net payment after a restart', async () => {
    await app.waitForSync();
    await app.page.reload();
    await expect(getRow(app, '150,000원')).toContainText('입금 완료');
    await expect(app.getText('146,700원')).toBeVisible();
  });
});

test.describe('on a 320 px phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the title, the deadline and Save fit on one screen for every kind', async ({ app }) => {
    await openForm(app);
    for (const kind of CAMPAIGN_KINDS) {
      await app.page.getByRole('radio', { name: app.t(`kind.${kind}`) }).click();
      await expect(app.getField('제목')).toBeInViewport({ ratio: 1 });
      await expect(getLabelledRow(app, '마감일')).toBeInViewport({ ratio: 1 });
      await expect(app.getButton('저장')).toBeInViewport({ ratio: 1 });
    }
  });

  test('a failed save scrolls to an invalid date that is off screen', async ({ app }) => {
    await openForm(app);
    await app.page.getByRole('radio', { name: '방문 협찬' }).click();
    await pickDate(app, '방문 기간 시작', 1);
    await pickDate(app, '방문 기간 종료', 0);
    await app.getField('제목').fill('한남 헤어 클리닉');
    const error = app.getText(app.t('form.windowEndsBeforeStart'));
    await expect(error).not.toBeInViewport();
    await app.getButton('저장').click();
    await expect(error).toBeInViewport({ ratio: 1 });
  });
});
