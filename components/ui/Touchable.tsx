import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/constants/layout';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A control with no shadow. It fades while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
