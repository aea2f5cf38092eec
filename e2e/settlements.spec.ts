import type { Locator } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { addPublishedCampaign, chooseWithholding, getRow } from './support/settlements';
import { swipeLeft } from './support/swipeLeft';

const TITLE = '비건 베이커리 기사';

function getReceivedTotal(app: AppDriver): Locator {
  return app.page.getByTestId('received-total');
}

async function openOverdueSettlement(app: AppDriver): Promise<string> {
  await app.signIn();
  const campaignId = await addPublishedCampaign(app, { title: TITLE, expectedPaymentDate: app.getDate(-40) });
  await app.getTab('정산').click();
  return campaignId;
}

test('a settlement overdue since an earlier month shows in the current one', async ({ app }) => {
  await openOverdueSettlement(app);

  await expect(getRow(app, TITLE)).toContainText('40일 지연');
  await expect(app.getText('지연 1건').last()).toBeVisible();
});

test('one swipe marks a settlement paid, and undo makes it overdue again', async ({ app, page }) => {
  await openOverdueSettlement(app);

  await swipeLeft(page, getRow(app, TITLE));
  await expect(getReceivedTotal(app)).toHaveText('50,000원');

  await app.getButton('되돌리기').click();
  await expect(getRow(app, TITLE)).toContainText('40일 지연');
  await expect(getReceivedTotal(app)).toHaveText('0원');
});

test('a payment entered with its actual net amount reaches the yearly income', async ({ app, page }) => {
  await openOverdueSettlement(app);

  await getRow(app, TITLE).click();
  await chooseWithholding(app, '사업소득 2.2%');
  await expect(app.getText('48,900원', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: '입금 완료' }).click();
  await app.getField('실제 입금액').fill('48350');
  await app.getButton('저장').click();
  await expect(app.getText('세금 빼고 48,350원')).toBeVisible();

  await app.getButton('연간 수입').click();
  await expect(app.getText('1,650원', { exact: true })).toBeVisible();
});

test('a payment recorded offline settles the campaign on a second device', async ({
  app,
  page,
  otherDevice,
}) => {
  const campaignId = await openOverdueSettlement(app);
  await app.waitForSync();
  await otherDevice.signIn({ email: app.email });
  await otherDevice.getTab('정산').click();

  await app.setOffline(true);
  await swipeLeft(page, getRow(app, TITLE));
  await expect(getReceivedTotal(app)).toHaveText('50,000원');
  await app.setOffline(false);

  await expect(getReceivedTotal(otherDevice)).toHaveText('50,000원');
  const status = await otherDevice.page.evaluate(
    (id) => window.duedam.services.records.getState().records.campaign.get(id)?.status,
    campaignId,
  );
  expect(status).toBe('settled');
});

test('a reimbursement is added and deleted from Campaign Detail', async ({ app }) => {
  await app.signIn();
  await app.open(`/campaign/${await app.addCampaign({ title: '홈카페 원두', status: 'selected' })}`);

  await app.getButton('정산 추가').click();
  await app.page.getByRole('radio', { name: '페이백' }).click();
  await app.getField('금액').fill('3만 5천원');
  await app.getButton('저장').click();
  await expect(getRow(app, '페이백')).toContainText('35,000원');

  await getRow(app, '페이백').click();
  await app.getButton('삭제').click();
  await app.getDialog().getByRole('button', { name: '삭제' }).click();
  await expect(app.getText(/받을 돈이 있으면 정산을 추가해 보세요/)).toBeVisible();
});
