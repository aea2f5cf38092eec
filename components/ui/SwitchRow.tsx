import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { RADIUS } from '@/lib/theme/metrics';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const track = (
    <View
      style={[
        styles.track,
        isOn && styles.on,
        { backgroundColor: isOn ? palette.primary : palette.controlOutline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: palette.surface }]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={track}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
