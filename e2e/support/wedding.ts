import { randomUUID } from 'node:crypto';

import { buildUpsert } from '@/dev/testing/editBuilders';
import { HALL_CATEGORY_ID } from '@/dev/testing/weddingRecords';
import type { WeddingItemFields } from '@/lib/domain/records';

import type { AppDriver } from './AppDriver';

/** Saves items in the wedding hall category without the form, and returns their ids. */
export async function addHallItems(app: AppDriver, items: Partial<WeddingItemFields>[]): Promise<string[]> {
  const edits = items.map((fields, order) =>
    buildUpsert('weddingItem', randomUUID(), { categoryId: HALL_CATEGORY_ID, order, ...fields }),
  );
  await app.saveEdits([buildUpsert('weddingCategory', HALL_CATEGORY_ID, { isDefault: true }), ...edits]);
  return edits.map(({ id }) => id);
}
