import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './typography';

/** Paper's theme carries our colours, so they also reach dialogs rendered in a portal. */
export type AppTheme = MD3Theme & { colors: Colors };

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.bold, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      backdrop: colors.scrim,
      error: colors.errorText,
      onBackground: colors.text,
      onPrimaryContainer: colors.onPrimary,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      primaryContainer: colors.primary,
    },
  };
}
