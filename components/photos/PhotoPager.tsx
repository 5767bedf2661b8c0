import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAME_SIZE } from '@/constants/frames';
import { SPACING } from '@/constants/layout';
import { formatTime } from '@/domain/clockTime';
import { getTilt } from '@/domain/photos/tilt';
import { getCaptureTime, type WakePhoto } from '@/domain/photos/wakePhoto';
import { useFittedWidth } from '@/hooks/layout/useFittedWidth';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';

import { FramedPhoto } from '../frames/FramedPhoto';
import { AppText } from '../ui/AppText';
import { PageStepper } from '../ui/PageStepper';
import { SwipeArea } from '../ui/SwipeArea';

interface PhotoPagerProps {
  photos: WakePhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  /** The file of the photo at `index` failed to load. */
  onMissing: () => void;
}

/** The header, the details and the footer, in points. */
const RESERVED_HEIGHT = 256;

/** Shows one photo at a time, so only one full-size file is decoded. */
export function PhotoPager({ photos, index, onIndexChange, onMissing }: PhotoPagerProps): ReactElement {
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const frameWidth = useFittedWidth(FRAME_SIZE, RESERVED_HEIGHT);
  const photo = photos[index];
  const position = photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : null;
  const paging = {
    onPrevious: index > 0 ? () => onIndexChange(index - 1) : null,
    onNext: index < photos.length - 1 ? () => onIndexChange(index + 1) : null,
  };
  useAnnouncement(position);

  const details = (
    <View accessible>
      <AppText variant="title" align="center">
        {formatTime(getCaptureTime(photo), uses24HourClock)}
      </AppText>
      {photo.label !== '' && (
        <AppText variant="bodyBold" align="center">
          {photo.label}
        </AppText>
      )}
      {position !== null && (
        <AppText variant="detail" color="textSecondary" align="center">
          {position}
        </AppText>
      )}
    </View>
  );

  return (
    <View style={styles.pager}>
      <SwipeArea testID="photo-swipe" {...paging}>
        <View style={[styles.photo, { transform: [{ rotate: getTilt(photo.date) }] }]}>
          <FramedPhoto key={photo.id} photo={photo} width={frameWidth} onMissing={onMissing} />
        </View>
      </SwipeArea>
      {position === null ? (
        details
      ) : (
        <PageStepper pageNoun="photo" {...paging}>
          {details}
        </PageStepper>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  photo: { alignSelf: 'center' },
});
