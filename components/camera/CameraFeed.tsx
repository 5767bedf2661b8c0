import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER, TINTS } from '@/constants/colors';
import type { CameraSession } from '@/hooks/camera/useCamera';
import { type FrameConsumer, useCaptureLoop } from '@/hooks/camera/useCaptureLoop';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import { useServices } from '@/hooks/useServices';

import { Scene } from '../ui/Scene';

interface CameraFeedProps {
  camera: CameraSession;
  consumer: FrameConsumer;
  /** Drawn over the picture. */
  children: ReactNode;
}

const MIN_HEIGHT = { regular: 260, smallPhone: 160 };

/** The live picture, filling the free space. After a fault an illustration covers the retries. */
export function CameraFeed({ camera, consumer, children }: CameraFeedProps): ReactElement {
  const overlay = camera.fault ? null : children;
  const minHeight = useIsSmallPhone() ? MIN_HEIGHT.smallPhone : MIN_HEIGHT.regular;

  return (
    <View style={[styles.feed, { minHeight }]}>
      {camera.isOpen ? (
        <OpenCamera camera={camera} consumer={consumer}>
          {overlay}
        </OpenCamera>
      ) : (
        overlay
      )}
      {camera.fault && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Scene name="error" height={minHeight} />
        </View>
      )}
    </View>
  );
}

function OpenCamera({ camera, consumer, children }: CameraFeedProps): ReactElement {
  const { CameraPreview } = useServices();
  const previewCallbacks = useCaptureLoop(camera, consumer);

  return <CameraPreview {...previewCallbacks}>{children}</CameraPreview>;
}

const styles = StyleSheet.create({
  feed: { flexGrow: 1, backgroundColor: TINTS.stone },
  cover: { justifyContent: 'center', backgroundColor: PAPER },
});
