import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme/metrics';

type Props = {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(pageCount: number): void;
  children: ReactNode;
};

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

export function SwipePager({ onSwipe, children }: Props) {
  const offsetX = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'page-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
        // The next page enters from the opposite side.
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
