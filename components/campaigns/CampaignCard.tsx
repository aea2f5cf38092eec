import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeRow, type SwipeAction } from '@/components/ui/SwipeRow';
import { useCampaignRowActions } from '@/hooks/campaign/useCampaignRowActions';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getCampaignAlert } from '@/lib/domain/agenda/campaignAlert';
import { planCancellation } from '@/lib/domain/campaign/campaignSteps';
import type { Campaign, CampaignKind } from '@/lib/domain/records';
import { formatVisitWindow, getAlertBadge } from '@/lib/i18n/eventLabels';
import { getPlatformListLabel, joinDetails } from '@/lib/i18n/labels';
import { SPACING } from '@/lib/theme/metrics';

import { CampaignProgress } from './CampaignProgress';

const KIND_ICONS: Record<CampaignKind, IconName> = {
  trial: 'package-variant-closed',
  product: 'gift-outline',
  visit: 'storefront-outline',
  article: 'newspaper-variant-outline',
};

export const CampaignCard = memo(function CampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const saveEdits = useSaveEdits();
  const actions = useCampaignRowActions()(campaign.id);
  const alert = useRecords(useShallow((records) => getCampaignAlert(records, campaign, today)));
  const badge = alert && getAlertBadge(t, alert, today);

  const detail =
    alert?.type === 'needsBooking'
      ? formatVisitWindow(translator, campaign)
      : joinDetails(campaign.brand ?? t(`kind.${campaign.kind}`), getPlatformListLabel(t, campaign));
  const notSelectedAction: SwipeAction = {
    label: t('campaignList.notSelected'),
    icon: 'close',
    tone: 'danger',
    onTrigger: () =>
      saveEdits(planCancellation(campaign), { message: t('campaignList.markedNotSelected'), canUndo: true }),
  };

  return (
    <Card hasPadding={false} testID="campaign-card" style={styles.card}>
      {/* The key stops a recycled cell from showing another campaign's swipe position. */}
      <SwipeRow
        key={campaign.status === 'applied' ? campaign.id : undefined}
        action={campaign.status === 'applied' ? notSelectedAction : null}
      >
        <ListRow
          {...actions}
          title={campaign.title}
          titleColor={campaign.status === 'cancelled' ? 'mutedText' : 'text'}
          detail={detail ?? undefined}
          maxDetailLines={2}
          icon={KIND_ICONS[campaign.kind]}
          tone={badge?.tone}
          trailing={badge && <Badge {...badge} />}
        />
        <CampaignProgress campaign={campaign} />
      </SwipeRow>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
