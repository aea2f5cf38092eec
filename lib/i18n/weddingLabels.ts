import { countDaysBetween, getYear, type DateString } from '@/lib/domain/dates';
import { LANGUAGES, type WeddingItem } from '@/lib/domain/records';
import type { ChecklistCategory } from '@/lib/domain/wedding/checklist';
import type { StarterTaskKey } from '@/lib/domain/wedding/starterTasks';

import { joinDetails } from './labels';
import { getTranslator, type Translate, type Translator } from './translator';

/** A default category follows the app's language until it is renamed. */
export function getCategoryName(
  t: Translate,
  { name, defaultKey }: Pick<ChecklistCategory, 'name' | 'defaultKey'>,
): string {
  return name ?? (defaultKey ? t(`weddingCategory.${defaultKey}`) : t('wedding.category'));
}

/** Returns a starter task's title in every language: an item keeps the language in which it was added. */
export function listStarterTaskTitles(key: StarterTaskKey): string[] {
  return LANGUAGES.map((language) => getTranslator(language).t(`weddingStarter.${key}`));
}

export function getCountdownLabel(t: Translate, weddingDate: DateString, today: DateString): string {
  const dayCount = countDaysBetween(today, weddingDate);
  if (dayCount === 0) return t('wedding.weddingIsToday');
  return t(dayCount > 0 ? 'wedding.daysToGo' : 'wedding.daysSince', { count: Math.abs(dayCount) });
}

export function getDueDateLabel(
  { t, formatDate }: Translator,
  dueDate: DateString,
  today: DateString,
): string {
  return t('wedding.dueBy', {
    date: formatDate(dueDate, getYear(dueDate) === getYear(today) ? 'medium' : 'full'),
  });
}

/** The due date while the item is open, and its actual cost or else its budget. */
export function getItemDetail(translator: Translator, item: WeddingItem, today: DateString): string {
  const { t, formatShortAmount } = translator;
  const { dueDate, done, budget, actualCost } = item;
  return joinDetails(
    !done && dueDate !== null && getDueDateLabel(translator, dueDate, today),
    actualCost !== null
      ? t('wedding.costDetail', { amount: formatShortAmount(actualCost) })
      : budget !== null && t('wedding.budgetDetail', { amount: formatShortAmount(budget) }),
  );
}
