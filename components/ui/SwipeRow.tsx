import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { usePalette } from '@/hooks/ui/usePalette';
import { SPACING } from '@/lib/theme/metrics';
import type { Tone } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onTrigger(): void;
}

interface SwipeRowProps {
  /** Runs on one swipe to the left. The caller also offers it without the gesture. */
  action: SwipeAction | null;
  children: ReactNode;
}

export function SwipeRow({ action, children }: SwipeRowProps): ReactElement {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  if (!action) return <>{children}</>;

  const renderAction = (): ReactElement => (
    <View aria-hidden style={[styles.action, { backgroundColor: palette.tones[action.tone].container }]}>
      <Icon name={action.icon} color={action.tone} />
      <Text variant="label" color={action.tone} align="center" maxFontSizeMultiplier={1.3}>
        {action.label}
      </Text>
    </View>
  );
  const triggerAction = (): void => {
    swipeableRef.current?.close();
    action.onTrigger();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderAction}
      rightThreshold={72}
      overshootRight={false}
      onSwipeableWillOpen={triggerAction}
      childrenContainerStyle={{ backgroundColor: palette.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 104, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
