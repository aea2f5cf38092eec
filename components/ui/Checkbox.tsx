import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/metrics';
import { getContentColor, type ContentColor } from '@/lib/theme/palette';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckMarkProps {
  isChecked: boolean;
  color?: ContentColor;
}

/** Display only: for a row that is itself the checkbox or radio button. */
export function CheckMark({ isChecked, color = 'primary' }: CheckMarkProps): ReactElement {
  const palette = usePalette();
  const fill = getContentColor(palette, color);
  return (
    <View
      style={[
        styles.mark,
        isChecked ? { backgroundColor: fill, borderColor: fill } : { borderColor: palette.controlOutline },
      ]}
    >
      {isChecked && <Icon name="check-bold" size={14} color="onPrimary" />}
    </View>
  );
}

interface CheckboxProps extends CheckMarkProps {
  /** Read by screen readers. */
  label: string;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, color, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.touchTarget}
    >
      <CheckMark isChecked={isChecked} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
