import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { useRecords } from '@/hooks/useRecords';
import { useTranslator } from '@/hooks/useTranslator';
import { hasPlatformDeadlines } from '@/lib/domain/platformPosts';
import type { Campaign, CampaignStep } from '@/lib/domain/records';

import { NextStepButton } from './NextStepButton';
import { Stepper } from './Stepper';
import { PlatformDeadlineList } from '../detail/PlatformDeadlineList';

interface StepperSheetProps {
  campaign: Campaign;
  onSelect(step: CampaignStep): void;
  onDismiss(): void;
}

export function StepperSheet({ campaign, onSelect, onDismiss }: StepperSheetProps): ReactElement {
  const { t } = useTranslator();
  const hasPlatformList = useRecords((records) => hasPlatformDeadlines(records, campaign));

  function openDetail(): void {
    onDismiss();
    router.push(`/campaign/${campaign.id}`);
  }

  return (
    <Sheet
      title={campaign.title}
      onDismiss={onDismiss}
      footer={
        <>
          <NextStepButton campaign={campaign} onSelect={onSelect} />
          <Button variant="text" label={t('stepper.openDetail')} onPress={openDetail} />
        </>
      }
    >
      <Card>
        <Stepper campaign={campaign} onSelect={onSelect} />
      </Card>
      {campaign.status === 'cancelled' && <Notice severity="info" message={t('stepper.cancelledNotice')} />}
      {hasPlatformList && (
        <PlatformDeadlineList campaign={campaign} onLastTick={() => onSelect('published')} />
      )}
    </Sheet>
  );
}
