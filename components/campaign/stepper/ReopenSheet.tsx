import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/layout/Sheet';
import { useSaveStep } from '@/hooks/campaign/useSaveStep';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { sumAmounts, type StepChange } from '@/lib/domain/campaign/stepChange';
import { getStatusLabel } from '@/lib/i18n/labels';

/** Asks to clear the latest paid date when a campaign goes back from settled. */
export function ReopenSheet({ change, onDismiss }: { change: StepChange; onDismiss(): void }): ReactElement {
  const { t, formatAmount, formatDate } = useTranslator();
  const saveStep = useSaveStep();
  const { campaign, step, settlementsToReopen } = change;
  const paidDate = settlementsToReopen[0]?.paidDate;

  async function reopenCampaign(shouldKeepPayment: boolean): Promise<void> {
    if (await saveStep(campaign.id, step, { shouldKeepPayment })) onDismiss();
  }

  return (
    <Sheet
      title={t('stepper.reopenTitle')}
      message={t('stepper.reopenMessage', {
        date: paidDate ? formatDate(paidDate, 'short') : '',
        amount: formatAmount(sumAmounts(settlementsToReopen)),
        status: getStatusLabel(t, campaign, step),
      })}
      onDismiss={onDismiss}
      footer={
        <>
          <Button label={t('stepper.reopenConfirm')} onPress={() => reopenCampaign(false)} />
          {step !== 'published' && (
            <Button
              variant="secondary"
              label={t('stepper.keepPayment')}
              onPress={() => reopenCampaign(true)}
            />
          )}
        </>
      }
    />
  );
}
