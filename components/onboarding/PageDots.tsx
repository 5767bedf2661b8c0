import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

const DOT_SIZE = 10;
const CURRENT_DOT_WIDTH = 28;

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`Page ${pageIndex + 1} of ${pageCount}`} style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

function Dot({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const colors = useColors();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE),
  }));
  const backgroundColor = isCurrent ? colors.text : colors.outlineVariant;

  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  dot: { height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
