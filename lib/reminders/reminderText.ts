import type { PlannedReminder } from '@/lib/domain/agenda/reminders';
import { formatEventPlatforms } from '@/lib/i18n/eventLabels';
import { joinDetails } from '@/lib/i18n/labels';
import type { Translator } from '@/lib/i18n/translator';

import type { Reminder } from './pushGateway';

/** The text states the absolute date, because a notification can be read long after it fires. */
export function createReminder({ id, fireAt, event }: PlannedReminder, translator: Translator): Reminder {
  const { t, formatDate, formatTime } = translator;
  const date =
    event.time === null ? formatDate(event.date) : `${formatDate(event.date)} ${formatTime(event.time)}`;
  const isPosting = event.type === 'deadline' || event.type === 'publication';
  return {
    id,
    fireAt,
    title: event.title,
    body: joinDetails(t(`reminderBody.${event.type}`, { date }), isPosting && formatEventPlatforms(t, event)),
    url: `duedam://campaign/${event.campaign.id}`,
  };
}
