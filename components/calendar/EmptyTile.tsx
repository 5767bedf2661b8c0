import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Colors } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH } from '@/constants/layout';
import { getDayOfMonth } from '@/domain/photos/calendar';
import type { CalendarDay } from '@/domain/photos/calendarDay';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { MissedMark } from './MissedMark';

interface EmptyTileProps {
  day: CalendarDay;
}

export function EmptyTile({ day }: EmptyTileProps): ReactElement {
  const colors = useColors();
  const isMarked = day.isToday || day.hasMissedAlarm;

  return (
    <View style={[styles.tile, getTileStyle(day, colors)]}>
      <AppText variant={day.isToday ? 'detailBold' : 'detail'} color={isMarked ? 'text' : 'textSecondary'}>
        {getDayOfMonth(day.date)}
      </AppText>
      {day.hasMissedAlarm && <MissedMark style={styles.missedMark} />}
    </View>
  );
}

function getTileStyle({ isToday, isFuture, hasMissedAlarm }: CalendarDay, colors: Colors): ViewStyle {
  if (isToday) return { backgroundColor: colors.warningSurface, borderWidth: 3, borderColor: colors.primary };
  if (hasMissedAlarm) return { backgroundColor: colors.errorSurface };
  if (isFuture)
    return { borderWidth: OUTLINE_WIDTH, borderColor: colors.outlineVariant, borderStyle: 'dashed' };
  return { backgroundColor: colors.surfaceVariant };
}

const styles = StyleSheet.create({
  tile: { ...CORNERS.tile, flex: 1, alignItems: 'center', justifyContent: 'center' },
  missedMark: { position: 'absolute', top: -3, right: -2 },
});
