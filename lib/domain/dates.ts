/**
 * Calendar arithmetic in Asia/Seoul. The zone has had no daylight saving time since 1988, so a
 * fixed offset is exact and needs no Intl support. Nothing here reads the device's time zone.
 */

/** `yyyy-mm-dd`. Values compare chronologically as strings. */
export type DateString = string;
/** `yyyy-mm`. */
export type MonthString = string;
/** `HH:mm`, 24-hour. */
export type TimeString = string;
/** An RFC 3339 timestamp. */
export type Instant = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const SEOUL_OFFSET_MS = 9 * HOUR_MS;

function formatSeoulDateTime(time: number | Instant): string {
  const epochMs = typeof time === 'number' ? time : Date.parse(time);
  return new Date(epochMs + SEOUL_OFFSET_MS).toISOString();
}

export function getSeoulDate(time: number | Instant): DateString {
  return formatSeoulDateTime(time).slice(0, 10);
}

export function getSeoulTime(time: number | Instant): TimeString {
  return formatSeoulDateTime(time).slice(11, 16);
}

/** Returns milliseconds since the Unix epoch for a wall-clock time in Seoul. */
export function toEpochMs(date: DateString, time: TimeString = '00:00'): number {
  return Date.parse(`${date}T${time}:00+09:00`);
}

export function toInstant(date: DateString, time?: TimeString): Instant {
  return new Date(toEpochMs(date, time)).toISOString();
}

export function addDays(date: DateString, dayCount: number): DateString {
  return getSeoulDate(toEpochMs(date) + dayCount * DAY_MS);
}

/** Returns a positive number when `end` is after `start`. */
export function countDaysBetween(start: DateString, end: DateString): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: DateString): number {
  return new Date(date).getUTCDay();
}

export function getMonth(date: DateString): MonthString {
  return date.slice(0, 7);
}

export function getYear(date: DateString | MonthString): number {
  return Number(date.slice(0, 4));
}

export function addMonths(month: MonthString, monthCount: number): MonthString {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getFirstDateOfMonth(month: MonthString): DateString {
  return `${month}-01`;
}

export function getLastDateOfMonth(month: MonthString): DateString {
  return addDays(getFirstDateOfMonth(addMonths(month, 1)), -1);
}

export function listDates(start: DateString, dayCount: number): DateString[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

/** Returns the Sunday-first weeks that cover `month`, padded with days of the adjacent months. */
export function listMonthWeeks(month: MonthString): DateString[][] {
  const firstDate = getFirstDateOfMonth(month);
  const gridStart = addDays(firstDate, -getWeekdayIndex(firstDate));
  const weekCount = Math.ceil((countDaysBetween(gridStart, getLastDateOfMonth(month)) + 1) / 7);
  return Array.from({ length: weekCount }, (_, index) => listDates(addDays(gridStart, index * 7), 7));
}
