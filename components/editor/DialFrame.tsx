import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, LIGHT_COLORS, PAPER } from '@/constants/colors';
import { OUTLINE_WIDTH } from '@/constants/layout';

import { getRaisedStyle } from '../ui/outlineStyles';

interface DialFrameProps {
  children: ReactNode;
}

const EAR_SIZE = 72;

/** Draws a panda's head around a round dial. */
export function DialFrame({ children }: DialFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={[styles.ear, styles.leftEar]} />
      <View style={[styles.ear, styles.rightEar]} />
      <View style={styles.rim}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  ear: {
    position: 'absolute',
    top: -4,
    width: EAR_SIZE,
    height: EAR_SIZE,
    borderRadius: EAR_SIZE / 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: PAPER,
    backgroundColor: INK,
  },
  leftEar: { left: 0 },
  rightEar: { right: 0 },
  rim: { ...getRaisedStyle(LIGHT_COLORS), borderRadius: '50%', backgroundColor: PAPER },
});
