import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';
import type { ContentColor } from '@/lib/theme/palette';

import { Card } from './Card';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  valueColor?: ContentColor;
}

export function StatCard({ label, value, valueColor }: StatCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <Text variant="heading" color={valueColor} isTabular>
        {value}
      </Text>
    </Card>
  );
}

/** Cards side by side; they stack when their text does not fit. */
export function StatCardRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '45%', gap: 2, paddingVertical: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
