import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { ScheduleEvent } from '@/lib/domain/agenda/events';
import {
  addMonths,
  getFirstDateOfMonth,
  getMonth,
  listMonthWeeks,
  type DateString,
} from '@/lib/domain/dates';
import { SPACING } from '@/lib/theme/metrics';

import { DayCell, WEEKEND_COLORS } from './DayCell';
import { MonthSwipeArea } from './MonthSwipeArea';

interface MonthCardProps {
  /** The card shows this date's month. */
  selectedDate: DateString;
  today: DateString;
  eventsByDate: ReadonlyMap<DateString, ScheduleEvent[]>;
  onSelect(date: DateString): void;
}

export function MonthCard({ selectedDate, today, eventsByDate, onSelect }: MonthCardProps): ReactElement {
  const { t, formatDate, formatMonth } = useTranslator();
  const month = getMonth(selectedDate);
  const weeks = useMemo(() => listMonthWeeks(month), [month]);

  function shiftMonth(monthOffset: number): void {
    const nextMonth = addMonths(month, monthOffset);
    onSelect(nextMonth === getMonth(today) ? today : getFirstDateOfMonth(nextMonth));
  }

  return (
    <Card hasPadding={false}>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {formatMonth(month)}
        </Text>
        {selectedDate !== today && <Chip label={t('common.today')} onPress={() => onSelect(today)} />}
        <IconButton icon="chevron-left" label={t('calendar.previousMonth')} onPress={() => shiftMonth(-1)} />
        <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={() => shiftMonth(1)} />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date, weekdayIndex) => (
          <Text
            key={weekdayIndex}
            variant="caption"
            color={WEEKEND_COLORS[weekdayIndex] ?? 'mutedText'}
            align="center"
            maxFontSizeMultiplier={1.25}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      <MonthSwipeArea onSwipe={shiftMonth}>
        <View role="radiogroup" aria-label={formatMonth(month)} style={styles.grid}>
          {/* Keys are positions, so that a month change updates the cells instead of mounting new ones. */}
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((date, weekdayIndex) => (
                <DayCell
                  key={weekdayIndex}
                  date={date}
                  events={eventsByDate.get(date)}
                  today={today}
                  isInMonth={getMonth(date) === month}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              ))}
            </View>
          ))}
        </View>
      </MonthSwipeArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: { flex: 1 },
  week: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  weekdays: { paddingVertical: SPACING.sm },
  weekday: { flex: 1 },
  grid: { paddingBottom: SPACING.xs },
});
