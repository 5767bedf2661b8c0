import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { LightTheme } from '../ui/LightTheme';
import { Screen } from '../ui/Screen';

interface LightScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Near-white in both themes, so that the screen lights the user's face. */
export function LightScreen(screenProps: LightScreenProps): ReactElement {
  const isFocused = useIsFocused();

  return (
    <LightTheme>
      {isFocused && <StatusBar style="dark" />}
      <Screen background="surface" {...screenProps} />
    </LightTheme>
  );
}
