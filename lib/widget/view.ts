import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getMonth,
  getSeoulDate,
  type DateString,
} from '@/lib/domain/dates';
import { formatDDay } from '@/lib/i18n/formatters';
import { joinDetails } from '@/lib/i18n/labels';
import { getTranslator, type Translator } from '@/lib/i18n/translator';
import { getEventTone } from '@/lib/theme/eventAppearance';
import type { Tone } from '@/lib/theme/palette';

import { createMonthGrid, type MonthGrid } from './monthGrid';
import {
  isWidgetEventOverdue,
  type ReadyWidgetSnapshot,
  type WidgetEvent,
  type WidgetSnapshot,
} from './snapshot';

export const SNAPSHOT_MAX_AGE_MS = DAY_MS;

const HOME_URL = 'duedam://home';
const WEDDING_URL = 'duedam://wedding';
const CAMPAIGN_URL_PREFIX = 'duedam://campaign/';

export type WidgetSize = 'small' | 'medium' | 'large';

export interface WidgetLayout {
  size: WidgetSize;
  /** The number of lines that rows, the message and the footer share. */
  lineCount: number;
}

export interface WidgetRow {
  title: string;
  detail: string;
  tone: Tone;
  url: string;
  accessibilityLabel: string;
}

/** Finished text, from top to bottom. An absent part is empty, because iOS cannot store null. */
export interface WidgetView extends MonthGrid {
  title: string;
  caption: string;
  count: string;
  countUnit: string;
  /** True when the message stands alone, under the dots of the app icon. */
  hasEmblem: boolean;
  message: string;
  rows: WidgetRow[];
  footer: string;
  url: string;
  accessibilityLabel: string;
}

const BLANK_VIEW: WidgetView = {
  title: '',
  caption: '',
  count: '',
  countUnit: '',
  weekdays: [],
  weeks: [],
  hasEmblem: false,
  message: '',
  rows: [],
  footer: '',
  url: HOME_URL,
  accessibilityLabel: '',
};

function createRow(event: WidgetEvent, today: DateString, { t, formatDate }: Translator): WidgetRow {
  const { type, date, time, title, campaignId } = event;
  const typeLabel = t(type === 'visitWindowEnd' ? 'widget.needsBooking' : `eventType.${type}`);
  const isOverdue = isWidgetEventOverdue(event, today);
  const dateLabel = isOverdue
    ? t('widget.overdueBy', { count: countDaysBetween(date, today) })
    : formatDate(date, 'short');
  return {
    title,
    detail: date === today ? (time ?? typeLabel) : formatDDay(date, today),
    tone: getEventTone(type, isOverdue),
    url: campaignId === null ? WEDDING_URL : CAMPAIGN_URL_PREFIX + campaignId,
    accessibilityLabel: joinDetails(title, typeLabel, dateLabel, time),
  };
}

/** Today's events take priority, so that a backlog never hides them; the latest overdue one keeps a row. */
function selectDueEvents(overdueEvents: WidgetEvent[], todayEvents: WidgetEvent[], rowCount: number) {
  const reservedRowCount = rowCount > 1 ? 1 : 0;
  const overdueRowCount = Math.min(
    overdueEvents.length,
    Math.max(rowCount - todayEvents.length, reservedRowCount),
  );
  return [...overdueEvents.slice(overdueEvents.length - overdueRowCount), ...todayEvents].slice(0, rowCount);
}

function createScheduleView(snapshot: ReadyWidgetSnapshot, now: number, layout: WidgetLayout): WidgetView {
  const { size, lineCount } = layout;
  const { events } = snapshot;
  const translator = getTranslator(snapshot.language);
  const { t, formatDate, formatMonth } = translator;
  const today = getSeoulDate(now);
  const tomorrow = addDays(today, 1);

  const overdueEvents = events.filter((event) => event.date < today && isWidgetEventOverdue(event, today));
  const todayEvents = events.filter((event) => event.date === today);
  const upcomingEvents = events.filter((event) => event.date > today);
  const dueCount = overdueEvents.length + todayEvents.length;
  const tomorrowCount = upcomingEvents.filter((event) => event.date === tomorrow).length;

  const isStale = now - snapshot.writtenAt > SNAPSHOT_MAX_AGE_MS;
  const rowCount = isStale || dueCount > lineCount ? lineCount - 1 : lineCount;
  // On a free day the message takes one line, and the next events fill the rest.
  const listedEvents =
    dueCount > 0
      ? selectDueEvents(overdueEvents, todayEvents, rowCount)
      : upcomingEvents.slice(0, rowCount - 1);

  const moreLabel = dueCount > rowCount && t('widget.moreCount', { count: dueCount - rowCount });
  const staleLabel = isStale && t('widget.needsSync');
  const message = dueCount === 0 ? t('widget.empty') : '';
  const view: WidgetView = {
    ...BLANK_VIEW,
    title: formatDate(today, 'long'),
    caption: tomorrowCount > 0 ? t('widget.tomorrowCount', { count: tomorrowCount }) : '',
    hasEmblem: size !== 'large' && listedEvents.length === 0,
    message,
    rows: listedEvents.map((event) => createRow(event, today, translator)),
    footer: joinDetails(moreLabel, staleLabel),
    accessibilityLabel: joinDetails(
      formatDate(today, 'long'),
      message || t('widget.todayCount', { count: dueCount }),
      staleLabel,
    ),
  };

  switch (size) {
    case 'small':
      return {
        ...view,
        title: formatDate(today),
        caption: '',
        count: dueCount > 0 ? String(dueCount) : '',
        countUnit: t('widget.countUnit'),
        footer: staleLabel || view.footer,
      };
    case 'medium':
      return view;
    case 'large':
      return { ...view, title: formatMonth(getMonth(today)), ...createMonthGrid(events, today, translator) };
  }
}

/** Returns what the widgets of both platforms show at the time `now`. */
export function createWidgetView(snapshot: WidgetSnapshot, now: number, layout: WidgetLayout): WidgetView {
  if (snapshot.status === 'ready' && getSeoulDate(now) <= snapshot.endDate) {
    return createScheduleView(snapshot, now, layout);
  }
  const { t } = getTranslator(snapshot.language);
  const title = t('common.appName');
  const message = t(snapshot.status === 'signedOut' ? 'widget.signedOut' : 'widget.needsSync');
  return { ...BLANK_VIEW, title, hasEmblem: true, message, accessibilityLabel: joinDetails(title, message) };
}
