import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { INK, PAPER } from '@/constants/colors';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Checkable } from './Checkable';

interface SwitchProps {
  /** Read by screen readers; not shown. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const TRACK_WIDTH = 54;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 24;
const SLIDE_DURATION_MS = 140;

export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const thumbOffset = value ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: SLIDE_DURATION_MS }) }],
  }));
  const trackColors = value
    ? { backgroundColor: colors.successFill, borderColor: INK }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };

  return (
    <Checkable
      role="switch"
      label={label}
      isChecked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, trackColors]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Checkable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2 - OUTLINE_WIDTH,
    borderRadius: TRACK_HEIGHT / 2,
    borderWidth: OUTLINE_WIDTH,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: INK,
    backgroundColor: PAPER,
  },
});
