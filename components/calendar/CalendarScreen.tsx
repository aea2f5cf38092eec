import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventRow } from '@/components/agenda/EventRow';
import { AddCampaignFab } from '@/components/campaigns/AddCampaignFab';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/layout/ListScreen';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useHasLoaded, useRecords } from '@/hooks/data/useRecords';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getMonthEvents, NO_CALENDAR_FILTER } from '@/lib/domain/agenda/calendarMonth';
import { getMonth, type DateString } from '@/lib/domain/dates';
import { isValidDate } from '@/lib/domain/fieldSchemas';
import { joinDetails } from '@/lib/i18n/labels';
import { SPACING } from '@/lib/theme/metrics';

import { CalendarFilters } from './CalendarFilters';
import { formatHolidays } from './DayCell';
import { MonthCard } from './MonthCard';

/** The selection follows today until the user picks a day or the route's `date` parameter names one. */
function useSelectedDate(today: DateString): [DateString, (date: DateString) => void] {
  const { date: dateParameter } = useLocalSearchParams<{ date?: string }>();
  const navigation = useNavigation<NavigationProp<{ calendar: { date?: string } }>>();
  const linkedDate = dateParameter && isValidDate(dateParameter) ? dateParameter : null;
  const [pickedDate, setPickedDate] = useState<DateString | null>(null);
  if (linkedDate !== null && linkedDate !== pickedDate) setPickedDate(linkedDate);

  // A parameter that stayed would override every later selection.
  useEffect(() => {
    if (linkedDate !== null) navigation.setParams({ date: undefined });
  }, [linkedDate, navigation]);

  return [pickedDate ?? today, setPickedDate];
}

function EmptyDayCard({ date, onClearFilters }: { date: DateString; onClearFilters?(): void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Card style={styles.emptyDay}>
      <Text color="mutedText" align="center">
        {t(onClearFilters ? 'calendar.emptyFilteredDay' : 'calendar.emptyDay')}
      </Text>
      {onClearFilters ? (
        <Button variant="secondary" isCompact label={t('calendar.clearFilters')} onPress={onClearFilters} />
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon="plus"
          label={t('calendar.addOnDay')}
          onPress={() => router.push(`/campaign/new?date=${date}`)}
        />
      )}
    </Card>
  );
}

export function CalendarScreen(): ReactElement {
  const { t, formatDate } = useTranslator();
  const records = useRecords();
  const hasLoaded = useHasLoaded();
  const today = useToday();
  const syncNow = useSyncState((sync) => sync.syncNow);
  const [selectedDate, selectDate] = useSelectedDate(today);
  const [filter, setFilter] = useState(NO_CALENDAR_FILTER);

  const month = getMonth(selectedDate);
  const eventsByDate = useMemo(() => getMonthEvents(records, month, filter), [records, month, filter]);
  const events = eventsByDate.get(selectedDate) ?? [];
  const isFiltered = filter.categories.length > 0 || filter.platform !== null;
  const screenProps = { title: t('shell.calendarTab'), isTab: true, onRefresh: syncNow };

  if (!hasLoaded) {
    return (
      <ScrollScreen {...screenProps}>
        <Skeleton />
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      {...screenProps}
      fab={<AddCampaignFab date={selectedDate} />}
      list={{
        data: events,
        keyExtractor: (event) => event.id,
        renderItem: ({ item, index }) => (
          <EventRow event={item} isFirst={index === 0} isLast={index === events.length - 1} />
        ),
        ListHeaderComponent: (
          <>
            <View style={styles.filters}>
              <CalendarFilters filter={filter} onChange={setFilter} />
            </View>
            <MonthCard
              selectedDate={selectedDate}
              today={today}
              eventsByDate={eventsByDate}
              onSelect={selectDate}
            />
            <SectionHeading
              title={joinDetails(formatDate(selectedDate), formatHolidays(t, selectedDate))}
              detail={events.length > 0 ? t('common.itemCount', { count: events.length }) : undefined}
            />
          </>
        ),
        ListEmptyComponent: (
          <EmptyDayCard
            date={selectedDate}
            onClearFilters={isFiltered ? () => setFilter(NO_CALENDAR_FILTER) : undefined}
          />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  emptyDay: { alignItems: 'center' },
});
