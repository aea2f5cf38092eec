import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { CAMPAIGN_STEPS, type Campaign, type CampaignStep } from '@/lib/domain/records';
import { hasReachedStep } from '@/lib/domain/status';
import { getStepName } from '@/lib/i18n/campaignLabels';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

const MARKER_SIZE = 24;

interface StepperProps {
  campaign: Campaign;
  onSelect(step: CampaignStep): void;
}

function Connector({ step, campaign }: { step: CampaignStep | undefined; campaign: Campaign }): ReactElement {
  const { primary, outline } = usePalette();
  const isVisible = step !== undefined && step !== 'applied';
  const backgroundColor = step && hasReachedStep(campaign.status, step) ? primary : outline;
  return <View style={[styles.connector, isVisible && { backgroundColor }]} />;
}

function Marker({ step, campaign }: { step: CampaignStep; campaign: Campaign }): ReactElement {
  const palette = usePalette();
  if (!hasReachedStep(campaign.status, step)) {
    return <View style={[styles.marker, styles.emptyMarker, { borderColor: palette.controlOutline }]} />;
  }
  const isInProgress = step === campaign.status && step !== 'settled';
  return (
    <View style={[styles.marker, { backgroundColor: palette.primary }]}>
      {isInProgress ? (
        <View style={[styles.currentDot, { backgroundColor: palette.onPrimary }]} />
      ) : (
        <Icon name="check" size={15} color="onPrimary" />
      )}
    </View>
  );
}

/** Every step is a touch target, so a campaign can skip ahead, go back or be restored. */
export function Stepper({ campaign, onSelect }: StepperProps): ReactElement {
  const { t } = useTranslator();
  return (
    <View role="radiogroup" aria-label={t('stepper.label')} style={styles.stepper}>
      {CAMPAIGN_STEPS.map((step, index) => {
        const stepName = getStepName(campaign, step);
        const isCurrent = step === campaign.status;
        return (
          <Touchable
            key={step}
            role="radio"
            aria-label={t(`status.${stepName}`)}
            aria-checked={isCurrent}
            onPress={() => !isCurrent && onSelect(step)}
            style={styles.step}
          >
            <View style={styles.track}>
              <Connector step={step} campaign={campaign} />
              <Marker step={step} campaign={campaign} />
              <Connector step={CAMPAIGN_STEPS[index + 1]} campaign={campaign} />
            </View>
            <Text
              variant={isCurrent ? 'label' : 'caption'}
              color={isCurrent ? 'text' : 'mutedText'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {t(`stepper.step_${stepName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that six 44 px targets fit on a 320 px screen.
  stepper: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  step: { flex: 1, paddingVertical: SPACING.xs, gap: 6 },
  track: { flexDirection: 'row', alignItems: 'center' },
  connector: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyMarker: { borderWidth: 1.5 },
  currentDot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  label: { fontSize: 12 },
});
