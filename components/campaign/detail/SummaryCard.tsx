import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getCampaignAlert } from '@/lib/domain/agenda/campaignAlert';
import type { Campaign, CampaignStep } from '@/lib/domain/records';
import { isCampaignFinished } from '@/lib/domain/settlement/settlements';
import { getAlertBadge } from '@/lib/i18n/eventLabels';
import { joinDetails } from '@/lib/i18n/labels';
import { SPACING } from '@/lib/theme/metrics';

import { Stepper } from '../stepper/Stepper';

const LONG_TITLE_LENGTH = 40;

interface SummaryCardProps {
  campaign: Campaign;
  onSelectStep(step: CampaignStep): void;
}

export function SummaryCard({ campaign, onSelectStep }: SummaryCardProps): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const alert = getCampaignAlert(useRecords(), campaign, today);
  const subtitle = joinDetails(campaign.brand, campaign.agency);
  const isCancelled = campaign.status === 'cancelled';
  const isFinished = useRecords((records) => isCampaignFinished(records, campaign));
  const finishedLabel = t(campaign.status === 'settled' ? 'status.settled' : 'campaignList.finished');

  return (
    <>
      <Card>
        <View style={styles.topRow}>
          <View style={styles.badges}>
            <Badge tone="neutral" label={t(`kind.${campaign.kind}`)} />
            {alert && <Badge {...getAlertBadge(t, alert, today)} />}
            {isCancelled && <Badge tone="danger" label={t('status.cancelled')} />}
            {isFinished && <Badge tone="payment" icon="check" label={finishedLabel} />}
          </View>
          <View style={styles.editButton}>
            <IconButton
              icon="pencil-outline"
              color="mutedText"
              label={t('campaignForm.editTitle')}
              onPress={() => router.push(`/campaign/${campaign.id}/edit`)}
            />
          </View>
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={campaign.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            selectable
          >
            {campaign.title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="mutedText">
              {subtitle}
            </Text>
          )}
        </View>
        <Stepper campaign={campaign} onSelect={onSelectStep} />
      </Card>
      {isCancelled && <Notice severity="info" message={t('stepper.cancelledNotice')} />}
    </>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  editButton: { margin: -10 },
  titles: { gap: 2, marginBottom: SPACING.xs },
});
