import { DEFAULT_FIELDS } from '../defaults';
import {
  DEFAULT_WEDDING_CATEGORY_KEYS,
  getDefaultWeddingCategoryId,
  type DefaultWeddingCategoryKey,
} from '../recordIds';
import type { Campaign, RecordSet, WeddingCategoryFields, WeddingItem } from '../records';
import { compareByOrder } from './ordering';

export interface ChecklistCategory extends Pick<WeddingCategoryFields, 'name' | 'order'> {
  id: string;
  /** Null for a category that the user created. */
  defaultKey: DefaultWeddingCategoryKey | null;
  items: WeddingItem[];
}

export interface Progress {
  doneCount: number;
  totalCount: number;
  percent: number;
}

export interface WeddingTotals {
  budget: number;
  actualCost: number;
  /** The goods value of the linked campaigns that are not cancelled. */
  savedAmount: number;
}

const DEFAULT_KEYS_BY_ID = new Map(
  DEFAULT_WEDDING_CATEGORY_KEYS.map((key) => [getDefaultWeddingCategoryId(key), key]),
);

/** Categories of equal `order` are listed in the default sequence, then by id. */
function compareCategories(first: ChecklistCategory, second: ChecklistCategory): number {
  const getRank = ({ defaultKey }: ChecklistCategory): number =>
    defaultKey ? DEFAULT_WEDDING_CATEGORY_KEYS.indexOf(defaultKey) : DEFAULT_WEDDING_CATEGORY_KEYS.length;
  return first.order - second.order || getRank(first) - getRank(second) || compareByOrder(first, second);
}

/**
 * Returns the categories and their items in display order. A default category has no record until
 * it is first used, so people who plan no wedding store nothing; it is listed unless it was deleted.
 */
export function listChecklistCategories(
  records: RecordSet,
  isCategoryDeleted: (id: string) => boolean,
): ChecklistCategory[] {
  const categoriesById = new Map<string, ChecklistCategory>();
  for (const id of [...DEFAULT_KEYS_BY_ID.keys(), ...records.weddingCategory.keys()]) {
    if (isCategoryDeleted(id)) continue;
    const { name, order } = records.weddingCategory.get(id) ?? DEFAULT_FIELDS.weddingCategory;
    categoriesById.set(id, { id, name, order, defaultKey: DEFAULT_KEYS_BY_ID.get(id) ?? null, items: [] });
  }
  for (const item of [...records.weddingItem.values()].sort(compareByOrder)) {
    categoriesById.get(item.categoryId)?.items.push(item);
  }
  return [...categoriesById.values()].sort(compareCategories);
}

/** `percent` is 0 only when nothing is done, and 100 only when everything is. */
export function getProgress(items: readonly WeddingItem[]): Progress {
  const totalCount = items.length;
  const doneCount = items.filter((item) => item.done).length;
  if (doneCount === 0) return { doneCount, totalCount, percent: 0 };
  const maxPercent = doneCount === totalCount ? 100 : 99;
  const percent = Math.min(Math.max(Math.round((100 * doneCount) / totalCount), 1), maxPercent);
  return { doneCount, totalCount, percent };
}

const linkedCampaignCache = new WeakMap<RecordSet['campaign'], Map<string, Campaign>>();

export function getCampaignsByWeddingItemId(records: RecordSet): ReadonlyMap<string, Campaign> {
  const cachedIndex = linkedCampaignCache.get(records.campaign);
  if (cachedIndex) return cachedIndex;
  const index = new Map<string, Campaign>();
  records.campaign.forEach((campaign) => {
    if (campaign.weddingItemId !== null) index.set(campaign.weddingItemId, campaign);
  });
  linkedCampaignCache.set(records.campaign, index);
  return index;
}

export function getWeddingTotals(records: RecordSet): WeddingTotals {
  const campaignsByItemId = getCampaignsByWeddingItemId(records);
  const totals = { budget: 0, actualCost: 0, savedAmount: 0 };
  records.weddingItem.forEach((item) => {
    const campaign = campaignsByItemId.get(item.id);
    totals.budget += item.budget ?? 0;
    totals.actualCost += item.actualCost ?? 0;
    if (campaign && campaign.status !== 'cancelled') totals.savedAmount += campaign.goodsValue;
  });
  return totals;
}
