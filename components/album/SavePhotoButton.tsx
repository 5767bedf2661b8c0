import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFrame } from '@/constants/frames';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useAppStore } from '@/hooks/useAppStore';
import { selectPhotoFrameId } from '@/store/photos/selectors';

import { FramedPhoto } from '../frames/FramedPhoto';
import type { ButtonVariant } from '../ui/Button';
import { SaveToAlbumButton } from './SaveToAlbumButton';

interface SavePhotoButtonProps {
  photo: WakePhoto;
  variant?: ButtonVariant;
}

/** The margin around a saved frame, as a fraction of the image width. */
const MARGIN_RATIO = 0.04;

/** Saves the photo in its frame, or the original file if it has none. */
export function SavePhotoButton({ photo, variant }: SavePhotoButtonProps): ReactElement {
  const frame = getFrame(useAppStore((state) => selectPhotoFrameId(state, photo)));

  function renderContent(width: number): ReactElement {
    const padding = width * MARGIN_RATIO;
    return (
      <View style={{ padding, backgroundColor: frame.tint }}>
        <FramedPhoto photo={photo} width={width - 2 * padding} />
      </View>
    );
  }

  return (
    <SaveToAlbumButton
      key={photo.id}
      source={frame.id === null ? { kind: 'original', photo } : { kind: 'framedPhoto', renderContent }}
      variant={variant}
    />
  );
}
