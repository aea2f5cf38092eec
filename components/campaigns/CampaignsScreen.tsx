import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/layout/ListScreen';
import type { ScreenProps } from '@/components/ui/layout/ScreenFrame';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useHasLoaded, useRecords } from '@/hooks/data/useRecords';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getCampaignList, type CampaignFilter, type StatusFilter } from '@/lib/domain/campaign/campaignList';
import type { Campaign, CampaignKind } from '@/lib/domain/records';
import { SPACING } from '@/lib/theme/metrics';

import { AddCampaignFab } from './AddCampaignFab';
import { CampaignCard } from './CampaignCard';
import { CampaignFilters } from './CampaignFilters';
import { FirstRunMessage } from './FirstRunMessage';
import { SearchField } from './SearchField';

function renderCampaign({ item }: { item: Campaign }): ReactElement {
  return <CampaignCard campaign={item} />;
}

function NoMatchMessage({ filter, onShowAll }: { filter: CampaignFilter; onShowAll(): void }): ReactElement {
  const { t } = useTranslator();
  const { query, status, kind } = filter;
  if (query !== '') {
    return (
      <StateMessage
        tiles={[{ icon: 'magnify', tone: 'neutral' }]}
        title={t('campaignList.noResultTitle')}
        message={t('campaignList.noResultMessage')}
      >
        {(status !== 'all' || kind !== null) && (
          <Button variant="secondary" label={t('campaignList.searchAll')} onPress={onShowAll} />
        )}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      tiles={[{ icon: 'bullhorn-outline', tone: 'neutral' }]}
      title={t(
        status === 'active' && kind === null ? 'campaignList.noActiveTitle' : 'campaignList.noMatchTitle',
      )}
    >
      <Button variant="secondary" label={t('campaignList.showAll')} onPress={onShowAll} />
    </StateMessage>
  );
}

function CampaignCardList(screenProps: ScreenProps): ReactElement {
  const { t } = useTranslator();
  const records = useRecords();
  const today = useToday();
  const [typedQuery, setTypedQuery] = useState('');
  const [pickedStatus, setPickedStatus] = useState<StatusFilter | null>(null);
  const [kind, setKind] = useState<CampaignKind | null>(null);

  const query = typedQuery.trim();
  // Until the user picks a status, browsing shows the active campaigns and searching covers all of them.
  const status = pickedStatus ?? (query === '' ? 'active' : 'all');
  const filter = useMemo(() => ({ query, status, kind }), [query, status, kind]);
  const { campaigns, counts } = useMemo(
    () => getCampaignList(records, today, filter),
    [records, today, filter],
  );

  function showAll(): void {
    setPickedStatus('all');
    setKind(null);
  }

  return (
    <ListScreen
      {...screenProps}
      fab={<AddCampaignFab />}
      list={{
        data: campaigns,
        renderItem: renderCampaign,
        keyExtractor: (campaign) => campaign.id,
        ListHeaderComponent: (
          <View style={styles.controls}>
            <SearchField query={typedQuery} onChange={setTypedQuery} />
            <CampaignFilters
              status={status}
              kind={kind}
              counts={counts}
              onStatusChange={setPickedStatus}
              onKindChange={setKind}
            />
            {status === 'applied' && campaigns.length > 0 && (
              <Text variant="caption" color="mutedText" align="center">
                {t('campaignList.swipeHint')}
              </Text>
            )}
          </View>
        ),
        ListEmptyComponent: <NoMatchMessage filter={filter} onShowAll={showAll} />,
      }}
    />
  );
}

export function CampaignsScreen(): ReactElement {
  const { t } = useTranslator();
  const hasLoaded = useHasLoaded();
  const hasCampaigns = useRecords((records) => records.campaign.size > 0);
  const screenProps = {
    title: t('shell.campaignsTab'),
    isTab: true,
    onRefresh: useSyncState((sync) => sync.syncNow),
  };

  if (hasCampaigns) return <CampaignCardList {...screenProps} />;
  return <ScrollScreen {...screenProps}>{hasLoaded ? <FirstRunMessage /> : <Skeleton />}</ScrollScreen>;
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm, marginBottom: SPACING.sm } });
