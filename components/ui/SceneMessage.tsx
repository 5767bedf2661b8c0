import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';

import { AppText } from './AppText';
import { Scene, type SceneName } from './Scene';

interface SceneMessageProps {
  scene: SceneName;
  title: string;
  titleVariant?: 'title' | 'heading';
  message: string;
  children?: ReactNode;
}

/** The illustration's share of the screen height. */
const SCENE_HEIGHT_RATIO = { regular: 0.34, smallPhone: 0.26 };

/** An illustration over a title and a message, centred in the free space: empty, error and intro states. */
export function SceneMessage({
  scene,
  title,
  titleVariant = 'heading',
  message,
  children,
}: SceneMessageProps): ReactElement {
  const { height } = useSafeAreaFrame();
  const heightRatio = useIsSmallPhone() ? SCENE_HEIGHT_RATIO.smallPhone : SCENE_HEIGHT_RATIO.regular;

  return (
    <View style={styles.container}>
      <Scene name={scene} height={Math.round(height * heightRatio)} />
      <View style={styles.text}>
        <AppText role="heading" variant={titleVariant} align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  text: { width: '100%', maxWidth: 320, alignSelf: 'center', gap: SPACING.sm },
});
