import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/ui/usePalette';
import { useHideSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { PAGE_PADDING, SPACING } from '@/lib/theme/metrics';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  message?: string;
  onDismiss(): void;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A link or a notification can open another screen, which the previous screen's sheet would cover. */
function useDismissOnNavigation(onDismiss: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const hasNavigated = pathname !== initialPathname;
  const dismissSheet = useEffectEvent(onDismiss);
  useEffect(() => {
    if (hasNavigated) dismissSheet();
  }, [hasNavigated]);
}

/**
 * A bottom sheet, shown for as long as it is mounted. Its children render in a portal:
 * - Navigation hooks are unavailable to them; use `router`.
 * - They get new props one commit late, so a text input's state must live in a child. A late `value`
 *   makes React Native restore the previous text, which breaks Hangul composition.
 */
export function Sheet({ title, message, onDismiss, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslator();
  const { background } = usePalette();
  const insets = useSafeAreaInsets();
  const hideSnackbar = useHideSnackbar();
  useDismissOnNavigation(onDismiss);
  // An earlier snackbar would cover the sheet's content.
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  return (
    <Overlay label={title} placement="flex-end" onDismiss={onDismiss}>
      <Animated.View
        entering={FadeInDown.duration(200)}
        style={[
          styles.sheet,
          {
            backgroundColor: background,
            marginTop: insets.top + SPACING.xl,
            paddingBottom: insets.bottom + SPACING.lg,
          },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} color="mutedText" onPress={onDismiss} />
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {!!message && (
            <Text color="mutedText" style={styles.message}>
              {message}
            </Text>
          )}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_PADDING + SPACING.xs,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: PAGE_PADDING, gap: SPACING.md },
  message: { paddingHorizontal: SPACING.xs },
  footer: { paddingHorizontal: PAGE_PADDING, paddingTop: SPACING.lg, gap: SPACING.sm },
});
