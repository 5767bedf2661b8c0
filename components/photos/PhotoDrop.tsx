import { type ReactElement, useEffect } from 'react';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { FRAME_SIZE } from '@/constants/frames';
import { getTilt } from '@/domain/photos/tilt';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useFittedWidth } from '@/hooks/layout/useFittedWidth';
import { useAppStore } from '@/hooks/useAppStore';
import { selectPhotoFrameId } from '@/store/photos/selectors';

import { FramedPhoto } from '../frames/FramedPhoto';
import { PANDA_OVERHANG, PeekingPanda } from '../ui/PeekingPanda';

interface PhotoDropProps {
  photo: WakePhoto;
  /** The height of the other content on the screen, in points. */
  reservedHeight: number;
}

const DROP_SPRING = { duration: 550, dampingRatio: 0.6 };
const START_OFFSET_Y = -140;
const START_SCALE = 1.2;
/** The transparent margin above the plain print, as a fraction of its width. */
const PRINT_MARGIN_RATIO = 0.025;

/** Drops the framed photo into position. Reanimated skips the animation under Reduce Motion. */
export function PhotoDrop({ photo, reservedHeight }: PhotoDropProps): ReactElement {
  const isPlain = useAppStore((state) => selectPhotoFrameId(state, photo) === null);
  const width = useFittedWidth(FRAME_SIZE, reservedHeight + (isPlain ? PANDA_OVERHANG : 0));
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
    <Animated.View
      style={[isPlain && { paddingTop: PANDA_OVERHANG - width * PRINT_MARGIN_RATIO }, dropStyle]}
    >
      <FramedPhoto photo={photo} width={width} />
      {isPlain && <PeekingPanda />}
    </Animated.View>
  );
}
