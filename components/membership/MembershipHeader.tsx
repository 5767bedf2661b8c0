import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Tier } from '@/domain/membership/entitlement';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';

import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { Scene } from '../ui/Scene';
import { ScreenHeader } from '../ui/ScreenHeader';

interface MembershipHeaderProps {
  tier: Tier;
  onClose: () => void;
}

const TITLES: Record<Tier, string> = {
  free: 'Join the panda club',
  vip: "You're a VIP",
  svip: "You're an SVIP",
};

/** The illustration's share of the screen height. */
const SCENE_HEIGHT_RATIO = 0.15;

export function MembershipHeader({ tier, onClose }: MembershipHeaderProps): ReactElement {
  const { height } = useSafeAreaFrame();
  const isSmallPhone = useIsSmallPhone();

  if (isSmallPhone) return <ScreenHeader title={TITLES[tier]} exitButton="close" onExit={onClose} />;

  return (
    <View>
      <View style={styles.closeButton}>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </View>
      <Scene name="twoHand" height={Math.round(height * SCENE_HEIGHT_RATIO)} />
      <AppText role="heading" variant="title" align="center">
        {TITLES[tier]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute' },
});
