import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { SPACING } from '@/lib/theme/metrics';

import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldMessageProps {
  error?: string;
  warning?: string;
  hint?: string;
}

/** The line under a field: its error, else its warning, else its hint. */
export function FieldMessage({ error, warning, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  const message = error || warning || hint;
  if (!message) return null;
  const color = error ? 'danger' : warning ? 'deadline' : 'mutedText';
  return (
    <View role={error ? 'alert' : undefined} aria-live="polite" style={styles.row}>
      {color !== 'mutedText' && (
        <Icon name={error ? 'alert-circle-outline' : 'alert-outline'} size={16} color={color} />
      )}
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  message: { flex: 1 },
});
