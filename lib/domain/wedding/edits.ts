import { addDays, countDaysBetween, type DateString } from '../dates';
import { isValidDate } from '../fieldSchemas';
import type { Edit, RecordSet, WeddingCategoryFields, WeddingItem, WeddingItemFields } from '../records';
import { getCampaignsByWeddingItemId, type ChecklistCategory } from './checklist';
import { getNextOrder, reorderRecords } from './ordering';

export function planItemUpdate(id: string, fields: Partial<WeddingItemFields>): Edit {
  return { entity: 'weddingItem', id, operation: 'upsert', fields };
}

/** Also creates the record of a default category that has none yet. */
export function planCategoryUpdate(
  category: ChecklistCategory,
  fields: Partial<WeddingCategoryFields> = {},
): Edit {
  const isDefault = category.defaultKey !== null;
  return {
    entity: 'weddingCategory',
    id: category.id,
    operation: 'upsert',
    fields: { isDefault, ...fields },
  };
}

export function planCategoryCreation(
  categories: readonly ChecklistCategory[],
  id: string,
  name: string | null,
): Edit[] {
  return [
    { entity: 'weddingCategory', id, operation: 'upsert', fields: { name, order: getNextOrder(categories) } },
  ];
}

export function planCategoryMove(
  categories: readonly ChecklistCategory[],
  category: ChecklistCategory,
  targetIndex: number,
): Edit[] {
  return reorderRecords(categories, category, targetIndex).map((moved) =>
    planCategoryUpdate(moved, { order: moved.order }),
  );
}

export function isCategoryDeletable(category: ChecklistCategory): boolean {
  return category.defaultKey === null || category.items.length === 0;
}

/** Creates an item at the end of `category`, or moves an existing one there. */
export function planItemAppend(
  category: ChecklistCategory,
  id: string,
  fields: Partial<WeddingItemFields> = {},
): Edit[] {
  const position = { categoryId: category.id, order: getNextOrder(category.items) };
  return [planCategoryUpdate(category), planItemUpdate(id, { ...fields, ...position })];
}

export function planItemMove(category: ChecklistCategory, item: WeddingItem, targetIndex: number): Edit[] {
  return reorderRecords(category.items, item, targetIndex).map(({ id, order }) =>
    planItemUpdate(id, { order }),
  );
}

/** The merge rules unlink any other campaign from the item. A null `weddingItemId` unlinks this one. */
export function planCampaignLink(campaignId: string, weddingItemId: string | null): Edit[] {
  return [{ entity: 'campaign', id: campaignId, operation: 'upsert', fields: { weddingItemId } }];
}

export function planItemUnlink(records: RecordSet, itemId: string): Edit[] {
  const campaign = getCampaignsByWeddingItemId(records).get(itemId);
  return campaign ? planCampaignLink(campaign.id, null) : [];
}

/** Moves the due date of each open item by as many days as the wedding moved. */
export function planDueDateShift(records: RecordSet, previousDate: DateString, nextDate: DateString): Edit[] {
  const dayCount = countDaysBetween(previousDate, nextDate);
  return [...records.weddingItem.values()].flatMap(({ id, dueDate, done }) => {
    if (done || dueDate === null || dayCount === 0) return [];
    const shiftedDate = addDays(dueDate, dayCount);
    return isValidDate(shiftedDate) ? [planItemUpdate(id, { dueDate: shiftedDate })] : [];
  });
}
