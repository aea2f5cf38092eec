import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { CardSegment } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCampaignRowActions } from '@/hooks/campaign/useCampaignRowActions';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { isEventOverdue, type ScheduleEvent } from '@/lib/domain/agenda/events';
import { formatEventDetail } from '@/lib/i18n/eventLabels';
import { EVENT_ICONS, getEventTone } from '@/lib/theme/eventAppearance';

import { EventBadge } from './EventBadge';

interface EventRowProps {
  event: ScheduleEvent;
  /** Adds the date to the detail line, for a list whose heading does not give it. */
  hasDate?: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** Events are derived again after an edit, so an unchanged event is recognized by its values. */
function arePropsEqual(previous: EventRowProps, next: EventRowProps): boolean {
  const flattenProps = ({ event, ...props }: EventRowProps) => ({
    ...props,
    ...event,
    platforms: event.platforms.join(),
  });
  return shallow(flattenProps(previous), flattenProps(next));
}

export const EventRow = memo(function EventRow({
  event,
  hasDate = false,
  isFirst,
  isLast,
}: EventRowProps): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const getCampaignRowActions = useCampaignRowActions();
  const isOverdue = isEventOverdue(event, today);

  function getActions() {
    if (event.type === 'weddingTask')
      return { onPress: () => router.push(`/wedding/item/${event.weddingItem.id}`) };
    if (event.type === 'payment') return { onPress: () => router.push(`/settlement/${event.settlement.id}`) };
    return getCampaignRowActions(event.campaign.id);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        {...getActions()}
        title={event.title}
        titleColor={isOverdue ? 'danger' : event.isOpen ? 'text' : 'mutedText'}
        detail={formatEventDetail(translator, event, hasDate)}
        icon={isOverdue ? 'alert-circle-outline' : EVENT_ICONS[event.type]}
        tone={event.isOpen ? getEventTone(event.type, isOverdue) : 'neutral'}
        trailing={<EventBadge event={event} today={today} />}
      />
    </CardSegment>
  );
}, arePropsEqual);
