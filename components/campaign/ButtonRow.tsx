import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

interface ButtonRowProps {
  secondary?: ReactNode;
  /** The primary button, which takes the remaining width. */
  children: ReactNode;
}

/** A footer one button high, which a snackbar does not cover. It wraps at large text sizes. */
export function ButtonRow({ secondary, children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary}
      <View style={styles.primary}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  primary: { flex: 1, minWidth: '50%' },
});
