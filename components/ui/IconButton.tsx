import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/metrics';
import type { ContentColor } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ContentColor;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined,
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      feedback="highlight"
      style={[
        styles.button,
        isOutlined && { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.surface },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
