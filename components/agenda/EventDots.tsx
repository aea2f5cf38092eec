import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dot } from '@/components/ui/Badge';
import { isEventOverdue, type ScheduleEvent } from '@/lib/domain/agenda/events';
import type { DateString } from '@/lib/domain/dates';
import { getEventTone } from '@/lib/theme/eventAppearance';
import type { Tone } from '@/lib/theme/palette';

const DOT_SIZE = 6;
const MAX_DOT_COUNT = 4;

/** One dot per tone among a day's events. Tones without an open event come last and are dimmed. */
export function EventDots({
  events,
  today,
}: {
  events: readonly ScheduleEvent[];
  today: DateString;
}): ReactElement {
  const getTone = (event: ScheduleEvent): Tone => getEventTone(event.type, isEventOverdue(event, today));
  const openTones = events.filter((event) => event.isOpen).map(getTone);
  const tones = [...new Set([...openTones, ...events.map(getTone)])].slice(0, MAX_DOT_COUNT);
  return (
    <View style={styles.row}>
      {tones.map((tone) => (
        <View key={tone} testID={`dot-${tone}`} style={!openTones.includes(tone) && styles.closed}>
          <Dot tone={tone} size={DOT_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
  closed: { opacity: 0.35 },
});
