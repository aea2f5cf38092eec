import { randomUUID } from 'node:crypto';

import {
  buildCampaign,
  buildRecordSet,
  buildWeddingCategory,
  buildWeddingItem,
} from '@/dev/testing/recordBuilders';
import { startSignedInDevice, type TestDevice } from '@/dev/testing/testServices';

import { getDefaultWeddingCategoryId } from '../recordIds';
import type { Edit, RecordSet } from '../records';
import { listChecklistCategories, type ChecklistCategory } from './checklist';
import {
  planCampaignLink,
  planCategoryMove,
  planCategoryUpdate,
  planDueDateShift,
  planItemAppend,
  planItemMove,
  planItemUpdate,
} from './edits';
import { applyEdits } from '../reducer/applyEdits';

const HALL_ID = getDefaultWeddingCategoryId('hall');

function listCategories(records: RecordSet): ChecklistCategory[] {
  return listChecklistCategories(records, () => false);
}

it('creates a default category’s record with its first item', () => {
  const records = buildRecordSet();
  const editedRecords = applyEdits(
    records,
    planItemAppend(listCategories(records)[0]!, 'item', { title: '투어' }),
  );
  expect([...editedRecords.weddingCategory.values()]).toMatchObject([
    { id: HALL_ID, isDefault: true, name: null },
  ]);
});

it('moves a default category that has no record yet', () => {
  const records = buildRecordSet();
  const categories = listCategories(records);
  const editedRecords = applyEdits(records, planCategoryMove(categories, categories[2]!, 1));
  expect(listCategories(editedRecords).map(({ defaultKey }) => defaultKey)).toEqual([
    'hall',
    'dress',
    'studio',
    'makeup',
    'gifts',
    'dowry',
  ]);
});

it('unlinks an item’s previous campaign when another is linked', () => {
  const item = buildWeddingItem({ categoryId: HALL_ID });
  const [previous, next] = [buildCampaign({ weddingItemId: item.id }), buildCampaign()];
  const records = buildRecordSet({ weddingItem: [item], campaign: [previous, next] });
  const { campaign } = applyEdits(records, planCampaignLink(next.id, item.id));
  expect([...campaign.values()].map(({ weddingItemId }) => weddingItemId)).toEqual([null, item.id]);
});

it('shifts only the due dates of open items', () => {
  const openItem = buildWeddingItem({ categoryId: HALL_ID, dueDate: '2027-10-19' });
  const doneItem = buildWeddingItem({ categoryId: HALL_ID, dueDate: '2027-10-19', done: true });
  const records = buildRecordSet({
    weddingItem: [openItem, doneItem, buildWeddingItem({ categoryId: HALL_ID })],
  });
  expect(planDueDateShift(records, '2027-12-18', '2027-12-04')).toEqual([
    planItemUpdate(openItem.id, { dueDate: '2027-10-05' }),
  ]);
});

describe('two devices that edit offline', () => {
  let phone: TestDevice;
  let tablet: TestDevice;

  function getHall(device: TestDevice): ChecklistCategory {
    return listCategories(device.getRecords())[0]!;
  }

  function listTitles(device: TestDevice): string[] {
    return listCategories(device.getRecords()).map(({ items }) => items.map(({ title }) => title).join(''));
  }

  function planHallMove(device: TestDevice, sourceIndex: number, targetIndex: number): Edit[] {
    return planItemMove(getHall(device), getHall(device).items[sourceIndex]!, targetIndex);
  }

  /** The tablet's edits are the later ones. */
  async function editOfflineAndSync(phoneEdits: Edit[], tabletEdits: Edit[]): Promise<void> {
    for (const device of [phone, tablet]) device.dependencies.network.setOnline(false);
    await phone.saveEdits(phoneEdits);
    tablet.dependencies.clock.advanceTime(1000);
    await tablet.saveEdits(tabletEdits);
    phone.dependencies.clock.advanceTime(2000);
    for (const device of [phone, tablet, phone]) {
      device.dependencies.network.setOnline(true);
      await device.syncNow();
    }
  }

  beforeEach(async () => {
    const records = buildRecordSet({
      weddingCategory: [buildWeddingCategory({ id: HALL_ID, name: null, isDefault: true })],
      weddingItem: [...'ABCD'].map((title, order) => buildWeddingItem({ categoryId: HALL_ID, title, order })),
    });
    phone = await startSignedInDevice({ records });
    tablet = await startSignedInDevice({ server: phone.server });
  });

  it('keep both moves of different items', async () => {
    await editOfflineAndSync(planHallMove(phone, 3, 0), planHallMove(tablet, 1, 2));
    expect([listTitles(phone)[0], listTitles(tablet)[0]]).toEqual(['DACB', 'DACB']);
  });

  it('keep the later move of the same item', async () => {
    await editOfflineAndSync(planHallMove(phone, 1, 0), planHallMove(tablet, 1, 3));
    expect([listTitles(phone)[0], listTitles(tablet)[0]]).toEqual(['ACDB', 'ACDB']);
  });

  it('agree when two items move into the same gap', async () => {
    await editOfflineAndSync(planHallMove(phone, 3, 1), planHallMove(tablet, 2, 1));
    expect([listTitles(phone)[0], listTitles(tablet)[0]]).toEqual(['ACDB', 'ACDB']);
  });

  it('keep an item that one reorders and the other moves to another category', async () => {
    const studio = listCategories(phone.getRecords())[1]!;
    await editOfflineAndSync(planItemAppend(studio, getHall(phone).items[0]!.id), planHallMove(tablet, 0, 3));
    expect([listTitles(phone), listTitles(tablet)]).toEqual(Array(2).fill(['BCD', 'A', '', '', '', '']));
  });

  it('share a default category that one renames and the other first uses', async () => {
    const studio = listCategories(phone.getRecords())[1]!;
    await editOfflineAndSync(
      [planCategoryUpdate(studio, { name: '스냅' })],
      planItemAppend(studio, randomUUID(), { title: 'E' }),
    );
    expect(listCategories(phone.getRecords())[1]).toMatchObject({ name: '스냅', items: [{ title: 'E' }] });
  });
});
