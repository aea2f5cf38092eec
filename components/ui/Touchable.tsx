import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` tints the background and suits rows; `fade` suits filled controls. */
  feedback?: 'highlight' | 'fade';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactElement {
  const palette = usePalette();
  const pressedStyle = feedback === 'fade' ? styles.faded : { backgroundColor: palette.pressed };
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}

const styles = StyleSheet.create({ faded: { opacity: 0.65 } });
