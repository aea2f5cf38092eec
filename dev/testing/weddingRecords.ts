import { getDefaultWeddingCategoryId } from '@/lib/domain/recordIds';
import type { RecordSet, WeddingItem } from '@/lib/domain/records';

import { buildRecordSet, buildWeddingCategory, buildWeddingItem } from './recordBuilders';

export const HALL_CATEGORY_ID = getDefaultWeddingCategoryId('hall');

export function buildHallItem(overrides: Partial<WeddingItem> = {}): WeddingItem {
  return buildWeddingItem({ categoryId: HALL_CATEGORY_ID, ...overrides });
}

/** Like `buildRecordSet`, with the record of the default wedding hall category added. */
export function buildWeddingRecordSet(lists: Parameters<typeof buildRecordSet>[0] = {}): RecordSet {
  const hall = buildWeddingCategory({ id: HALL_CATEGORY_ID, name: null, isDefault: true });
  return buildRecordSet({ ...lists, weddingCategory: [hall, ...(lists.weddingCategory ?? [])] });
}
