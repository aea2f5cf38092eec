import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import {
  HideSnackbarContext,
  SnackbarContext,
  SnackbarVisibilityContext,
  type ShowSnackbar,
} from '@/hooks/ui/useSnackbar';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;
/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 76;

interface SnackbarState {
  id: number;
  message: string;
  action: Parameters<ShowSnackbar>[1];
}

/** Rises with the keyboard, which stays open when a save fails. */
function SnackbarLayer({ message, action, onDismiss }: SnackbarState & { onDismiss(): void }): ReactElement {
  useAnnouncement(message);
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Snackbar
        visible
        duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        onDismiss={onDismiss}
        action={action && { ...action, labelStyle: TYPOGRAPHY.strong, contentStyle: styles.action }}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text color="onPrimary">{message}</Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>(
    (message, action) => setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
    [],
  );
  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  return (
    <SnackbarContext value={showSnackbar}>
      <HideSnackbarContext value={hideSnackbar}>
        <SnackbarVisibilityContext value={snackbar !== null}>{children}</SnackbarVisibilityContext>
      </HideSnackbarContext>
      {snackbar && (
        <SnackbarLayer
          key={snackbar.id}
          {...snackbar}
          onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
        />
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: 16, marginHorizontal: SPACING.lg },
  action: { minHeight: MIN_TOUCH_SIZE },
});
