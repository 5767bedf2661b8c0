import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CONFETTI_COLORS } from '@/constants/confetti';

const PIECE_COUNT = 70;
/** Points above the bottom edge; the pieces start just out of view. */
const ORIGIN_Y = -20;

/** One burst over the whole screen. Touches pass through it. */
export function Confetti(): ReactElement | null {
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);

  if (isMotionReduced || hasEnded) return null;

  return (
    <View aria-hidden style={styles.overlay}>
      <ConfettiCannon
        fadeOut
        count={PIECE_COUNT}
        colors={CONFETTI_COLORS}
        origin={{ x: width / 2, y: ORIGIN_Y }}
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
