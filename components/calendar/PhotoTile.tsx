import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, PAPER } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { getDayOfMonth } from '@/domain/photos/calendar';
import type { CalendarDay } from '@/domain/photos/calendarDay';
import { getTilt } from '@/domain/photos/tilt';
import { useColors } from '@/hooks/useColors';

import { ArtworkText } from '../photos/ArtworkText';
import { PhotoImage } from '../photos/PhotoImage';
import { AppText } from '../ui/AppText';
import { MissedMark } from './MissedMark';

interface PhotoTileProps {
  /** Must have at least one photo. */
  day: CalendarDay;
}

/** The thumbnail of the day's first photo, with a badge that counts the others. */
export function PhotoTile({ day }: PhotoTileProps): ReactElement {
  const colors = useColors();
  const [firstPhoto, ...otherPhotos] = day.photos;
  const todayStyle = day.isToday && { boxShadow: `0 0 0 3px ${colors.primary}` };

  return (
    <View
      style={[
        styles.tile,
        todayStyle,
        { borderColor: colors.outline, transform: [{ rotate: getTilt(day.date) }] },
      ]}
    >
      <View style={styles.clip}>
        <PhotoImage path={firstPhoto.thumbnailPath} placeholderIconSize={18} />

        <View style={[styles.dayNumber, { backgroundColor: day.isToday ? colors.primary : PAPER }]}>
          <ArtworkText font="bold" fontSize={11}>
            {getDayOfMonth(day.date)}
          </ArtworkText>
        </View>
        {otherPhotos.length > 0 && (
          <View style={styles.countBadge}>
            <AppText variant="caption" style={styles.count}>
              +{otherPhotos.length}
            </AppText>
          </View>
        )}
      </View>
      {day.hasMissedAlarm && <MissedMark style={styles.missedMark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...CORNERS.tile, flex: 1, borderWidth: OUTLINE_WIDTH },
  clip: { ...CORNERS.tileContent, flex: 1, overflow: 'hidden' },
  dayNumber: { alignSelf: 'flex-start', paddingHorizontal: 3, borderBottomRightRadius: 8 },
  countBadge: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: 8,
    backgroundColor: INK,
  },
  count: { color: PAPER },
  missedMark: { position: 'absolute', top: -5, right: -4 },
});
