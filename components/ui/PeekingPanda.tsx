import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import peekingPanda from '@/assets/images/panda-peek.png';
import { SPACING } from '@/constants/layout';

/** The height above the edge that the panda holds, in points. The rest, its paws, overlaps that edge. */
export const PANDA_OVERHANG = 51;

/** A decorative panda in its parent's top right corner. */
export function PeekingPanda(): ReactElement {
  return <Image accessibilityLabel="" source={peekingPanda} style={styles.panda} />;
}

const styles = StyleSheet.create({
  panda: { position: 'absolute', top: 0, right: SPACING.xl, width: 86, height: 56 },
});
