import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

import type { DateString } from '../dates';

/** Each holiday with the pattern that recognizes its name in the official gazette. The first match wins. */
const HOLIDAY_PATTERNS = [
  ['substitute', /^대체/],
  ['election', /선거/],
  ['temporary', /^임시/],
  ['newYear', /^1월 1일/],
  ['seollal', /^설날/],
  ['independenceMovement', /^3.1절/],
  ['labour', /^노동절/],
  ['children', /^어린이날/],
  ['buddha', /^부처님/],
  ['memorial', /^현충일/],
  ['constitution', /^제헌절/],
  ['liberation', /^광복절/],
  ['chuseok', /^추석/],
  ['foundation', /^개천절/],
  ['hangul', /^한글날/],
  ['christmas', /^기독탄신일/],
] as const;

export type Holiday = (typeof HOLIDAY_PATTERNS)[number][0] | 'other';

const GAZETTE_NAMES_BY_YEAR: Record<string, Record<DateString, readonly string[]>> = holidaysByYear;

/** Returns the Korean public holidays on `date`; none in a year without data. */
export function listHolidays(date: DateString): Holiday[] {
  const gazetteNames = GAZETTE_NAMES_BY_YEAR[`y${date.slice(0, 4)}`]?.[date] ?? [];
  return gazetteNames.map(
    (name) => HOLIDAY_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other',
  );
}
