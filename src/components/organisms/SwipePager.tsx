import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS } from '../../theme/metrics';
import { Deferred } from '../atoms/Deferred';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;
const TIMING = { duration: MOTION_DURATION_MS };

type PageProps = {
  index: number;
  isCurrent: boolean;
  /** The index of the page in view, which is fractional during a swipe. */
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
};

function Page({ index, isCurrent, position, width, children }: PageProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      testID={isCurrent ? undefined : 'adjacent-page'}
      style={[animatedStyle, !isCurrent && styles.adjacentPage]}
    >
      {children}
    </Animated.View>
  );
}

type Props = {
  /** The current page and its neighbours. A page that keeps its `key` is not rendered again when it becomes current. */
  pages: { key: string; index: number; content: ReactNode }[];
  currentIndex: number;
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(pageCount: number): void;
};

/** The scroll view around it clips the neighbouring pages, which render after the current one. */
export function SwipePager({ pages, currentIndex, onSwipe }: Props) {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const position = useSharedValue(currentIndex);
  const pageIndexes = pages.map(page => page.index);
  const gesture = usePanGesture({
    testID: 'page-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(currentIndex - translationX / width);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const pageCount = -Math.sign(translationX);
      const changesPage =
        !canceled &&
        Math.abs(translationX) >= MIN_SWIPE_DISTANCE &&
        pageIndexes.includes(currentIndex + pageCount);
      position.set(withTiming(changesPage ? currentIndex + pageCount : currentIndex, TIMING));
      if (changesPage) {
        scheduleOnRN(onSwipe, pageCount);
      }
    },
  });
  useEffect(() => position.set(withTiming(currentIndex, TIMING)), [position, currentIndex]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.pager}>
        {pages.map(({ key, index, content }) => (
          <Deferred key={key} isInView={index === currentIndex}>
            <Page index={index} isCurrent={index === currentIndex} position={position} width={width}>
              {content}
            </Page>
          </Deferred>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A taller neighbour passes over whatever follows the pager.
  pager: { zIndex: 1 },
  adjacentPage: { position: 'absolute', top: 0, width: '100%' },
});
