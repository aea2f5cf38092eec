import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
/** A flick counts by the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const FADE_DISTANCE = 240;

interface MonthSwipeAreaProps {
  /** `monthOffset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(monthOffset: number): void;
  children: ReactNode;
}

/** Follows a horizontal drag, and slides in from the other side once the month has changed. */
export function MonthSwipeArea({ onSwipe, children }: MonthSwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * FLICK_SECONDS;
      if (!isCompleted || Math.abs(distance) < SWIPE_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      const monthOffset = distance < 0 ? 1 : -1;
      scheduleOnRN(onSwipe, monthOffset);
      offset.set(withSequence(withTiming(monthOffset * FADE_DISTANCE, { duration: 0 }), withTiming(0)));
    });
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offset.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
