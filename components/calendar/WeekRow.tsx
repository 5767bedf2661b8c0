import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { ALL_WEEKDAYS } from '@/domain/weekdays';
import { useFreeSpace } from '@/hooks/layout/useFreeSpace';

interface WeekRowProps {
  /** One child for each weekday. */
  children: ReactNode;
}

/** The space, in points, between a day's tile and each side of its column. */
export const CELL_PADDING = 2;

/** Seven equal columns. On a narrow phone they extend into the page margins to remain full touch targets. */
export function WeekRow({ children }: WeekRowProps): ReactElement {
  const width = Math.max(useFreeSpace().width + 2 * CELL_PADDING, ALL_WEEKDAYS.length * MIN_TOUCH_SIZE);

  return (
    <View style={[styles.row, { width }]}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center' },
  column: { flex: 1 },
});
