import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { signInByMail } from './support/outbox';

async function confirmAction(app: AppDriver, rowTitle: string, confirmLabel: string) {
  await app.open('/settings');
  await app.getButton(rowTitle).click();
  await app.getDialog().getByRole('button', { name: confirmLabel }).click();
}

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.addCampaign({ title: '수분 앰플 체험', deadline: app.getDate(1) });
  await app.waitForSync();
});

test('acceptance check 11: after deleting the account, signing in again shows an empty app', async ({
  app,
}) => {
  await confirmAction(app, '계정과 데이터 삭제', '삭제');
  await signInByMail(app, app.email);

  await expect(app.getButton('캠페인 추가')).toBeVisible();
  await expect(app.getText('수분 앰플 체험')).toBeHidden();
});

test('deleting the account signs out the other device', async ({ app, otherDevice }) => {
  await otherDevice.signIn({ email: app.email });
  await confirmAction(app, '계정과 데이터 삭제', '삭제');

  await expect(otherDevice.getButton('인증번호 받기')).toBeVisible();
});

test('records return after signing out and in again', async ({ app }) => {
  await confirmAction(app, '로그아웃', '로그아웃');
  await signInByMail(app, app.email);

  await expect(app.getText('수분 앰플 체험')).toBeVisible();
});

test('the data copy link serves the records as JSON', async ({ app, page }) => {
  await app.open('/settings');
  await app.getButton(/내 데이터 내려받기/).click();
  const url = await page.waitForFunction(() => window.duedam.standIns.links.openedUrls[0]);

  const archive = await (await page.request.get((await url.jsonValue())!)).json();
  expect(JSON.stringify(archive)).toContain('수분 앰플 체험');
});
