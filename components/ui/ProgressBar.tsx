import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import { getContentColor, type ContentColor } from '@/lib/theme/palette';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ContentColor;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.outline }]}
    >
      <View
        style={[styles.track, { width: `${percent}%`, backgroundColor: getContentColor(palette, color) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: RADIUS.pill } });
