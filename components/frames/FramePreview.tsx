import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import type { Frame } from '@/constants/frames';
import type { WakePhoto } from '@/domain/photos/wakePhoto';

import { getPathForWidth, PhotoImage } from '../photos/PhotoImage';
import { Scene } from '../ui/Scene';
import { PhotoFrame } from './PhotoFrame';

interface FramePreviewProps {
  frame: Frame;
  /** Without one, a panda illustration fills the frame. */
  photo: WakePhoto | undefined;
  width: number;
  caption?: string;
}

export function FramePreview({ frame, photo, width, caption }: FramePreviewProps): ReactElement {
  return (
    <PhotoFrame frame={frame} width={width} caption={caption}>
      {photo ? (
        <PhotoImage path={getPathForWidth(photo, width)} placeholderIconSize={width / 4} />
      ) : (
        <View style={styles.sample}>
          <Scene name="camera" height={width * 0.6} />
        </View>
      )}
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  sample: { flex: 1, justifyContent: 'center', backgroundColor: TINTS.blue },
});
