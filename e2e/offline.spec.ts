import { expect, test } from './support/fixtures';

test('an offline edit survives a reload, syncs on reconnection and appears on a second device', async ({
  app,
  otherDevice,
  page,
}) => {
  await app.signIn();
  await otherDevice.signIn({ email: app.email });
  await app.setOffline(true);
  await app.getButton('캠페인 추가').click();
  await app.getField('제목').fill('지하철에서 적은 캠페인');
  await app.getButton('저장').click();
  await expect(page.getByRole('heading', { name: '지하철에서 적은 캠페인' })).toBeVisible();

  await app.launch('/campaigns');
  await expect(app.getText('오프라인 · 동기화 대기 1건')).toBeVisible();

  await app.setOffline(false);
  await app.waitForSync();
  await otherDevice.getTab('캠페인').click();
  await expect(otherDevice.getText('지하철에서 적은 캠페인')).toBeVisible();
});

test('synced records open without a connection', async ({ app }) => {
  await app.signIn();
  await app.addCampaign({ title: '무선 청소기 릴스', deadline: app.getDate(2) });
  await app.waitForSync();
  await app.setOffline(true);
  await app.launch();

  await expect(app.getText('무선 청소기 릴스')).toBeVisible();
});

test('an unknown link opens Home', async ({ app }) => {
  await app.signIn();
  await app.launch('/no/such/screen');

  await expect(app.getTab('홈')).toHaveAttribute('aria-selected', 'true');
});
