import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/ui/usePalette';

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 20;

export interface ChartBar {
  label: string;
  /** Read by screen readers, with the exact amount. */
  accessibilityLabel: string;
  /** Stacked from the bottom. */
  segments: { value: number; color: string }[];
  /** Shown above the bar. */
  valueLabel?: string;
  isSelected?: boolean;
  onPress?(): void;
}

function sumSegments(bar: ChartBar): number {
  return bar.segments.reduce((sum, segment) => sum + segment.value, 0);
}

function BarColumn({ bar, maxValue }: { bar: ChartBar; maxValue: number }): ReactElement {
  const palette = usePalette();
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * sumSegments(bar)) / maxValue);
  const textProps = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;
  const content = (
    <>
      <View style={styles.plot}>
        <Text {...textProps} variant="small" color={bar.isSelected ? 'payment' : 'mutedText'}>
          {bar.valueLabel}
        </Text>
        <View style={[styles.bar, { height, backgroundColor: palette.pressed }]}>
          {bar.segments.map(({ value, color }) => (
            <View key={color} style={{ flexGrow: value, backgroundColor: color }} />
          ))}
        </View>
      </View>
      <Text
        {...textProps}
        variant={bar.isSelected ? 'label' : 'caption'}
        color={bar.isSelected ? 'text' : 'mutedText'}
      >
        {bar.label}
      </Text>
    </>
  );
  return bar.onPress ? (
    <Touchable aria-label={bar.accessibilityLabel} onPress={bar.onPress} style={styles.column}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={bar.accessibilityLabel} style={styles.column}>
      {content}
    </View>
  );
}

export function BarChart({ bars }: { bars: ChartBar[] }): ReactElement {
  const maxValue = Math.max(1, ...bars.map(sumSegments));
  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <BarColumn key={bar.label} bar={bar} maxValue={maxValue} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the outer bars with the card's text and keeps columns 44 wide at 320.
  chart: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, gap: 6 },
  plot: { height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT, justifyContent: 'flex-end', gap: 3 },
  bar: {
    width: '76%',
    alignSelf: 'center',
    flexDirection: 'column-reverse',
    borderRadius: 6,
    overflow: 'hidden',
  },
});
