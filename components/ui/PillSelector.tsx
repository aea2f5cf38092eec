import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PillSelectorProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among two to five short options. */
export function PillSelector<Value>({
  label,
  options,
  value,
  onChange,
}: PillSelectorProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.surface, borderColor: palette.outline }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: palette.primary }]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'mutedText'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, borderWidth: 1, paddingHorizontal: SPACING.xs },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  pill: { flexGrow: 1, borderRadius: RADIUS.pill, paddingHorizontal: SPACING.xs, justifyContent: 'center' },
});
