import { addDays, type DateString } from '../dates';
import type { DefaultWeddingCategoryKey } from '../recordIds';
import type { Edit } from '../records';
import type { ChecklistCategory } from './checklist';
import { planCategoryUpdate, planItemUpdate } from './edits';
import { getNextOrder } from './ordering';

/** Typical lead times, in days before the wedding. */
const STARTER_TASKS = {
  hall: { hallTour: 330, hallContract: 300, tasting: 60, guestCount: 14 },
  studio: { ceremonyPhotographer: 270, packageContract: 240, studioShoot: 120, photoSelection: 90 },
  dress: { dressTour: 180, shootFitting: 135, ceremonyDress: 30 },
  makeup: { salonBooking: 240, makeupRehearsal: 120, parentsMakeup: 90, makeupTime: 7 },
  gifts: { giftBudget: 180, ringOrder: 150, ringPickup: 125 },
  dowry: { householdList: 150, furnitureOrder: 90, familyGifts: 30, giftChest: 7 },
} as const satisfies Record<DefaultWeddingCategoryKey, Record<string, number>>;

export type StarterTaskKey = {
  [Key in DefaultWeddingCategoryKey]: keyof (typeof STARTER_TASKS)[Key];
}[DefaultWeddingCategoryKey];

export interface StarterTask {
  key: StarterTaskKey;
  daysBeforeWedding: number;
  /** Null without a wedding date, or when the date has already passed. */
  dueDate: DateString | null;
}

/** Returns the tasks of a default category, and none for a category that the user created. */
export function listStarterTasks(
  { defaultKey }: ChecklistCategory,
  weddingDate: DateString | null,
  today: DateString,
): StarterTask[] {
  if (defaultKey === null) return [];
  const tasks = Object.entries(STARTER_TASKS[defaultKey]) as [StarterTaskKey, number][];
  return tasks.map(([key, daysBeforeWedding]) => {
    const dueDate = weddingDate === null ? null : addDays(weddingDate, -daysBeforeWedding);
    return { key, daysBeforeWedding, dueDate: dueDate !== null && dueDate >= today ? dueDate : null };
  });
}

export function planStarterItems(
  category: ChecklistCategory,
  items: readonly { id: string; title: string; dueDate: DateString | null }[],
): Edit[] {
  if (items.length === 0) return [];
  const firstOrder = getNextOrder(category.items);
  const itemEdits = items.map(({ id, title, dueDate }, index) =>
    planItemUpdate(id, { categoryId: category.id, title, dueDate, order: firstOrder + index }),
  );
  return [planCategoryUpdate(category), ...itemEdits];
}
