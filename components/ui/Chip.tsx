import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { MIN_TOUCH_SIZE, PAGE_PADDING, RADIUS, SPACING } from '@/lib/theme/metrics';
import type { Tone } from '@/lib/theme/palette';

import { Dot } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress(): void;
  /** Use `radio` or `checkbox` for a chip that shows a choice. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  dotTone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  dotTone,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'onPrimary' : 'text';
  const colors = isSelected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, colors]}>
        {dotTone && (isSelected ? <Icon name="check" size={14} color={color} /> : <Dot tone={dotTone} />)}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls under the page's padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  scroller: { marginHorizontal: -PAGE_PADDING, flexGrow: 0 },
  scrollerContent: { paddingHorizontal: PAGE_PADDING, gap: 6 },
});
