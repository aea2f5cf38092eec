import {
  addDays,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getWeekdayIndex,
  type DateString,
  type MonthString,
} from '../dates';
import { listEvents, type EventType, type ScheduleEvent } from './events';
import type { Platform, RecordSet } from '../records';

/** The event types that can be filtered. The last day of a visit window counts as a visit. */
export const EVENT_CATEGORIES = ['visit', 'deadline', 'publication', 'payment', 'weddingTask'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export interface CalendarFilter {
  /** Empty for every category. */
  categories: readonly EventCategory[];
  platform: Platform | null;
}

export const NO_CALENDAR_FILTER: CalendarFilter = { categories: [], platform: null };

export function getEventCategory(type: EventType): EventCategory {
  return type === 'visitWindowEnd' ? 'visit' : type;
}

function isMatchingFilter(event: ScheduleEvent, { categories, platform }: CalendarFilter): boolean {
  return (
    (categories.length === 0 || categories.includes(getEventCategory(event.type))) &&
    (platform === null || event.platforms.includes(platform))
  );
}

/** Returns the sorted events of each day in the grid of `month`, adjacent months' days included. */
export function getMonthEvents(
  records: RecordSet,
  month: MonthString,
  filter: CalendarFilter,
): ReadonlyMap<DateString, ScheduleEvent[]> {
  const firstDate = getFirstDateOfMonth(month);
  const lastDate = getLastDateOfMonth(month);
  const gridStart = addDays(firstDate, -getWeekdayIndex(firstDate));
  const gridEnd = addDays(lastDate, 6 - getWeekdayIndex(lastDate));

  const eventsByDate = new Map<DateString, ScheduleEvent[]>();
  for (const event of listEvents(records, gridStart, gridEnd)) {
    if (!isMatchingFilter(event, filter)) continue;
    const dayEvents = eventsByDate.get(event.date);
    if (dayEvents) dayEvents.push(event);
    else eventsByDate.set(event.date, [event]);
  }
  return eventsByDate;
}
