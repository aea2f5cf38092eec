import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventDots } from '@/components/agenda/EventDots';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { ScheduleEvent } from '@/lib/domain/agenda/events';
import { listHolidays } from '@/lib/domain/agenda/holidays';
import { getWeekdayIndex, type DateString } from '@/lib/domain/dates';
import { formatEventCounts } from '@/lib/i18n/eventLabels';
import type { Translate } from '@/lib/i18n/translator';
import { RADIUS } from '@/lib/theme/metrics';
import type { ContentColor } from '@/lib/theme/palette';

/** Korean calendars print Sundays in red and Saturdays in blue. */
export const WEEKEND_COLORS: Record<number, ContentColor> = { 0: 'danger', 6: 'visit' };

export function formatHolidays(t: Translate, date: DateString): string {
  return listHolidays(date)
    .map((holiday) => t(`holiday.${holiday}`))
    .join(', ');
}

interface DayCellProps {
  date: DateString;
  events: readonly ScheduleEvent[] | undefined;
  today: DateString;
  isInMonth: boolean;
  isSelected: boolean;
  onSelect(date: DateString): void;
}

export const DayCell = memo(function DayCell({
  date,
  events = [],
  today,
  isInMonth,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const { t, formatDate } = useTranslator();
  const palette = usePalette();
  const holidays = formatHolidays(t, date);
  const label = [
    formatDate(date, 'long'),
    date === today && t('common.today'),
    holidays,
    formatEventCounts(t, events),
  ];

  function getNumberColor(): ContentColor {
    if (isSelected) return 'onPrimary';
    if (!isInMonth) return 'mutedText';
    return holidays ? 'danger' : (WEEKEND_COLORS[getWeekdayIndex(date)] ?? 'text');
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      testID={`day-${date}`}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          date === today && { borderColor: palette.primary },
          isSelected && { backgroundColor: palette.primary, borderColor: palette.primary },
        ]}
      >
        <Text
          variant={isInMonth ? 'strong' : 'caption'}
          color={getNumberColor()}
          isTabular
          maxFontSizeMultiplier={1.25}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {events.length > 0 && <EventDots events={events} today={today} />}
      {isInMonth && !!holidays && (
        <Text
          variant="small"
          color="danger"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.holiday}
        >
          {holidays}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 50, alignItems: 'center', gap: 2 },
  circle: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  holiday: { fontSize: 10, lineHeight: 12, letterSpacing: -0.5 },
});
