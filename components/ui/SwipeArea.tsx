import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface SwipeAreaProps {
  testID: string;
  /** Null when there is no page in that direction. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
  children: ReactNode;
}

// Distances are in points.
const ACTIVATION_DISTANCE = 15;
const SWIPE_DISTANCE = 40;
/** The fraction of the finger's movement that the content follows. */
const FOLLOW_RATIO = 0.3;

/** Changes page on a horizontal swipe and leaves vertical drags to the surrounding scroll view. */
export function SwipeArea({ testID, onPrevious, onNext, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * FOLLOW_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      const changePage = translationX > 0 ? onPrevious : onNext;
      if (isCompleted && changePage && Math.abs(translationX) >= SWIPE_DISTANCE) {
        changePage();
        // The new page enters from the opposite side.
        offsetX.set(-translationX * FOLLOW_RATIO);
      }
      offsetX.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={offsetStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
