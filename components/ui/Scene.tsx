import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import alarm from '@/assets/images/scene-alarm.png';
import camera from '@/assets/images/scene-camera.png';
import error from '@/assets/images/scene-error.png';
import notification from '@/assets/images/scene-notification.png';
import photos from '@/assets/images/scene-photos.png';
import sleeping from '@/assets/images/scene-sleeping.png';
import twoHand from '@/assets/images/scene-two-hand.png';
import vSign from '@/assets/images/scene-v-sign.png';

const SCENES = { alarm, camera, error, notification, photos, sleeping, twoHand, vSign };
const SCENE_ASPECT_RATIO = 360 / 320;

export type SceneName = keyof typeof SCENES;

interface SceneProps {
  name: SceneName;
  height: number;
}

/** A decorative panda illustration. */
export function Scene({ name, height }: SceneProps): ReactElement {
  return (
    <View aria-hidden style={[styles.scene, { width: height * SCENE_ASPECT_RATIO, height }]}>
      <Image source={SCENES[name]} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { maxWidth: '100%', alignSelf: 'center' },
});
