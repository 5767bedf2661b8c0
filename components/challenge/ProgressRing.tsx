import { Image } from 'expo-image';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import pawVSign from '@/assets/images/paw-v-sign.png';
import { OUTLINE_WIDTH } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { HOLD_DURATION_MS } from '@/recognition/challenge/hold';

interface ProgressRingProps {
  size: number;
  /** The ring fills from empty each time this changes to a number. */
  holdStartedAtMs: number | null;
  /** Shows a spinner in place of the paw. */
  isLoading: boolean;
}

/** In the units of a 100 × 100 view box. */
const RING = { cx: 50, cy: 50, r: 41, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
/** The fill tells the remaining time, so it also runs with Reduce Motion on. */
const FILL_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ size, holdStartedAtMs, isLoading }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const progress = useSharedValue(0);
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    // An empty dash would still draw its round caps.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  useEffect(() => {
    if (holdStartedAtMs === null) return;
    progress.set(withTiming(1, FILL_TIMING));
    return () => progress.set(0);
  }, [holdStartedAtMs, progress]);

  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <G transform="rotate(-90 50 50)">
          <Circle {...RING} stroke={colors.surfaceVariant} />
          <AnimatedCircle
            {...RING}
            stroke={colors.progress}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={fillProps}
          />
        </G>
      </Svg>
      {isLoading ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Image source={pawVSign} contentFit="contain" style={styles.paw} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: OUTLINE_WIDTH,
  },
  paw: { width: '56%', height: '56%' },
});
