import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Frame, FRAME_SIZE } from '@/constants/frames';

import { ArtworkText } from '../photos/ArtworkText';
import { TrackedImage } from '../photos/TrackedImage';

interface PhotoFrameProps {
  frame: Frame;
  width: number;
  caption?: string;
  /** Fills the frame's window. */
  children: ReactNode;
}

/** In the units of `FRAME_SIZE`. The longest date and time fits every frame at this size. */
const CAPTION_FONT_SIZE = 16;

export function PhotoFrame({ frame, width, caption, children }: PhotoFrameProps): ReactElement {
  const scale = width / FRAME_SIZE.width;
  const photoBounds = {
    left: frame.photoBounds.left * scale,
    top: frame.photoBounds.top * scale,
    width: frame.photoBounds.width * scale,
    height: frame.photoBounds.height * scale,
  };

  return (
    <View style={[styles.frame, { width, height: FRAME_SIZE.height * scale }]}>
      <View style={[styles.photo, photoBounds]}>{children}</View>
      <TrackedImage source={frame.image} />
      {caption !== undefined && (
        <View style={[styles.caption, { top: frame.captionTop * scale }]}>
          <ArtworkText fontSize={CAPTION_FONT_SIZE * scale}>{caption}</ArtworkText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  photo: { position: 'absolute' },
  caption: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
