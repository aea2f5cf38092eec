import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { navigateBack } from '@/hooks/ui/navigateBack';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, PAGE_PADDING, SPACING } from '@/lib/theme/metrics';

import { IconButton, type IconButtonProps } from '../IconButton';
import { Text } from '../Text';

const FADE_DISTANCE = 24;

export type HeaderAction = Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>;

export interface HeaderProps {
  title: string;
  /** A tab has no back button; its title fades on scroll and its actions float over the content. */
  isTab?: boolean;
  leftAction?: HeaderAction;
  rightAction?: HeaderAction;
}

export function ScreenHeader({
  title,
  isTab = false,
  leftAction,
  rightAction,
  scrollOffset,
}: HeaderProps & { scrollOffset: SharedValue<number> }): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const backAction: HeaderAction = { icon: 'arrow-left', label: t('common.back'), onPress: navigateBack };
  const startAction = isTab ? leftAction : backAction;

  const titleStyle = useAnimatedStyle(() => ({
    opacity: isTab ? 1 - Math.min(scrollOffset.get() / FADE_DISTANCE, 1) : 1,
  }));
  const dividerStyle = useAnimatedStyle(() => ({ opacity: Math.min(scrollOffset.get() / FADE_DISTANCE, 1) }));

  return (
    <View style={[styles.header, isTab ? styles.floating : { backgroundColor: palette.background }]}>
      <View style={styles.slot}>{startAction && <IconButton isOutlined {...startAction} />}</View>
      <Animated.View style={[styles.title, titleStyle]}>
        <Text role="heading" variant="heading" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Animated.View>
      <View style={styles.slot}>{rightAction && <IconButton isOutlined {...rightAction} />}</View>
      {!isTab && (
        <Animated.View style={[styles.divider, { backgroundColor: palette.outline }, dividerStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    zIndex: 1,
    paddingHorizontal: PAGE_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  floating: { marginBottom: -HEADER_HEIGHT },
  slot: { width: MIN_TOUCH_SIZE },
  title: { flex: 1, pointerEvents: 'none' },
  divider: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
});
