import { buildDelete } from '@/dev/testing/editBuilders';
import { HALL_CATEGORY_ID } from '@/dev/testing/weddingRecords';

import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';
import { addHallItems } from '../support/wedding';

const LONG_TITLE = '청담 채플 웨딩홀 계약서 검토와 보증 인원 협의 '.repeat(4).slice(0, 100);

async function openChecklist(app: AppDriver, hasSampleData: boolean, path = '/wedding'): Promise<void> {
  await app.signIn({ hasSampleData });
  await app.open(path);
}

async function openHallMenu(app: AppDriver): Promise<void> {
  await openChecklist(app, true);
  await app.getButton(app.t('wedding.categoryMenu', { name: app.t('weddingCategory.hall') })).click();
}

async function openItem(app: AppDriver, hasSampleData: boolean): Promise<string> {
  await app.signIn({ hasSampleData });
  const [id = ''] = await addHallItems(app, [
    { title: '본식 스냅 예약', dueDate: app.getDate(12), budget: 1_200_000 },
  ]);
  await app.open(`/wedding/item/${id}`);
  return id;
}

export const scenes: Scenes = {
  firstRun: (app) => openChecklist(app, false),
  checklist: (app) => openChecklist(app, true),
  async overdueAndOverBudget(app) {
    await openChecklist(app, false);
    const [weddingItemId] = await addHallItems(app, [
      { title: LONG_TITLE, dueDate: app.getDate(-3), budget: 3_000_000, actualCost: 3_456_000 },
      { title: '웨딩홀 투어', done: true },
      { title: '웨딩홀 시식', dueDate: app.getDate(400) },
    ]);
    await app.addCampaign({ title: '채플 웨딩홀 체험', goodsValue: 500_000, weddingItemId });
  },
  async offline(app) {
    await openChecklist(app, true);
    await app.setOffline(true);
    await app.page.getByRole('checkbox', { checked: false }).first().click();
  },
  async dragging(app) {
    await openChecklist(app, false);
    await addHallItems(app, [{ title: '웨딩홀 투어' }, { title: '웨딩홀 계약' }, { title: '웨딩홀 시식' }]);
    const handle = app.getButton(app.t('wedding.moveItem', { title: '웨딩홀 투어' }));
    await handle.hover();
    const { x, y } = (await handle.boundingBox())!;
    await app.page.mouse.down();
    await app.page.mouse.move(x + 22, y + 70, { steps: 8 });
  },
  async moveMenu(app) {
    await openChecklist(app, false);
    await addHallItems(app, [{ title: '웨딩홀 투어' }, { title: '웨딩홀 계약' }, { title: '웨딩홀 시식' }]);
    await app.getButton(app.t('wedding.moveItem', { title: '웨딩홀 투어' })).click();
  },
  categoryMenu: openHallMenu,
  async categoryNotEmpty(app) {
    await openHallMenu(app);
    await app.getText(app.t('wedding.deleteCategory')).click();
    await app.getText(app.t('wedding.categoryNotEmptyTitle')).waitFor();
  },
  renameCategory: (app) => openChecklist(app, false, `/wedding/category/${HALL_CATEGORY_ID}`),
  async starterTasks(app) {
    await openChecklist(app, false, '/wedding/starter');
    await app.getButton(new RegExp(app.t('wedding.weddingDate'))).click();
    await app.pickDate(app.getDate(186));
  },
  async newItemErrors(app) {
    await openChecklist(app, false, '/wedding/item/new');
    await app.getField(app.t('wedding.budget')).fill('백만원쯤');
    await app.getButton(app.t('common.save')).click();
  },
  async linkedItem(app) {
    const weddingItemId = await openItem(app, false);
    await app.addCampaign({
      title: '본식 스냅 협찬',
      brand: '오월스냅',
      status: 'selected',
      goodsValue: 900_000,
      weddingItemId,
    });
  },
  async campaignPicker(app) {
    await openItem(app, true);
    await app.getButton(app.t('wedding.linkCampaign')).click();
  },
  async deletedItem(app) {
    await app.saveEdits([buildDelete('weddingItem', await openItem(app, false))]);
  },
  async campaignLink(app) {
    await app.signIn();
    const [weddingItemId] = await addHallItems(app, [{ title: '본식 스냅 예약', dueDate: app.getDate(12) }]);
    await app.open(`/campaign/${await app.addCampaign({ title: '본식 스냅 협찬', weddingItemId })}`);
    await app.getButton(app.t('wedding.unlink')).scrollIntoViewIfNeeded();
  },
};
