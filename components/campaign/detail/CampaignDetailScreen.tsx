import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SettlementBlock } from '@/components/settlements/SettlementBlock';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Section } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { WeddingLinkSection } from '@/components/wedding/WeddingLinkSection';
import { useCampaignMenu } from '@/hooks/campaign/useCampaignMenu';
import { useStepRequest } from '@/hooks/campaign/useStepperSheet';
import { useRecords } from '@/hooks/data/useRecords';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Campaign, CampaignStep } from '@/lib/domain/records';
import { isCampaignFinished } from '@/lib/domain/settlement/settlements';
import { hasReachedStep } from '@/lib/domain/status';

import { MissingCampaignScreen } from '../MissingCampaignScreen';
import { GuideSection } from './GuideSection';
import { PostSection } from './PostSection';
import { ScheduleSection } from './ScheduleSection';
import { SummaryCard } from './SummaryCard';
import { NextStepButton } from '../stepper/NextStepButton';

interface CampaignDetailProps {
  campaign: Campaign;
  onDeleteChange(isDeleting: boolean): void;
}

function CampaignDetail({ campaign, onDeleteChange }: CampaignDetailProps): ReactElement {
  const { t } = useTranslator();
  const openMenu = useCampaignMenu(campaign, onDeleteChange);
  const requestStep = useStepRequest();
  const syncNow = useSyncState((state) => state.syncNow);
  const isFinished = useRecords((records) => isCampaignFinished(records, campaign));
  const selectStep = (step: CampaignStep): void => requestStep(campaign.id, step);
  // After publication the payment matters more than the guide.
  const isPublished = hasReachedStep(campaign.status, 'published');

  return (
    <ScrollScreen
      title={t('campaignDetail.title')}
      rightAction={{ icon: 'dots-vertical', label: t('common.more'), onPress: openMenu }}
      footer={!isFinished && <NextStepButton campaign={campaign} onSelect={selectStep} />}
      onRefresh={syncNow}
    >
      <SummaryCard campaign={campaign} onSelectStep={selectStep} />
      <ScheduleSection campaign={campaign} />
      <PostSection campaign={campaign} onLastTick={() => selectStep('published')} />
      {isPublished && <SettlementBlock campaign={campaign} />}
      <GuideSection campaign={campaign} />
      {campaign.notes !== null && (
        <Section title={t('campaignField.notes')}>
          <Card>
            <Text selectable>{campaign.notes}</Text>
          </Card>
        </Section>
      )}
      {!isPublished && <SettlementBlock campaign={campaign} />}
      <WeddingLinkSection campaign={campaign} />
    </ScrollScreen>
  );
}

export function CampaignDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedCampaign = useRecords((records) => records.campaign.get(id));
  // A campaign that the user deletes here stays on screen during the transition back.
  const [deletedCampaign, setDeletedCampaign] = useState<Campaign>();
  const campaign = storedCampaign ?? deletedCampaign;

  if (!campaign) return <MissingCampaignScreen campaignId={id} />;
  return (
    <CampaignDetail
      campaign={campaign}
      onDeleteChange={(isDeleting) => setDeletedCampaign(isDeleting ? campaign : undefined)}
    />
  );
}
