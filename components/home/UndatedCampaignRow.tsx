import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { CardSegment } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCampaignRowActions } from '@/hooks/campaign/useCampaignRowActions';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { isBookingNeeded } from '@/lib/domain/agenda/agenda';
import type { Campaign } from '@/lib/domain/records';
import { formatVisitWindow } from '@/lib/i18n/eventLabels';
import { formatDDay } from '@/lib/i18n/formatters';
import { getStatusLabel, joinDetails } from '@/lib/i18n/labels';
import { EVENT_ICONS } from '@/lib/theme/eventAppearance';

interface UndatedCampaignRowProps {
  campaign: Campaign;
  isFirst: boolean;
  isLast: boolean;
}

/** A campaign that needs a booking or a date. */
export const UndatedCampaignRow = memo(function UndatedCampaignRow({
  campaign,
  isFirst,
  isLast,
}: UndatedCampaignRowProps): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const actions = useCampaignRowActions()(campaign.id);
  const { title, brand, status, visitWindowEnd } = campaign;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isBookingNeeded(campaign) ? (
        <ListRow
          {...actions}
          title={title}
          detail={formatVisitWindow(translator, campaign) ?? undefined}
          icon={EVENT_ICONS.visitWindowEnd}
          tone="visit"
          trailing={visitWindowEnd && <Badge tone="visit" label={formatDDay(visitWindowEnd, today)} />}
        />
      ) : (
        <ListRow
          {...actions}
          title={title}
          detail={joinDetails(getStatusLabel(translator.t, campaign, status), brand)}
          maxDetailLines={2}
          icon="calendar-question-outline"
          hasChevron
        />
      )}
    </CardSegment>
  );
});
