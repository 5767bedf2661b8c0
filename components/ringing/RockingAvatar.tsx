import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { PandaAvatar } from '../ui/PandaAvatar';

interface RockingAvatarProps {
  avatarId: number;
  size: number;
  tint?: string;
}

const MAX_ANGLE_DEGREES = 9;
const SWING_DURATION_MS = 420;

/** Reanimated keeps it still when Reduce Motion is on. */
export function RockingAvatar(avatarProps: RockingAvatarProps): ReactElement {
  const angleDegrees = useSharedValue(-MAX_ANGLE_DEGREES);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDegrees.get()}deg` }] }));

  useEffect(() => {
    angleDegrees.set(withRepeat(withTiming(MAX_ANGLE_DEGREES, { duration: SWING_DURATION_MS }), -1, true));
  }, [angleDegrees]);

  return (
    <Animated.View style={rotationStyle}>
      <PandaAvatar {...avatarProps} />
    </Animated.View>
  );
}
