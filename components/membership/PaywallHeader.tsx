import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useFreeSpace } from '@/hooks/layout/useFreeSpace';

import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { Scene } from '../ui/Scene';
import { ScreenHeader } from '../ui/ScreenHeader';

interface PaywallHeaderProps {
  /** The header is also compact on a screen that has no room for the illustration. */
  isCompact: boolean;
  onClose: () => void;
}

/** What the rest of the paywall needs to fit without scrolling, at the default text size. */
const RESERVED_HEIGHT = 644;
const MIN_SCENE_HEIGHT = 90;
const MAX_SCENE_HEIGHT = 200;

export function PaywallHeader({ isCompact, onClose }: PaywallHeaderProps): ReactElement {
  const freeHeight = useFreeSpace(RESERVED_HEIGHT).height;

  if (isCompact || freeHeight < MIN_SCENE_HEIGHT) {
    return (
      <ScreenHeader
        title="Panda club"
        exitButton="close"
        onExit={onClose}
        action={!isCompact && <Scene name="twoHand" height={MIN_TOUCH_SIZE} />}
      />
    );
  }

  return (
    <View>
      <View style={styles.closeButton}>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </View>
      <Scene name="twoHand" height={Math.min(freeHeight, MAX_SCENE_HEIGHT)} />
      <AppText role="heading" variant="title" align="center">
        Join the panda club
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the illustration overlaps the button and would take its touches.
  closeButton: { position: 'absolute', zIndex: 1 },
});
