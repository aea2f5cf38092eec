import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStepperSheet } from '@/hooks/campaign/useStepperSheet';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { CAMPAIGN_STEPS, type Campaign } from '@/lib/domain/records';
import { hasReachedStep, hasVenueVisit } from '@/lib/domain/status';
import { getStatusLabel } from '@/lib/i18n/labels';
import type { Translator } from '@/lib/i18n/translator';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/metrics';

/** Returns the fees, or the value of the goods for a campaign that pays none. */
function formatReward({ t, formatAmount }: Translator, campaign: Campaign): string | null {
  const { fee, manuscriptFee, goodsValue } = campaign;
  if (fee + manuscriptFee > 0) return formatAmount(fee + manuscriptFee);
  if (goodsValue === 0) return null;
  const amount = formatAmount(goodsValue);
  return t(hasVenueVisit(campaign) ? 'campaignList.serviceValue' : 'campaignList.productValue', { amount });
}

/** The lower half of a campaign's card. Pressing it opens the stepper. */
export function CampaignProgress({ campaign }: { campaign: Campaign }): ReactElement {
  const translator = useTranslator();
  const palette = usePalette();
  const openStepperSheet = useStepperSheet();
  const statusLabel = getStatusLabel(translator.t, campaign, campaign.status);
  const reward = formatReward(translator, campaign);

  return (
    <Touchable
      aria-label={[statusLabel, reward, translator.t('agenda.changeStep')].filter(Boolean).join(', ')}
      feedback="highlight"
      onPress={() => openStepperSheet(campaign.id)}
      style={styles.container}
    >
      <View style={styles.steps}>
        {CAMPAIGN_STEPS.map((step) => (
          <View
            key={step}
            style={[
              styles.step,
              { backgroundColor: hasReachedStep(campaign.status, step) ? palette.primary : palette.outline },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        <Text variant="label" color="mutedText">
          {statusLabel}
        </Text>
        <Icon name="chevron-down" size={16} color="mutedText" />
        <Text
          variant="strong"
          color={campaign.status === 'cancelled' ? 'mutedText' : 'text'}
          align="right"
          isTabular
          style={styles.reward}
        >
          {reward}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingTop: 2,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
  steps: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, height: 4, borderRadius: RADIUS.pill },
  labels: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 2 },
  reward: { flex: 1 },
});
