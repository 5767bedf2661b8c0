import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { LIGHT_THEME } from '@/constants/themes';

interface LightThemeProps {
  children: ReactNode;
}

/** For content whose background is light in both themes: tints, photo frames and the camera screens. */
export function LightTheme({ children }: LightThemeProps): ReactElement {
  return <ThemeProvider theme={LIGHT_THEME}>{children}</ThemeProvider>;
}
