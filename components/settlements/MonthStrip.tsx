import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/data/useToday';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getYear, type MonthString } from '@/lib/domain/dates';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/metrics';

const VISIBLE_MONTH_COUNT = 5;

interface MonthStripProps {
  months: readonly MonthString[];
  selectedMonth: MonthString;
  onSelect(month: MonthString): void;
}

/** Scrolls horizontally and keeps the selected month centred. Months of other years show their year. */
export function MonthStrip({ months, selectedMonth, onSelect }: MonthStripProps): ReactElement {
  const { t, formatMonth } = useTranslator();
  const palette = usePalette();
  const currentYear = getYear(useToday());
  const scrollRef = useRef<ScrollView>(null);
  const [itemWidth, setItemWidth] = useState(0);
  const firstVisibleIndex = months.indexOf(selectedMonth) - Math.floor(VISIBLE_MONTH_COUNT / 2);
  const offset = Math.max(0, firstVisibleIndex) * itemWidth;

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      scrollRef.current?.scrollTo({ x: offset, animated: !isMotionReduced }),
    );
  }, [offset]);

  return (
    <View style={[styles.track, { backgroundColor: palette.surface, borderColor: palette.outline }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('settlements.monthStrip')}
        showsHorizontalScrollIndicator={false}
        snapToInterval={itemWidth}
        onLayout={(event) => setItemWidth(event.nativeEvent.layout.width / VISIBLE_MONTH_COUNT)}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offset, animated: false })}
        style={styles.scroller}
      >
        {months.map((month) => {
          const isSelected = month === selectedMonth;
          const textProps = {
            color: isSelected ? 'onPrimary' : 'mutedText',
            maxFontSizeMultiplier: 1.4,
          } as const;
          return (
            <Touchable
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatMonth(month)}
              onPress={() => onSelect(month)}
              style={[styles.touchTarget, { width: itemWidth }]}
            >
              <View style={[styles.pill, isSelected && { backgroundColor: palette.primary }]}>
                {getYear(month) !== currentYear && (
                  <Text {...textProps} variant="small" style={styles.year}>
                    {getYear(month)}
                  </Text>
                )}
                <Text {...textProps} variant="label" numberOfLines={1}>
                  {formatMonth(month, 'month')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, borderWidth: 1, paddingHorizontal: SPACING.xs, overflow: 'hidden' },
  scroller: { flexGrow: 0 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  pill: { flexGrow: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  year: { marginBottom: -2 },
});
