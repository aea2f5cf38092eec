import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { DateTimePicker, DateTimePickerProps } from '@/lib/dependencies';
import { addMonths, getMonth, listMonthWeeks } from '@/lib/domain/dates';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/metrics';

const HOUR_ROWS = [0, 6, 12, 18].map((start) =>
  [0, 1, 2, 3, 4, 5].map((offset) => String(start + offset).padStart(2, '0')),
);
const MINUTES = ['00', '10', '20', '30', '40', '50'];

interface CellProps {
  text: string;
  testID: string;
  isSelected: boolean;
  isMuted?: boolean;
  onPress(): void;
}

function Cell({ text, testID, isSelected, isMuted, onPress }: CellProps): ReactElement {
  const backgroundColor = usePalette().primary;
  return (
    <Touchable testID={testID} onPress={onPress} style={[styles.cell, isSelected && { backgroundColor }]}>
      <Text color={isSelected ? 'onPrimary' : isMuted ? 'mutedText' : 'text'}>{text}</Text>
    </Touchable>
  );
}

function DateGrid({ value, onChange }: DateTimePickerProps): ReactElement {
  const { formatDate, formatMonth } = useTranslator();
  const [month, setMonth] = useState(getMonth(value));
  const weeks = listMonthWeeks(month);
  return (
    <View testID={`picker-month-${month}`}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Picker: previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" align="center" style={styles.fill}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Picker: next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.row}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="mutedText" align="center" style={styles.fill}>
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) => (
            <Cell
              key={date}
              testID={`picker-date-${date}`}
              text={String(Number(date.slice(8)))}
              isSelected={date === value}
              isMuted={getMonth(date) !== month}
              onPress={() => onChange(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function TimeGrid({ value, onChange }: DateTimePickerProps): ReactElement {
  const { formatTime } = useTranslator();
  const [selectedHour, selectedMinute] = value.split(':');
  return (
    <View>
      <Text variant="title" align="center">
        {formatTime(value)}
      </Text>
      {HOUR_ROWS.map((hours) => (
        <View key={hours[0]} style={styles.row}>
          {hours.map((hour) => (
            <Cell
              key={hour}
              testID={`picker-hour-${hour}`}
              text={hour}
              isSelected={hour === selectedHour}
              onPress={() => onChange(`${hour}:${selectedMinute}`)}
            />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        {MINUTES.map((minute) => (
          <Cell
            key={minute}
            testID={`picker-minute-${minute}`}
            text={`:${minute}`}
            isSelected={minute === selectedMinute}
            isMuted
            onPress={() => onChange(`${selectedHour}:${minute}`)}
          />
        ))}
      </View>
    </View>
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Component: (props) => (props.mode === 'date' ? <DateGrid {...props} /> : <TimeGrid {...props} />),
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 28 },
  fill: { flex: 1 },
  cell: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
