import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardSegment, RowsCard } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/layout/ListScreen';
import type { ScreenProps } from '@/components/ui/layout/ScreenFrame';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatCard, StatCardRow } from '@/components/ui/StatCard';
import { StateMessage } from '@/components/ui/StateMessage';
import { ValueRow } from '@/components/ui/ValueRow';
import { useHasLoaded, useRecords } from '@/hooks/data/useRecords';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getMonth, getYear, type MonthString } from '@/lib/domain/dates';
import {
  getLaterUnpaidTotal,
  getMonthlySettlements,
  listSettlementMonths,
  type SettlementEntry,
} from '@/lib/domain/settlement/monthlySettlements';
import { hasCountedSettlement } from '@/lib/domain/settlement/settlements';
import { SPACING } from '@/lib/theme/metrics';

import { Footnote } from './Footnote';
import { MonthStrip } from './MonthStrip';
import { ReceivedCard } from './ReceivedCard';
import { SettlementRow } from './SettlementRow';

type Group = 'unpaid' | 'paid';
type ListItem = { key: string } & (
  | { type: 'heading'; group: Group; count: number }
  | { type: 'swipeHint' }
  | { type: Group; entry: SettlementEntry; isFirst: boolean; isLast: boolean }
);

function listGroupItems(group: Group, entries: SettlementEntry[]): ListItem[] {
  if (entries.length === 0) return [];
  const rows = entries.map((entry, index) => ({
    key: entry.settlement.id,
    type: group,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  const hints = group === 'unpaid' ? [{ key: 'swipeHint', type: 'swipeHint' } as const] : [];
  return [{ key: group, type: 'heading', group, count: entries.length }, ...rows, ...hints];
}

function SettlementListItem({ item }: { item: ListItem }): ReactElement {
  const { t } = useTranslator();
  switch (item.type) {
    case 'heading':
      return (
        <SectionHeading
          title={t(item.group === 'paid' ? 'settlements.paid' : 'settlements.unpaid')}
          detail={t('common.itemCount', { count: item.count })}
        />
      );
    case 'swipeHint':
      return (
        <View style={styles.hint}>
          <Footnote text={t('settlements.swipeHint')} />
        </View>
      );
    default:
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <SettlementRow {...item.entry} titleSource="campaign" />
        </CardSegment>
      );
  }
}

function MonthlyList(screenProps: ScreenProps): ReactElement {
  const { t, formatAmount, formatMonth } = useTranslator();
  const records = useRecords();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<MonthString | null>(null);
  const month = selectedMonth ?? getMonth(today);
  const monthLabel = formatMonth(month, getYear(month) === getYear(today) ? 'month' : 'yearMonth');

  const knownMonths = useMemo(() => listSettlementMonths(records, today), [records, today]);
  const { items, pending, overdue, laterTotal } = useMemo(() => {
    const { unpaid, paid, ...totals } = getMonthlySettlements(records, today, month);
    return {
      ...totals,
      items: [...listGroupItems('unpaid', unpaid), ...listGroupItems('paid', paid)],
      laterTotal: month < getMonth(today) ? null : getLaterUnpaidTotal(records, month),
    };
  }, [records, today, month]);

  const header = (
    <View style={styles.header}>
      <MonthStrip
        months={knownMonths.includes(month) ? knownMonths : [...knownMonths, month].sort()}
        selectedMonth={month}
        onSelect={setSelectedMonth}
      />
      <ReceivedCard month={month} monthLabel={monthLabel} onSelectMonth={setSelectedMonth} />
      <StatCardRow>
        <StatCard
          label={t('settlements.pendingCount', { count: pending.count })}
          value={formatAmount(pending.amount)}
        />
        <StatCard
          label={t('settlements.overdueCount', { count: overdue.count })}
          value={formatAmount(overdue.amount)}
          valueColor={overdue.count > 0 ? 'danger' : 'text'}
        />
      </StatCardRow>
      {laterTotal && (
        <RowsCard>
          <ValueRow
            label={t('settlements.laterUnpaid', { count: laterTotal.count })}
            value={formatAmount(laterTotal.amount)}
            hasChevron
            onPress={() => setSelectedMonth(laterTotal.firstMonth)}
          />
        </RowsCard>
      )}
    </View>
  );

  return (
    <ListScreen
      {...screenProps}
      list={{
        data: items,
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        renderItem: ({ item }) => <SettlementListItem item={item} />,
        ListHeaderComponent: header,
        ListEmptyComponent: (
          <StateMessage
            tiles={[{ icon: 'wallet-outline', tone: 'payment' }]}
            title={t('settlements.emptyMonthTitle', { month: monthLabel })}
            message={t('settlements.emptyMonthMessage')}
          />
        ),
      }}
    />
  );
}

function FirstRunMessage(): ReactElement {
  const { t } = useTranslator();
  const hasCampaigns = useRecords((records) => records.campaign.size > 0);
  return (
    <StateMessage
      tiles={[
        { icon: 'file-document-outline', tone: 'publication' },
        { icon: 'cash', tone: 'payment' },
        { icon: 'chart-bar', tone: 'visit' },
      ]}
      title={t('settlements.firstRunTitle')}
      message={t('settlements.firstRunMessage')}
    >
      <Button label={t('settlements.addCampaign')} onPress={() => router.push('/campaign/new')} />
      {hasCampaigns && (
        <Button variant="secondary" label={t('income.title')} onPress={() => router.push('/income')} />
      )}
    </StateMessage>
  );
}

export function SettlementsScreen(): ReactElement {
  const { t } = useTranslator();
  const hasLoaded = useHasLoaded();
  const hasSettlements = useRecords(hasCountedSettlement);
  const screenProps: ScreenProps = {
    title: t('settlements.title'),
    isTab: true,
    rightAction: {
      icon: 'tray-arrow-up',
      label: t('excelExport.title'),
      onPress: () => router.push('/export'),
    },
    onRefresh: useSyncState((state) => state.syncNow),
  };
  if (hasSettlements) return <MonthlyList {...screenProps} />;
  return <ScrollScreen {...screenProps}>{hasLoaded ? <FirstRunMessage /> : <Skeleton />}</ScrollScreen>;
}

const styles = StyleSheet.create({ header: { gap: SPACING.md }, hint: { paddingTop: SPACING.sm } });
