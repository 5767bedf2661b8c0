import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, PAPER } from '@/constants/colors';
import { TILE_ASPECT_RATIO } from '@/domain/photos/collage';
import { formatLocalDate } from '@/domain/photos/photoText';
import { getTilt } from '@/domain/photos/tilt';
import type { WakePhoto } from '@/domain/photos/wakePhoto';

import { ArtworkText } from '../photos/ArtworkText';
import { getPathForWidth, PhotoImage } from '../photos/PhotoImage';

interface CollageTileProps {
  photo: WakePhoto;
  /** In collage units, including the gap around the print. */
  width: number;
  /** Points per collage unit. */
  scale: number;
}

/** A tile of at least this width has room for the weekday. */
const WIDE_TILE_WIDTH = 80;
const MAX_FONT_SIZE = 20;

export function CollageTile({ photo, width, scale }: CollageTileProps): ReactElement {
  const tileWidth = width * scale;
  const inset = tileWidth * 0.05;
  const fontSize = Math.min(width * 0.17, MAX_FONT_SIZE) * scale;
  const printStyle = {
    padding: inset,
    paddingBottom: inset / 3,
    gap: inset / 3,
    borderWidth: (width >= WIDE_TILE_WIDTH ? 1.6 : 1) * scale,
    borderRadius: 3 * scale,
    transform: [{ rotate: getTilt(photo.date) }],
  };

  return (
    <View style={{ width: tileWidth, height: tileWidth / TILE_ASPECT_RATIO, padding: inset }}>
      <View style={[styles.print, printStyle]}>
        <View style={styles.photo}>
          <PhotoImage
            path={getPathForWidth(photo, tileWidth - 4 * inset)}
            placeholderIconSize={tileWidth / 3}
          />
        </View>
        <ArtworkText fontSize={fontSize}>
          {formatLocalDate(photo.date, width >= WIDE_TILE_WIDTH ? 'EEE d' : 'd')}
        </ArtworkText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { flex: 1, alignItems: 'center', borderColor: INK, backgroundColor: PAPER },
  photo: { flex: 1, alignSelf: 'stretch' },
});
