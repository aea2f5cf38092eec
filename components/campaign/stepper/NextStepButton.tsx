import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getNextStep, getRestoredStep } from '@/lib/domain/campaign/campaignSteps';
import type { Campaign, CampaignStep } from '@/lib/domain/records';
import { getStepName } from '@/lib/i18n/campaignLabels';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface NextStepButtonProps {
  campaign: Campaign;
  onSelect(step: CampaignStep): void;
}

/** Advances the campaign, or restores a cancelled one. A settled campaign has no button. */
export function NextStepButton({ campaign, onSelect }: NextStepButtonProps): ReactElement | null {
  const { t } = useTranslator();
  const restoredStep = useRecords((records) => getRestoredStep(records, campaign));
  const lastPressTimeMs = useRef(0);

  /** The button shows the following step at once, so the second tap of a double tap would advance again. */
  function selectStep(step: CampaignStep): void {
    if (Date.now() - lastPressTimeMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeMs.current = Date.now();
    onSelect(step);
  }

  if (campaign.status === 'cancelled') {
    return <Button icon="restore" label={t('stepper.restore')} onPress={() => selectStep(restoredStep)} />;
  }
  const step = getNextStep(campaign);
  return (
    step && (
      <Button label={t(`stepper.mark_${getStepName(campaign, step)}`)} onPress={() => selectStep(step)} />
    )
  );
}
