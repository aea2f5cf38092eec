import { z } from 'zod';

import { isEventOverdue, listOpenEvents } from '@/lib/domain/agenda/events';
import {
  addMonths,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  getSeoulDate,
  type DateString,
} from '@/lib/domain/dates';
import { LANGUAGES, type Language, type RecordSet } from '@/lib/domain/records';

const language = z.enum(LANGUAGES);

const widgetEventSchema = z.object({
  type: z.enum(['visit', 'visitWindowEnd', 'deadline', 'publication', 'weddingTask']),
  date: z.iso.date(),
  time: z.iso.time({ precision: -1 }).nullable(),
  title: z.string(),
  /** Null for a wedding task. */
  campaignId: z.guid().nullable(),
});

const snapshotSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ready'),
    language,
    /** Milliseconds since the Unix epoch. */
    writtenAt: z.number(),
    /** The last date that `events` covers. */
    endDate: z.iso.date(),
    /** Open events, in chronological order. */
    events: z.array(widgetEventSchema),
  }),
  z.object({ status: z.enum(['signedOut', 'unavailable']), language }),
]);

export type WidgetEvent = z.infer<typeof widgetEventSchema>;
export type WidgetSnapshot = z.infer<typeof snapshotSchema>;
export type ReadyWidgetSnapshot = Extract<WidgetSnapshot, { status: 'ready' }>;

export function isWidgetEventOverdue({ type, date }: WidgetEvent, today: DateString): boolean {
  return isEventOverdue({ type, date, isOpen: true }, today);
}

/** Collects the open events of this month and the next, plus all overdue ones. */
export function buildWidgetSnapshot(
  records: RecordSet,
  now: number,
  language: Language,
): ReadyWidgetSnapshot {
  const today = getSeoulDate(now);
  const startDate = getFirstDateOfMonth(getMonth(today));
  const endDate = getLastDateOfMonth(addMonths(getMonth(today), 1));
  const events: WidgetEvent[] = [];
  for (const event of listOpenEvents(records)) {
    const { type, date, time, title } = event;
    if (date > endDate) break;
    if (type === 'payment' || (date < startDate && !isEventOverdue(event, today))) continue;
    events.push({ type, date, time, title, campaignId: event.campaign?.id ?? null });
  }
  return { status: 'ready', language, writtenAt: now, endDate, events };
}

/** Returns an `unavailable` snapshot in `fallbackLanguage` when `text` is not a valid snapshot. */
export function parseWidgetSnapshot(text: string, fallbackLanguage: Language): WidgetSnapshot {
  try {
    return snapshotSchema.parse(JSON.parse(text));
  } catch {
    return { status: 'unavailable', language: fallbackLanguage };
  }
}
