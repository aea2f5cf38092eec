import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { usePalette } from '@/hooks/ui/usePalette';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import type { Tone } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NOTICE_STYLES = {
  info: { tone: 'neutral', icon: 'information-outline' },
  success: { tone: 'payment', icon: 'check-circle-outline' },
  warning: { tone: 'deadline', icon: 'alert-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

interface NoticeProps {
  severity: keyof typeof NOTICE_STYLES;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ severity, message, icon, action }: NoticeProps): ReactElement {
  const { tone, icon: defaultIcon } = NOTICE_STYLES[severity];
  useAnnouncement(severity === 'error' ? message : undefined);
  return (
    <View
      role={severity === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: usePalette().tones[tone].container }]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: 16,
  },
  message: { flex: 1, paddingVertical: 13 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
