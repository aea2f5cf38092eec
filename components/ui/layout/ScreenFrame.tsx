import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/ui/usePalette';
import { HEADER_HEIGHT, PAGE_PADDING, SPACING } from '@/lib/theme/metrics';

import { FAB_SIZE } from '../Fab';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';

export interface ScreenProps extends HeaderProps {
  /** The primary action, pinned at the bottom and above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'refreshControl' | 'keyboardShouldPersistTaps'
> & { contentContainerStyle: ViewStyle };

interface ScreenFrameProps extends ScreenProps {
  renderBody(scrollProps: ScrollProps): ReactElement;
}

/** The header, safe areas, footer and FAB that `ScrollScreen` and `ListScreen` share. */
export function ScreenFrame({
  footer,
  fab,
  onRefresh,
  renderBody,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const topOffset = headerProps.isTab ? HEADER_HEIGHT : 0;
  const bottomInset = headerProps.isTab || footer ? 0 : insets.bottom;

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View style={[styles.frame, { backgroundColor: palette.background, paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} scrollOffset={scrollOffset} />
      {renderBody({
        onScroll: (event) => scrollOffset.set(Math.max(event.nativeEvent.contentOffset.y, 0)),
        scrollEventThrottle: 16,
        keyboardShouldPersistTaps: 'handled',
        refreshControl: onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshContent}
            progressViewOffset={topOffset}
            tintColor={palette.mutedText}
          />
        ),
        contentContainerStyle: {
          paddingHorizontal: PAGE_PADDING,
          paddingTop: topOffset + SPACING.xs,
          paddingBottom: bottomInset + SPACING.xl + (fab ? FAB_SIZE + SPACING.sm : 0),
        },
      })}
      {fab && <View style={[styles.fab, { bottom: bottomInset + SPACING.lg }]}>{fab}</View>}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[
              styles.footer,
              {
                backgroundColor: palette.background,
                borderColor: palette.outline,
                paddingBottom: insets.bottom + SPACING.md,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fab: { position: 'absolute', right: PAGE_PADDING, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1, paddingHorizontal: PAGE_PADDING, paddingTop: SPACING.md, gap: SPACING.sm },
});
