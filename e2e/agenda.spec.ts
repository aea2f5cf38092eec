import type { Locator } from '@playwright/test';

import { addMonths, getMonth, toInstant } from '@/lib/domain/dates';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/swipeLeft';

const OVERDUE_RED = 'rgb(201, 42, 55)';

function getRow(app: AppDriver, title: string): Locator {
  return app.page.getByRole('button', { name: title });
}

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('acceptance check 1: a new account opens Home with the Add and Import buttons', async ({ app }) => {
    await app.signIn();

    await expect(app.getText('Add your first campaign')).toBeVisible();
    await expect(app.getButton('Add campaign')).toBeVisible();
    await expect(app.getButton('Import with AI')).toBeVisible();
  });

  test('acceptance check 7: a written campaign due yesterday is listed in red as overdue', async ({
    app,
    page,
  }) => {
    await app.signIn();
    await app.addCampaign({ title: 'Serum review', status: 'written', deadline: app.getDate(-1) });

    await expect(page.getByRole('heading', { name: 'Overdue', exact: true })).toBeVisible();
    await expect(app.getText('Serum review')).toHaveCSS('color', OVERDUE_RED);
    await expect(getRow(app, 'Serum review')).toContainText('D+1');
  });
});

test('a day of the week strip opens that day in the calendar', async ({ app, page }) => {
  await app.signIn();
  const date = app.getDate(3);
  await app.addCampaign({ title: '연남 카페', visitAt: toInstant(date, '14:00') });

  await app.getButton(`${app.translator.formatDate(date, 'long')}, 방문 1건`).click();

  await expect(page.getByTestId(`day-${date}`)).toBeChecked();
  await expect(getRow(app, '연남 카페')).toContainText('오후 2:00 방문');
});

test('another day can be selected after a link has opened the calendar', async ({ app, page }) => {
  await app.signIn();
  await app.open('/calendar?date=2027-06-19');

  await page.getByTestId('day-2027-06-06').click();

  await expect(page.getByRole('heading', { name: '6월 6일 (일) · 현충일' })).toBeVisible();
});

test('swiping the calendar shows the next month', async ({ app, page }) => {
  await app.signIn();
  await app.getTab('캘린더').click();

  await swipeLeft(page, page.getByRole('radiogroup'));

  const nextMonth = app.translator.formatMonth(addMonths(getMonth(app.getDate()), 1));
  await expect(page.getByRole('heading', { name: nextMonth })).toBeVisible();
});

test('typing initial consonants finds a finished campaign and keeps the focus', async ({ app, page }) => {
  await app.signIn();
  await app.addCampaign({ title: '연남 카페', status: 'settled' });
  await app.addCampaign({ title: '수분 앰플' });
  await app.getTab('캠페인').click();

  await page.getByRole('searchbox').pressSequentially('ㅋㅍ');

  await expect(page.getByTestId('campaign-card').filter({ visible: true })).toHaveText([/연남 카페/]);
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('one swipe marks an application as not selected, and undo brings it back', async ({ app, page }) => {
  await app.signIn();
  await app.addCampaign({ title: '수분 앰플' });
  await app.getTab('캠페인').click();

  await swipeLeft(page, getRow(app, '수분 앰플'));
  await expect(app.getText('진행 중인 캠페인이 없어요')).toBeVisible();

  await app.getButton('되돌리기').click();
  await expect(getRow(app, '수분 앰플')).toBeVisible();
});

test('a long press on an overdue row opens the stepper', async ({ app }) => {
  await app.signIn();
  await app.addCampaign({ title: '수분 앰플', status: 'written', deadline: app.getDate(-1) });

  await getRow(app, '수분 앰플').click({ delay: 900 });

  await expect(app.getDialog().getByRole('heading', { name: '수분 앰플' })).toBeVisible();
});

test("the add menu opens the form with the calendar's day", async ({ app, page }) => {
  await app.signIn();
  await app.open('/calendar?date=2027-06-19');

  await app.getButton('캠페인 추가').click();
  await app.getText('직접 입력').click();

  await expect(page).toHaveURL(/\/campaign\/new\?date=2027-06-19$/);
});
