import { getMonth } from 'date-fns/getMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATARS } from '@/constants/avatars';
import { PAPER } from '@/constants/colors';
import { formatTime } from '@/domain/clockTime';
import { arrangeTiles, createMonthReport } from '@/domain/photos/collage';
import { formatLocalDate, pluralizeNoun } from '@/domain/photos/photoText';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useAppStore } from '@/hooks/useAppStore';

import { ArtworkText } from '../photos/ArtworkText';
import { TrackedImage } from '../photos/TrackedImage';
import { CollageTile } from './CollageTile';

interface CollageProps {
  month: string;
  /** Must not be empty. */
  photos: WakePhoto[];
  width: number;
}

/** Every measure of a collage is in these units, so the preview and the saved image have one layout. */
export const COLLAGE_SIZE = { width: 360, height: 580 };
const GRID_SIZE = { width: 332, height: 380 };
const AVATAR_SIZE = 70;

/** The month's photos and report. The panda and the tint change with the month. */
export function Collage({ month, photos, width }: CollageProps): ReactElement {
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const scale = width / COLLAGE_SIZE.width;
  const avatar = AVATARS[getMonth(parseISO(month)) % AVATARS.length];
  const { rows, tileWidth } = arrangeTiles(photos, GRID_SIZE.width, GRID_SIZE.height);
  const { wakeUpCount, bestStreak, usualTime } = createMonthReport(photos);
  const statistics = [
    { value: wakeUpCount, label: pluralizeNoun('wake-up', wakeUpCount) },
    { value: bestStreak, label: 'best streak' },
    { value: formatTime(usualTime, uses24HourClock), label: 'usual time' },
  ];
  const summary = statistics.map(({ value, label }) => `${value} ${label}`).join(', ');
  const pageStyle = {
    width,
    height: COLLAGE_SIZE.height * scale,
    paddingVertical: 14 * scale,
    backgroundColor: avatar.tint,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLocalDate(month, 'MMMM yyyy')} collage: ${summary}`}
      style={[styles.page, pageStyle]}
    >
      <View style={[styles.header, { paddingHorizontal: 18 * scale }]}>
        <View style={styles.title}>
          <ArtworkText fontSize={32 * scale}>{formatLocalDate(month, 'MMMM')}</ArtworkText>
          <ArtworkText font="bold" fontSize={14 * scale}>
            {formatLocalDate(month, 'yyyy')} · my month in V-signs
          </ArtworkText>
        </View>
        <View style={[styles.avatar, { width: AVATAR_SIZE * scale, height: AVATAR_SIZE * scale }]}>
          <TrackedImage source={avatar.image} />
        </View>
      </View>
      <View style={[styles.grid, { paddingVertical: 12 * scale }]}>
        {rows.map((row) => (
          <View key={row[0].id} style={styles.row}>
            {row.map((photo) => (
              <CollageTile key={photo.id} photo={photo} width={tileWidth} scale={scale} />
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.row, { width: GRID_SIZE.width * scale, marginBottom: 10 * scale }]}>
        {statistics.map(({ value, label }) => (
          <View key={label} style={styles.statistic}>
            <ArtworkText fontSize={20 * scale}>{value}</ArtworkText>
            <ArtworkText font="regular" fontSize={14 * scale}>
              {label}
            </ArtworkText>
          </View>
        ))}
      </View>
      <ArtworkText fontSize={14 * scale}>Pandawn</ArtworkText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center' },
  header: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  avatar: { borderRadius: '50%', backgroundColor: PAPER },
  grid: { flex: 1, justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', justifyContent: 'center' },
  statistic: { flex: 1, alignItems: 'center' },
});
