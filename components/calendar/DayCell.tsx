import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CalendarDay, describeCalendarDay } from '@/domain/photos/calendarDay';

import { Touchable } from '../ui/Touchable';
import { EmptyTile } from './EmptyTile';
import { PhotoTile } from './PhotoTile';
import { CELL_PADDING } from './WeekRow';

interface DayCellProps {
  day: CalendarDay;
  height: number;
}

/** A day with a photo opens Day Detail. */
export function DayCell({ day, height }: DayCellProps): ReactElement {
  const navigation = useNavigation();
  const cellProps = { 'aria-label': describeCalendarDay(day), style: [styles.cell, { height }] };

  if (day.photos.length === 0) {
    return (
      <View accessible role="group" {...cellProps}>
        <EmptyTile day={day} />
      </View>
    );
  }

  return (
    <Touchable onPress={() => navigation.navigate('DayDetail', { date: day.date })} {...cellProps}>
      <PhotoTile day={day} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 3 },
});
