import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFrame } from '@/constants/frames';
import { formatCaption } from '@/domain/photos/photoText';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useAppStore } from '@/hooks/useAppStore';
import { selectPhotoFrameId } from '@/store/photos/selectors';

import { PhotoImage } from '../photos/PhotoImage';
import { PhotoFrame } from './PhotoFrame';

interface FramedPhotoProps {
  photo: WakePhoto;
  width: number;
  onMissing?: () => void;
}

/** The full-size photo with its date and time, in the frame that applies to it. */
export function FramedPhoto({ photo, width, onMissing }: FramedPhotoProps): ReactElement {
  const frame = getFrame(useAppStore((state) => selectPhotoFrameId(state, photo)));
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const caption = formatCaption(photo, uses24HourClock);

  return (
    <View accessible role="img" aria-label={`Wake-up photo, ${caption}, ${frame.name} frame`}>
      <PhotoFrame frame={frame} width={width} caption={caption}>
        <PhotoImage path={photo.filePath} placeholderIconSize={width / 4} onMissing={onMissing} />
      </PhotoFrame>
    </View>
  );
}
