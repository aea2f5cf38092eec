import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/metrics';
import { getContentColor, type ContentColor, type Palette } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  palette: Palette,
  variant: ButtonVariant | 'disabled',
): { content: ContentColor; fill: string; border?: string } {
  switch (variant) {
    case 'primary':
      return { content: 'onPrimary', fill: palette.primary };
    case 'secondary':
      return { content: 'text', fill: palette.surface, border: palette.outline };
    case 'text':
      return { content: 'mutedText', fill: 'transparent' };
    case 'danger':
      return { content: 'danger', fill: palette.tones.danger.container };
    case 'disabled':
      return { content: 'neutral', fill: palette.outline };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { content, fill, border } = getButtonColors(
    palette,
    isDisabled && variant !== 'text' ? 'disabled' : variant,
  );
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border ?? 'transparent' },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={getContentColor(palette, content)} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 20} color={content} />}
      <Text variant={isCompact ? 'label' : 'strong'} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
