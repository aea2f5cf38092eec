import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getNextStep, getRestoredStep } from '@/lib/domain/campaign/campaignSteps';
import type { Campaign, CampaignStep } from '@/lib/domain/records';
import { getStepName } from '@/lib/i18n/campaignLabels';

interface NextStepButtonProps {
  campaign: Campaign;
  onSelect(step: CampaignStep): void;
}

/** Advances the campaign, or restores a cancelled one. A settled campaign has no button. */
export function NextStepButton({ campaign, onSelect }: NextStepButtonProps): ReactElement | null {
  const { t } = useTranslator();
  const restoredStep = useRecords((records) => getRestoredStep(records, campaign));
  if (campaign.status === 'cancelled') {
    return <Button icon="restore" label={t('stepper.restore')} onPress={() => onSelect(restoredStep)} />;
  }
  const step = getNextStep(campaign.status);
  return (
    step && <Button label={t(`stepper.mark_${getStepName(campaign, step)}`)} onPress={() => onSelect(step)} />
  );
}
