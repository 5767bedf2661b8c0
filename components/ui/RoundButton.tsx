import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, disabled }: RoundButtonProps): ReactElement {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
