import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useHasLoaded, useRecords } from '@/hooks/data/useRecords';
import { navigateBack } from '@/hooks/ui/navigateBack';
import { useTranslator } from '@/hooks/ui/useTranslator';

import { SettlementEditor } from './SettlementEditor';

function MissingRecordScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <ScrollScreen title={t('settlements.title')}>
      {useHasLoaded() ? (
        <StateMessage
          tiles={[{ icon: 'file-remove-outline', tone: 'neutral' }]}
          title={t('settlementEditor.missingTitle')}
          message={t('settlementEditor.missingMessage')}
        >
          <Button variant="secondary" label={t('common.close')} onPress={navigateBack} />
        </StateMessage>
      ) : (
        <Skeleton />
      )}
    </ScrollScreen>
  );
}

export function EditSettlementScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const settlement = useRecords((records) => records.settlement.get(id));
  const campaign = useRecords((records) => settlement && records.campaign.get(settlement.campaignId));
  if (!campaign) return <MissingRecordScreen />;
  return <SettlementEditor key={id} campaign={campaign} settlement={settlement} />;
}

export function NewSettlementScreen(): ReactElement {
  const { campaignId = '' } = useLocalSearchParams<{ campaignId?: string }>();
  const campaign = useRecords((records) => records.campaign.get(campaignId));
  if (!campaign) return <MissingRecordScreen />;
  return <SettlementEditor key={campaignId} campaign={campaign} />;
}
