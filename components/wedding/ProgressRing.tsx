import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/ui/usePalette';

const SIZE = 88;
const STROKE_WIDTH = 9;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ProgressRing({ label, percent }: { label: string; percent: number }): ReactElement {
  const { container, foreground } = usePalette().tones.wedding;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={container} />
          {percent > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={foreground}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
