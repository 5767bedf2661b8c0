import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface CheckableProps {
  role: 'checkbox' | 'radio' | 'switch';
  /** Read by screen readers; not shown. */
  label: string;
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with a checked state and a selection haptic. Its children draw the state. */
export function Checkable({ label, isChecked, onPress, ...touchableProps }: CheckableProps): ReactElement {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return <Touchable aria-label={label} aria-checked={isChecked} onPress={handlePress} {...touchableProps} />;
}
