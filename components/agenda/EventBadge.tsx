import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/data/useNow';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { isEventOverdue, type ScheduleEvent } from '@/lib/domain/agenda/events';
import { toEpochMs, type DateString } from '@/lib/domain/dates';
import { formatDDay } from '@/lib/i18n/formatters';
import { getEventTone } from '@/lib/theme/eventAppearance';

/** Only this badge follows the clock, so that the minute tick re-renders no row. */
function VisitCountdownBadge({ startAt, today }: { startAt: number; today: DateString }): ReactElement {
  const { t } = useTranslator();
  const minuteCount = Math.ceil((startAt - useNow()) / 60_000);
  if (minuteCount <= 0) return <Badge tone="visit" label={formatDDay(today, today)} />;
  const label =
    minuteCount < 60
      ? t('agenda.inMinutes', { count: minuteCount })
      : t('agenda.inHours', { count: Math.floor(minuteCount / 60) });
  return <Badge tone="visit" label={label} />;
}

export function EventBadge({
  event,
  today,
}: {
  event: ScheduleEvent;
  today: DateString;
}): ReactElement | null {
  const { t } = useTranslator();
  if (!event.isOpen) {
    if (event.type !== 'visitWindowEnd')
      return <Badge tone="neutral" icon="check" label={t('agenda.done')} />;
    return event.campaign.visitAt === null ? null : (
      <Badge tone="neutral" icon="check" label={t('agenda.booked')} />
    );
  }
  if (event.time !== null && event.date === today) {
    return <VisitCountdownBadge startAt={toEpochMs(event.date, event.time)} today={today} />;
  }
  return (
    <Badge
      tone={getEventTone(event.type, isEventOverdue(event, today))}
      label={formatDDay(event.date, today)}
    />
  );
}
