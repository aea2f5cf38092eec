import { addDays, DAY_MS, getSeoulDate, HOUR_MS, toEpochMs } from '../dates';
import { listOpenEvents, listPaymentEvents, type CampaignEvent, type PaymentEvent } from './events';
import { MAX_DATE } from '../limits';
import { REMINDER_LEAD_HOURS, type RecordSet, type ReminderLeadHours } from '../records';
import { getSettings } from '../settings';

/** iOS keeps 64 pending notifications per app. */
const MAX_SCHEDULED_REMINDERS = 60;

/** Lead times count back from these times of day, so that no reminder for an untimed event fires at night. */
const DEADLINE_TIME = '18:00';
const ALL_DAY_VISIT_TIME = '12:00';
const MORNING_TIME = '10:00';
const VISIT_WINDOW_LEAD_DAYS = [3, 2, 1, 0];

export interface PlannedReminder {
  /** Stable until the event moves to another date or time. */
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  event: CampaignEvent | PaymentEvent;
}

export interface ReminderPlan {
  /** The soonest reminders, in firing order. */
  upcoming: PlannedReminder[];
  /** Reminders of open events that were scheduled for a time that has passed. */
  elapsed: PlannedReminder[];
}

/** Returns the preferred fire time followed by the fallbacks, in chronological order. */
function listFireTimes(event: PlannedReminder['event'], leadHours: ReminderLeadHours): number[] {
  if (event.type === 'payment') return [toEpochMs(event.date, MORNING_TIME) + DAY_MS];
  if (event.type === 'visitWindowEnd') {
    return VISIT_WINDOW_LEAD_DAYS.map((dayCount) => toEpochMs(event.date, MORNING_TIME) - dayCount * DAY_MS);
  }
  const dueAt = toEpochMs(
    event.date,
    event.time ?? (event.type === 'visit' ? ALL_DAY_VISIT_TIME : DEADLINE_TIME),
  );
  return REMINDER_LEAD_HOURS.filter((hours) => hours <= leadHours)
    .reverse()
    .map((hours) => dueAt - hours * HOUR_MS);
}

function listRemindedEvents(records: RecordSet, now: number): PlannedReminder['event'][] {
  const today = getSeoulDate(now);
  return [
    ...listOpenEvents(records).flatMap((event) =>
      event.type !== 'weddingTask' && event.date >= today ? event : [],
    ),
    ...listPaymentEvents(records, addDays(today, -1), MAX_DATE).filter((event) => event.isOpen),
  ];
}

/**
 * Plans one reminder per open event. When the preferred time has passed, the next shorter lead time is
 * used, unless `previousFireTimes` (by reminder id) shows that the user has already been reminded.
 */
export function planReminders(
  records: RecordSet,
  now: number,
  previousFireTimes: ReadonlyMap<string, number>,
): ReminderPlan {
  const { reminderLeadHours } = getSettings(records);
  const upcoming: PlannedReminder[] = [];
  const elapsed: PlannedReminder[] = [];

  for (const event of listRemindedEvents(records, now)) {
    const id = event.time === null ? event.id : `${event.id}T${event.time}`;
    const fireTimes = listFireTimes(event, reminderLeadHours);
    const fireAt = fireTimes.find((time) => time > now);
    const previousFireAt = previousFireTimes.get(id) ?? Infinity;
    if (fireAt !== fireTimes[0] && previousFireAt <= now) elapsed.push({ id, fireAt: previousFireAt, event });
    else if (fireAt !== undefined) upcoming.push({ id, fireAt, event });
  }

  upcoming.sort((first, second) => first.fireAt - second.fireAt);
  return { upcoming: upcoming.slice(0, MAX_SCHEDULED_REMINDERS), elapsed };
}
