import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Icon } from '../ui/Icon';

interface MissedMarkProps {
  style?: StyleProp<ViewStyle>;
}

const MARK_SIZE = 16;

export function MissedMark({ style }: MissedMarkProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.mark, { backgroundColor: colors.destructive }, style]}>
      <Icon name="close" size={13} color="onDestructive" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
