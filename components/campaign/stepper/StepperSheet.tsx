import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { hasPlatformDeadlines } from '@/lib/domain/campaign/platformPosts';
import type { Campaign, CampaignStep } from '@/lib/domain/records';
import { isCampaignFinished } from '@/lib/domain/settlement/settlements';

import { NextStepButton } from './NextStepButton';
import { Stepper } from './Stepper';
import { ButtonRow } from '../ButtonRow';
import { PlatformDeadlineList } from '../detail/PlatformDeadlineList';

interface StepperSheetProps {
  campaign: Campaign;
  onSelect(step: CampaignStep): void;
  onDismiss(): void;
}

export function StepperSheet({ campaign, onSelect, onDismiss }: StepperSheetProps): ReactElement {
  const { t } = useTranslator();
  const hasPlatformList = useRecords((records) => hasPlatformDeadlines(records, campaign));
  const isFinished = useRecords((records) => isCampaignFinished(records, campaign));

  function openDetail(): void {
    onDismiss();
    router.push(`/campaign/${campaign.id}`);
  }

  const detailButton = <Button variant="secondary" label={t('stepper.openDetail')} onPress={openDetail} />;
  return (
    <Sheet
      title={campaign.title}
      onDismiss={onDismiss}
      footer={
        isFinished ? (
          detailButton
        ) : (
          <ButtonRow secondary={detailButton}>
            <NextStepButton campaign={campaign} onSelect={onSelect} />
          </ButtonRow>
        )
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
