import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventRow } from '@/components/agenda/EventRow';
import { AddCampaignFab } from '@/components/campaigns/AddCampaignFab';
import { FirstRunMessage } from '@/components/campaigns/FirstRunMessage';
import { Button } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/layout/ListScreen';
import type { ScreenProps } from '@/components/ui/layout/ScreenFrame';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useHasLoaded, useRecords } from '@/hooks/data/useRecords';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getAgenda } from '@/lib/domain/agenda/agenda';
import { listOpenEvents } from '@/lib/domain/agenda/events';
import { SPACING } from '@/lib/theme/metrics';

import { createHomeItems, type HomeItem } from './homeItems';
import { TodayCard } from './TodayCard';
import { UndatedCampaignRow } from './UndatedCampaignRow';
import { UnpaidCard } from './UnpaidCard';

const FREE_WEEK_TILES = [{ icon: 'calendar-check-outline', tone: 'visit' }] as const;

function AgendaList(screenProps: ScreenProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const records = useRecords();
  const today = useToday();
  const [isOverdueExpanded, setIsOverdueExpanded] = useState(false);
  const agenda = useMemo(() => getAgenda(records, today), [records, today]);
  const items = useMemo(
    () => createHomeItems(translator, agenda, isOverdueExpanded),
    [translator, agenda, isOverdueExpanded],
  );
  const hasCampaignRow = items.some(
    (item) => item.type === 'campaign' || (item.type === 'event' && item.event.campaign),
  );

  function renderItem({ item }: { item: HomeItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={item.title} color={item.color} detail={item.detail} />;
      case 'event':
        return (
          <EventRow event={item.event} hasDate={item.hasDate} isFirst={item.isFirst} isLast={item.isLast} />
        );
      case 'campaign':
        return <UndatedCampaignRow campaign={item.campaign} isFirst={item.isFirst} isLast={item.isLast} />;
      case 'overdueToggle':
        return (
          <Button
            variant="text"
            isCompact
            icon={isOverdueExpanded ? 'chevron-up' : 'chevron-down'}
            label={item.label}
            onPress={() => setIsOverdueExpanded(!isOverdueExpanded)}
          />
        );
      case 'freeWeek':
        return (
          <StateMessage
            tiles={FREE_WEEK_TILES}
            title={t('home.freeWeekTitle')}
            message={t('home.freeWeekMessage')}
          />
        );
    }
  }

  return (
    <ListScreen
      {...screenProps}
      fab={<AddCampaignFab />}
      list={{
        data: items,
        renderItem,
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        ListHeaderComponent: (
          <View style={styles.summary}>
            <TodayCard agenda={agenda} today={today} />
            <UnpaidCard today={today} />
          </View>
        ),
        ListFooterComponent: hasCampaignRow ? (
          <Text variant="caption" color="mutedText" align="center" style={styles.hint}>
            {t('home.longPressHint')}
          </Text>
        ) : null,
      }}
    />
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslator();
  const hasLoaded = useHasLoaded();
  const hasContent = useRecords((records) => records.campaign.size > 0 || listOpenEvents(records).length > 0);
  const screenProps: ScreenProps = {
    title: t('shell.homeTab'),
    isTab: true,
    leftAction: { icon: 'ring', label: t('home.openWedding'), onPress: () => router.push('/wedding') },
    rightAction: {
      icon: 'cog-outline',
      label: t('home.openSettings'),
      onPress: () => router.push('/settings'),
    },
    onRefresh: useSyncState((sync) => sync.syncNow),
  };

  if (hasContent) return <AgendaList {...screenProps} />;
  return <ScrollScreen {...screenProps}>{hasLoaded ? <FirstRunMessage /> : <Skeleton />}</ScrollScreen>;
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  hint: { paddingTop: SPACING.xl },
});
