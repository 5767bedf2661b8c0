import { type ReactElement, useEffect } from 'react';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { getTilt } from '@/domain/photos/tilt';
import type { WakePhoto } from '@/domain/photos/wakePhoto';

import { FramedPhoto } from '../frames/FramedPhoto';

interface PhotoDropProps {
  photo: WakePhoto;
  width: number;
}

const DROP_SPRING = { duration: 550, dampingRatio: 0.6 };
const START_OFFSET_Y = -140;
const START_SCALE = 1.2;

/** Drops the framed photo into position. Reanimated skips the animation under Reduce Motion. */
export function PhotoDrop({ photo, width }: PhotoDropProps): ReactElement {
  const progress = useSharedValue(0);
  const tilt = getTilt(photo.date);
  const dropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [START_OFFSET_Y, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [START_SCALE, 1]) },
      { rotate: tilt },
    ],
  }));

  useEffect(() => progress.set(withSpring(1, DROP_SPRING)), [progress]);

  return (
    <Animated.View style={dropStyle}>
      <FramedPhoto photo={photo} width={width} />
    </Animated.View>
  );
}
