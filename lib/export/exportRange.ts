import {
  addMonths,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  getYear,
  type DateString,
  type MonthString,
} from '@/lib/domain/dates';

/** Both ends are included. */
export interface DateRange {
  startDate: DateString;
  endDate: DateString;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getMonthRange(month: MonthString): DateRange {
  return { startDate: getFirstDateOfMonth(month), endDate: getLastDateOfMonth(month) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getPresetRange(preset: RangePreset, today: DateString): DateRange {
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(getMonth(today));
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
    case 'thisYear':
      return getYearRange(getYear(today));
    case 'lastYear':
      return getYearRange(getYear(today) - 1);
  }
}

export function findRangePreset(
  { startDate, endDate }: DateRange,
  today: DateString,
): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const presetRange = getPresetRange(preset, today);
    return presetRange.startDate === startDate && presetRange.endDate === endDate;
  });
}

export function isDateInRange(date: DateString, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}
