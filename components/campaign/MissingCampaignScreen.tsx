import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useHasLoaded, useIsDeleted } from '@/hooks/data/useRecords';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useTranslator } from '@/hooks/ui/useTranslator';

/** Stands in for a campaign that is still loading, was deleted, or is unknown on this device. */
export function MissingCampaignScreen({ campaignId }: { campaignId: string }): ReactElement {
  const { t } = useTranslator();
  const hasLoaded = useHasLoaded();
  const isDeleted = useIsDeleted('campaign', campaignId);
  const isSyncing = useSyncState((state) => state.isSyncing);
  const syncNow = useSyncState((state) => state.syncNow);

  return (
    <ScrollScreen title={t('campaignDetail.title')}>
      {!hasLoaded && isSyncing ? (
        <Skeleton />
      ) : (
        <StateMessage
          tiles={[{ icon: isDeleted ? 'trash-can-outline' : 'file-search-outline', tone: 'neutral' }]}
          title={t(isDeleted ? 'campaignDetail.deletedTitle' : 'campaignDetail.missingTitle')}
          message={t(isDeleted ? 'campaignDetail.deletedMessage' : 'campaignDetail.missingMessage')}
        >
          <Button label={t('campaignDetail.openList')} onPress={() => router.dismissTo('/campaigns')} />
          {!isDeleted && (
            <Button variant="secondary" label={t('common.retry')} isLoading={isSyncing} onPress={syncNow} />
          )}
        </StateMessage>
      )}
    </ScrollScreen>
  );
}
