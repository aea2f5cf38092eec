import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import type { Tone } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().tones[tone].container }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="label" color={tone} numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function Dot({ tone, size = 6 }: { tone: Tone; size?: number }): ReactElement {
  const backgroundColor = usePalette().tones[tone].dot;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
