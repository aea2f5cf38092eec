import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncState } from '@/hooks/data/useSyncState';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { joinDetails } from '@/lib/i18n/labels';
import { MIN_TOUCH_SIZE, PAGE_PADDING, SPACING } from '@/lib/theme/metrics';

/** Shown while the app is offline or the last sync failed. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslator();
  const palette = usePalette();
  const isOnline = useSyncState((sync) => sync.isOnline);
  const hasFailed = useSyncState((sync) => sync.hasFailed);
  const pendingCount = useSyncState((sync) => sync.pendingCount);
  const syncNow = useSyncState((sync) => sync.syncNow);
  if (isOnline && !hasFailed) return null;

  const tone = isOnline ? 'deadline' : 'neutral';
  const message = joinDetails(
    t(isOnline ? 'sync.failed' : 'sync.offline'),
    pendingCount > 0 ? t('sync.pendingCount', { count: pendingCount }) : !isOnline && t('sync.offlineHint'),
  );
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette.tones[tone].container }, style]}
    >
      <Icon name={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'} size={16} color={tone} />
      <Text variant="label" color={tone} maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      {isOnline && (
        <Touchable onPress={() => syncNow()} style={styles.retry}>
          <Text variant="label" color={tone} maxFontSizeMultiplier={1.4} style={styles.retryLabel}>
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: PAGE_PADDING },
  message: { flex: 1, paddingVertical: SPACING.sm },
  retry: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  retryLabel: { textDecorationLine: 'underline' },
});
