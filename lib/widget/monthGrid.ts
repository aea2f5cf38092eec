import { listHolidays } from '@/lib/domain/agenda/holidays';
import { getMonth, listMonthWeeks, type DateString, type MonthString } from '@/lib/domain/dates';
import type { Translator } from '@/lib/i18n/translator';
import { getEventTone } from '@/lib/theme/eventAppearance';
import type { Tone } from '@/lib/theme/palette';

import { isWidgetEventOverdue, type WidgetEvent } from './snapshot';

const MAX_DOT_COUNT = 3;
/** A longer holiday name does not fit under a day. */
const MAX_CAPTION_LENGTH = 5;
const SUNDAY = 0;
const SATURDAY = 6;

export interface WidgetWeekday {
  label: string;
  color: 'text' | 'mutedText' | Tone;
}

export interface WidgetDay extends WidgetWeekday {
  isToday: boolean;
  dots: Tone[];
  /** The holiday's name, on a day without dots. */
  caption: string;
}

export interface MonthGrid {
  weekdays: WidgetWeekday[];
  weeks: WidgetDay[][];
}

/** Korean calendars print Sundays in red and Saturdays in blue. */
function getWeekendColor(weekdayIndex: number): Tone | null {
  if (weekdayIndex === SUNDAY) return 'danger';
  return weekdayIndex === SATURDAY ? 'visit' : null;
}

function collectDotsByDate(events: readonly WidgetEvent[], month: MonthString, today: DateString) {
  const dotsByDate: Record<DateString, Tone[]> = {};
  for (const event of events) {
    if (!event.date.startsWith(month)) continue;
    const dots = (dotsByDate[event.date] ??= []);
    const tone = getEventTone(event.type, isWidgetEventOverdue(event, today));
    if (dots.length < MAX_DOT_COUNT && !dots.includes(tone)) dots.push(tone);
  }
  return dotsByDate;
}

export function createMonthGrid(
  events: readonly WidgetEvent[],
  today: DateString,
  { t, formatDate }: Translator,
): MonthGrid {
  const month = getMonth(today);
  const weeks = listMonthWeeks(month);
  const dotsByDate = collectDotsByDate(events, month, today);

  function createDay(date: DateString, weekdayIndex: number): WidgetDay {
    if (getMonth(date) !== month) return { label: '', color: 'text', isToday: false, dots: [], caption: '' };
    const dots = dotsByDate[date] ?? [];
    const [holiday] = listHolidays(date);
    const holidayName = holiday ? t(`holiday.${holiday}`) : '';
    return {
      label: String(Number(date.slice(8))),
      color: holiday ? 'danger' : (getWeekendColor(weekdayIndex) ?? 'text'),
      isToday: date === today,
      dots,
      caption: dots.length === 0 && holidayName.length <= MAX_CAPTION_LENGTH ? holidayName : '',
    };
  }

  return {
    weekdays: (weeks[0] ?? []).map((date, index) => ({
      label: formatDate(date, 'weekday'),
      color: getWeekendColor(index) ?? 'mutedText',
    })),
    weeks: weeks.map((week) => week.map(createDay)),
  };
}
