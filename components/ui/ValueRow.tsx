import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';
import type { ContentColor, Tone } from '@/lib/theme/palette';

import { Dot } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ValueRowProps {
  label: string;
  /** Marks the label with a coloured dot. */
  labelTone?: Tone;
  value?: string;
  valueColor?: ContentColor;
  /** Display-only content after the value, such as a badge. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

/** A muted label on the left and its value on the right. */
export function ValueRow({
  label,
  labelTone,
  value,
  valueColor,
  trailing,
  hasChevron,
  onPress,
}: ValueRowProps): ReactElement {
  const content = (
    <>
      {labelTone && <Dot tone={labelTone} />}
      <Text color="mutedText" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={valueColor === 'mutedText' ? 'body' : 'strong'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="mutedText" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
