import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useFittedWidth } from '@/hooks/layout/useFittedWidth';
import { useColors } from '@/hooks/useColors';

import { getRaisedStyle } from '../ui/outlineStyles';
import { Collage, COLLAGE_SIZE } from './Collage';

interface CollagePreviewProps {
  month: string;
  photos: WakePhoto[];
}

/** The header, the footer and the margins, in points. */
const RESERVED_HEIGHT = 172;

/** The collage as a print taped to the page. */
export function CollagePreview({ month, photos }: CollagePreviewProps): ReactElement {
  const colors = useColors();
  const width = useFittedWidth(COLLAGE_SIZE, RESERVED_HEIGHT) - 2 * OUTLINE_WIDTH;

  return (
    <View style={styles.preview}>
      <View style={[styles.print, getRaisedStyle(colors)]}>
        <View style={styles.clip}>
          <Collage month={month} photos={photos} width={width} />
        </View>
      </View>
      <View style={[styles.tape, { backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', marginVertical: 'auto', paddingTop: SPACING.md },
  print: CORNERS.tile,
  clip: { ...CORNERS.tileContent, overflow: 'hidden' },
  tape: {
    position: 'absolute',
    top: 0,
    width: 88,
    height: 24,
    opacity: 0.9,
    transform: [{ rotate: '3deg' }],
  },
});
