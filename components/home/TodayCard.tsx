import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventDots } from '@/components/agenda/EventDots';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Agenda, AgendaDay } from '@/lib/domain/agenda/agenda';
import type { DateString } from '@/lib/domain/dates';
import { formatEventCounts } from '@/lib/i18n/eventLabels';
import type { Translate } from '@/lib/i18n/translator';
import { SPACING } from '@/lib/theme/metrics';

function getHeadline(t: Translate, { days, overdueEvents }: Agenda): string {
  const counts = formatEventCounts(t, days[0]?.events ?? []);
  if (counts) return t('home.headline', { counts });
  return overdueEvents.length > 0
    ? t('home.headlineOverdue', { count: overdueEvents.length })
    : t('home.headlineFree');
}

function WeekStripDay({ day: { date, events }, today }: { day: AgendaDay; today: DateString }): ReactElement {
  const { t, formatDate } = useTranslator();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${formatDate(date, 'long')}, ${formatEventCounts(t, events) || t('agenda.noEvents')}`}
      onPress={() => router.navigate(`/calendar?date=${date}`)}
      feedback="highlight"
      style={[
        styles.day,
        date === today && { borderColor: palette.primary, backgroundColor: palette.background },
      ]}
    >
      <Text
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.weekday}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="strong" isTabular maxFontSizeMultiplier={1.4}>
        {Number(date.slice(8))}
      </Text>
      <EventDots events={events} today={today} />
    </Touchable>
  );
}

/** Answers "what is due today?" and previews the next seven days. A day opens in the calendar. */
export function TodayCard({ agenda, today }: { agenda: Agenda; today: DateString }): ReactElement {
  const { t, formatDate } = useTranslator();
  return (
    <Card hasPadding={false}>
      <View style={styles.texts}>
        <Text variant="caption" color="mutedText">
          {formatDate(today, 'long')}
        </Text>
        <Text role="heading" variant="title">
          {getHeadline(t, agenda)}
        </Text>
      </View>
      <View style={styles.strip}>
        {agenda.days.map((day) => (
          <WeekStripDay key={day.date} day={day} today={today} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { padding: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.xs },
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: SPACING.sm,
    gap: 2,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  weekday: { fontSize: 12 },
});
