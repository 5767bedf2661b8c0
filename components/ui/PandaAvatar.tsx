import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import backdrop from '@/assets/images/avatar-backdrop.png';
import { getAvatar } from '@/constants/avatars';

interface PandaAvatarProps {
  avatarId: number;
  size: number;
  /** Replaces the avatar's own tint. */
  tint?: string;
}

export function PandaAvatar({ avatarId, size, tint }: PandaAvatarProps): ReactElement {
  const avatar = getAvatar(avatarId);

  return (
    <View testID={`avatar-${avatarId}`} style={{ width: size, height: size }}>
      <Image
        accessibilityLabel=""
        source={backdrop}
        tintColor={tint ?? avatar.tint}
        style={StyleSheet.absoluteFill}
      />
      <Image accessibilityLabel="" source={avatar.image} style={StyleSheet.absoluteFill} />
    </View>
  );
}
