import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraPreview, CameraPreviewProps } from '@/services/Camera';

import type { FakeCamera } from '../FakeCamera';
import { drawScene } from './drawScene';
import { ScenePicker } from './ScenePicker';

export function createFakeCameraPreview(camera: FakeCamera): CameraPreview {
  return function FakeCameraPreview({ onReady, onError, children }: CameraPreviewProps): ReactElement {
    const sceneId = useSyncExternalStore(camera.subscribe, () => camera.sceneId);
    const openCamera = useEffectEvent(() => camera.openCamera(onReady, onError));

    useEffect(() => {
      openCamera();
      return () => camera.closeCamera();
    }, []);

    return (
      <View style={styles.fill}>
        <Image accessibilityLabel="" source={drawScene(sceneId)} style={styles.fill} />
        {children}
        <ScenePicker selectedId={sceneId} onSelect={(selectedId) => camera.showScene(selectedId)} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
