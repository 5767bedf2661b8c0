import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { frameReader } from '@/modules/frame-reader/FrameReader';

import type { CameraPreviewProps } from '../../Camera';
import { DeviceFrameSource } from './DeviceFrameSource';
import { exportPicture } from './exportPicture';

/** The default is the sensor's full resolution. iOS accepts only the sizes of its session presets. */
const PICTURE_SIZE = Platform.OS === 'ios' ? '1280x720' : '1280x960';

export function DeviceCameraPreview({ onReady, onError, children }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  function handleCameraReady(): void {
    if (cameraRef.current) onReady(new DeviceFrameSource(cameraRef.current, frameReader, exportPicture));
  }

  return (
    <View style={styles.fill}>
      <CameraView
        ref={cameraRef}
        facing="front"
        mirror
        pictureSize={PICTURE_SIZE}
        // Android would flash the whole window for every frame.
        animateShutter={false}
        onCameraReady={handleCameraReady}
        onMountError={onError}
        style={styles.fill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
