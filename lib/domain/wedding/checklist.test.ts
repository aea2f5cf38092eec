import {
  buildCampaign,
  buildRecordSet,
  buildWeddingCategory,
  buildWeddingItem,
} from '@/dev/testing/recordBuilders';

import { getDefaultWeddingCategoryId } from '../recordIds';
import { getProgress, getWeddingTotals, listChecklistCategories } from './checklist';

const HALL_ID = getDefaultWeddingCategoryId('hall');

describe('listChecklistCategories', () => {
  it('lists the six default categories of an account without records', () => {
    const categories = listChecklistCategories(buildRecordSet(), () => false);
    expect(categories.map(({ defaultKey }) => defaultKey)).toEqual([
      'hall',
      'studio',
      'dress',
      'makeup',
      'gifts',
      'dowry',
    ]);
  });

  it('omits a deleted default category', () => {
    const categories = listChecklistCategories(buildRecordSet(), (id) => id === HALL_ID);
    expect(categories.map(({ id }) => id)).not.toContain(HALL_ID);
  });

  it('lists a user’s category after default ones of the same order', () => {
    const records = buildRecordSet({ weddingCategory: [buildWeddingCategory({ name: '신혼여행' })] });
    expect(listChecklistCategories(records, () => false).at(-1)?.name).toBe('신혼여행');
  });

  it('sorts items by order, then by id', () => {
    const weddingItem = [
      buildWeddingItem({ categoryId: HALL_ID, id: 'c', order: 1 }),
      buildWeddingItem({ categoryId: HALL_ID, id: 'b', order: 1 }),
      buildWeddingItem({ categoryId: HALL_ID, id: 'a', order: 2 }),
    ];
    const [hall] = listChecklistCategories(buildRecordSet({ weddingItem }), () => false);
    expect(hall?.items.map(({ id }) => id)).toEqual(['b', 'c', 'a']);
  });
});

describe('getProgress', () => {
  it.each([
    [0, 0, 0],
    [1, 4, 25],
    [2, 3, 67],
    [1, 300, 1],
    [299, 300, 99],
    [4, 4, 100],
  ])('counts %i of %i items as %i percent', (doneCount, totalCount, percent) => {
    const items = Array.from({ length: totalCount }, (_, index) =>
      buildWeddingItem({ categoryId: HALL_ID, done: index < doneCount }),
    );
    expect(getProgress(items)).toEqual({ doneCount, totalCount, percent });
  });
});

describe('getWeddingTotals', () => {
  const shoot = buildWeddingItem({ categoryId: HALL_ID, budget: 1_000_000, actualCost: 200_000 });
  const dress = buildWeddingItem({ categoryId: HALL_ID, budget: 500_000 });

  it('sums budgets and actual costs', () => {
    expect(getWeddingTotals(buildRecordSet({ weddingItem: [shoot, dress] }))).toMatchObject({
      budget: 1_500_000,
      actualCost: 200_000,
    });
  });

  it('counts the goods of linked campaigns that are not cancelled as saved', () => {
    const campaign = [
      buildCampaign({ weddingItemId: shoot.id, goodsValue: 800_000 }),
      buildCampaign({ weddingItemId: dress.id, goodsValue: 50_000, status: 'cancelled' }),
      buildCampaign({ goodsValue: 30_000 }),
    ];
    expect(getWeddingTotals(buildRecordSet({ weddingItem: [shoot, dress], campaign })).savedAmount).toBe(
      800_000,
    );
  });
});
