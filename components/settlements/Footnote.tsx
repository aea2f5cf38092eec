import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

/** An explanation under a card, aligned with the section headings. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="mutedText" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.xs } });
