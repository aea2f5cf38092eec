import {
  addDays,
  addMonths,
  getLastDateOfMonth,
  getMonth,
  getWeekdayIndex,
  type DateString,
} from '@/lib/domain/dates';

import type { MessageKey, Translate } from './translator';

export interface DateShortcut {
  label: string;
  value: DateString;
}

const SATURDAY_INDEX = 6;

export function listOffsetShortcuts(
  t: Translate,
  labelKey: MessageKey,
  start: DateString,
  dayCounts: number[],
): DateShortcut[] {
  return dayCounts.map((count) => ({ label: t(labelKey, { count }), value: addDays(start, count) }));
}

/** Saturday is left out when it is today or tomorrow. */
export function listVisitShortcuts(t: Translate, today: DateString): DateShortcut[] {
  const daysUntilSaturday = SATURDAY_INDEX - getWeekdayIndex(today);
  return [
    { label: t('common.today'), value: today },
    { label: t('common.tomorrow'), value: addDays(today, 1) },
    ...(daysUntilSaturday > 1
      ? [{ label: t('campaignForm.saturday'), value: addDays(today, daysUntilSaturday) }]
      : []),
  ];
}

export function listDeadlineShortcuts(
  t: Translate,
  today: DateString,
  visitDate: DateString | null,
): DateShortcut[] {
  if (visitDate !== null) return listOffsetShortcuts(t, 'campaignForm.afterVisit', visitDate, [3, 5, 7]);
  return [
    { label: t('common.tomorrow'), value: addDays(today, 1) },
    ...listOffsetShortcuts(t, 'campaignForm.inDays', today, [7, 14]),
  ];
}

export function listPaymentShortcuts(t: Translate, today: DateString): DateShortcut[] {
  const month = getMonth(today);
  return [
    ...listOffsetShortcuts(t, 'campaignForm.inDays', today, [7]),
    { label: t('campaignForm.monthEnd'), value: getLastDateOfMonth(month) },
    { label: t('campaignForm.nextMonthEnd'), value: getLastDateOfMonth(addMonths(month, 1)) },
  ];
}
