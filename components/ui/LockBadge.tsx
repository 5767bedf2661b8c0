import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { INK } from '@/constants/colors';

import { Icon } from './Icon';

interface LockBadgeProps {
  style?: StyleProp<ViewStyle>;
}

const BADGE_SIZE = 24;

export function LockBadge({ style }: LockBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <Icon name="lock-closed" size={13} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: INK,
  },
});
