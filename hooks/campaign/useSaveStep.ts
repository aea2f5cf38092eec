import { useCallback } from 'react';

import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useServices } from '@/hooks/data/useServices';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { describeStepChange, planStepChange, type StepAnswers } from '@/lib/domain/campaign/stepChange';
import type { CampaignStep } from '@/lib/domain/records';
import { applyEdits } from '@/lib/domain/reducer/applyEdits';
import { getStatusLabel } from '@/lib/i18n/labels';

type SaveStep = (campaignId: string, step: CampaignStep, answers?: StepAnswers) => Promise<boolean>;

/** Plans from the records at the time of the call, since they may have synced while a sheet was open. */
export function useSaveStep(): SaveStep {
  const services = useServices();
  const saveEdits = useSaveEdits();
  const { t, formatDate } = useTranslator();

  return useCallback(
    async (campaignId, step, answers) => {
      const { records } = services.records.getState();
      const campaign = records.campaign.get(campaignId);
      if (!campaign) return false;

      const change = describeStepChange(records, campaign, step);
      const edits = planStepChange(records, change, services.clock.getState().today, answers);
      // A campaign that was paid in advance ends up at settled when it is published.
      const result = applyEdits(records, edits).campaign.get(campaignId) ?? campaign;
      const status = getStatusLabel(t, result, result.status);
      const message =
        result.deadline !== null && result.deadline !== campaign.deadline
          ? t('stepper.movedWithDeadline', { status, date: formatDate(result.deadline, 'short') })
          : t('stepper.moved', { status });
      return saveEdits(edits, { message, canUndo: true });
    },
    [formatDate, saveEdits, services, t],
  );
}
