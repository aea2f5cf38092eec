import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { SnackbarVisibilityContext } from '@/hooks/ui/useSnackbar';
import { RADIUS } from '@/lib/theme/metrics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;
/** Enough to clear the snackbar on a screen with or without the tab bar. */
const SNACKBAR_CLEARANCE = 132;

/** Pass it to a screen's `fab` prop, which positions it. */
export function Fab({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const marginBottom = use(SnackbarVisibilityContext) ? SNACKBAR_CLEARANCE : 0;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.fab, { backgroundColor: usePalette().primary, marginBottom }]}
    >
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 6px 16px rgba(17, 19, 25, 0.24)',
  },
});
