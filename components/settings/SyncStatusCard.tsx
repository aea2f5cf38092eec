import type { ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/hooks/data/useSession';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getSeoulTime } from '@/lib/domain/dates';
import { joinDetails } from '@/lib/i18n/labels';

export function SyncStatusCard(): ReactElement {
  const { t, formatTime } = useTranslator();
  const email = useSession((session) => session.user?.email ?? '');
  const { isOnline, isSyncing, hasFailed, pendingCount, lastSyncedAt, syncNow } = useSyncState(
    (sync) => sync,
  );
  const isHealthy = isOnline && !hasFailed;

  function getStatusText(): string {
    if (!isOnline) return t('sync.offline');
    if (hasFailed && !isSyncing) return t('sync.failed');
    if (isSyncing || lastSyncedAt === null) return t('settings.syncing');
    return t('settings.syncedAt', { time: formatTime(getSeoulTime(lastSyncedAt)) });
  }

  return (
    <RowsCard>
      <ListRow
        icon={isHealthy ? 'cloud-check-outline' : 'cloud-off-outline'}
        tone={isHealthy ? 'payment' : 'deadline'}
        title={email}
        maxTitleLines={1}
        detail={joinDetails(
          getStatusText(),
          pendingCount > 0 && t('sync.pendingCount', { count: pendingCount }),
        )}
        trailingControl={
          <IconButton
            icon="sync"
            color="mutedText"
            label={t('settings.syncNow')}
            isDisabled={!isOnline}
            onPress={syncNow}
          />
        }
      />
    </RowsCard>
  );
}
