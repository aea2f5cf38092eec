import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import { getContentColor, type ContentColor, type Tone } from '@/lib/theme/palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={getContentColor(usePalette(), color)}
      aria-hidden
    />
  );
}

interface RoundIconProps {
  name: IconName;
  tone: Tone;
  size?: number;
}

export function RoundIcon({ name, tone, size = 40 }: RoundIconProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].container;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
