import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { addHallItems } from './support/wedding';

const TITLES = ['투어', '계약', '시식', '인원 확정'];

async function openChecklistWithItems(app: AppDriver): Promise<string[]> {
  await app.signIn();
  const ids = await addHallItems(
    app,
    TITLES.map((title) => ({ title })),
  );
  await app.open('/wedding');
  return ids;
}

async function expectTitles(app: AppDriver, titles: string[]): Promise<void> {
  await expect(app.page.getByTestId(/^sortable-row-/)).toContainText(titles);
  await expect(app.page.getByTestId(/^sortable-row-/)).toHaveCount(titles.length);
}

async function dragItem(app: AppDriver, title: string, targetTitle: string): Promise<void> {
  await app.getButton(`${title} 옮기기`).hover();
  const target = (await app.getButton(`${targetTitle} 옮기기`).boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 12 });
  await app.page.mouse.up();
}

test('acceptance check 9: ticking one of four items shows 25%', async ({ app, page }) => {
  await app.signIn();
  await app.getButton('웨딩 체크리스트').click();
  for (const title of TITLES) {
    await app.getButton('항목 추가').click();
    await app.getField('할 일').fill(title);
    await app.getButton('저장').click();
  }
  await page.getByRole('checkbox', { name: '투어' }).click();
  await expect(page.getByRole('progressbar', { name: '결혼 준비 진행률' })).toHaveText('25%');
});

test('a dragged item keeps its position after a relaunch', async ({ app }) => {
  await openChecklistWithItems(app);
  await dragItem(app, '투어', '시식');
  await expectTitles(app, ['계약', '시식', '투어', '인원 확정']);
  await app.waitForSync();
  await app.launch('/wedding');
  await expectTitles(app, ['계약', '시식', '투어', '인원 확정']);
});

test('tapping the handle moves an item to another category without dragging', async ({ app }) => {
  await openChecklistWithItems(app);
  await app.getButton('투어 옮기기').click();
  await app.getText('다른 카테고리로 옮기기').click();
  await app.getDialog().getByRole('radio', { name: '스튜디오' }).click();
  await expect(app.getText('0 / 1 · 0%')).toBeVisible();
  await expectTitles(app, ['계약', '시식', '인원 확정', '투어']);
});

test('two devices that reorder offline converge with both moves', async ({ app, otherDevice }) => {
  await openChecklistWithItems(app);
  await app.waitForSync();
  await otherDevice.signIn({ email: app.email });
  await otherDevice.open('/wedding');
  const devices = [app, otherDevice];

  for (const device of devices) await device.setOffline(true);
  await dragItem(app, '인원 확정', '투어');
  await dragItem(otherDevice, '계약', '시식');
  for (const device of devices) await device.setOffline(false);

  for (const device of devices) await expectTitles(device, ['인원 확정', '투어', '시식', '계약']);
});

test('starter tasks are dated from the wedding and join Home', async ({ app }) => {
  await app.signIn();
  await app.open('/wedding');
  await app.getButton('추천 할 일로 시작하기').click();
  await app.getButton(/결혼식 날짜/).click();
  await app.pickDate(app.getDate(62));
  await app.getButton('22개 담기').click();
  await expect(app.getText('결혼식까지 62일')).toBeVisible();
  await expect(app.getText('22개 중 0개 완료')).toBeVisible();

  await app.getButton('뒤로').click();
  await expect(app.getButton(/웨딩홀 시식/)).toBeVisible();
});

test('a campaign created from an item is linked on both sides', async ({ app }) => {
  await openChecklistWithItems(app);
  await app.getButton('시식').click();
  await app.getButton('이 항목으로 캠페인 만들기').click();
  await app.getButton('저장').click();
  await expect(app.getButton('연결 해제')).toBeVisible();

  await app.getButton('뒤로').click();
  await expect(app.getButton(/^시식\s*협찬$/)).toBeVisible();
});

test('a campaign linked from its detail counts as money saved', async ({ app }) => {
  await openChecklistWithItems(app);
  await app.open(`/campaign/${await app.addCampaign({ title: '웨딩홀 체험', goodsValue: 350_000 })}`);
  await app.getButton(/준비 항목 연결하기/).click();
  await app.getDialog().getByRole('button', { name: /시식/ }).click();
  await app.getButton('뒤로').click();
  await expect(app.getText('35만원', { exact: true })).toBeVisible();
});

test('deleting a linked item unlinks its campaign', async ({ app }) => {
  const [weddingItemId] = await openChecklistWithItems(app);
  const campaignId = await app.addCampaign({ title: '웨딩홀 체험', weddingItemId });
  await app.open(`/wedding/item/${weddingItemId}`);
  await app.getButton('항목 삭제').click();
  await app.getDialog().getByRole('button', { name: '삭제' }).click();
  await expectTitles(app, ['계약', '시식', '인원 확정']);

  await app.open(`/campaign/${campaignId}`);
  await expect(app.getButton(/준비 항목 연결하기/)).toBeVisible();
});
