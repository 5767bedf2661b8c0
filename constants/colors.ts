/** The line colour of the panda art, and the text colour on every tint. */
export const INK = '#2B2523';
/** The white of the panda art. */
export const PAPER = '#FFFDF8';

/** The same in both themes. */
export const TINTS = {
  green: '#CDEBC5',
  lilac: '#D9D2F7',
  blue: '#CBE6F8',
  peach: '#FFD9C2',
  pink: '#FFD6DF',
  yellow: '#FFEBB0',
  mint: '#C5EEE4',
  stone: '#E6DDCF',
};

export const LIGHT_COLORS = {
  background: '#FBF5E9',
  surface: PAPER,
  surfaceVariant: '#F1E8D6',
  text: INK,
  textSecondary: '#6E635B',
  outline: INK,
  outlineVariant: '#DDD0B9',
  shadow: INK,
  scrim: '#2B252399',
  primary: '#FFC94A',
  onPrimary: INK,
  successText: '#2F7A43',
  successFill: '#7CC47F',
  progress: '#4E9F5F',
  warningSurface: '#FFEBB0',
  errorText: '#B93A26',
  errorSurface: '#FFD9C2',
  destructive: '#C9402A',
  onDestructive: PAPER,
  streak: '#E4572E',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#121212',
  surface: '#1C1C1E',
  surfaceVariant: '#2C2C2E',
  text: '#F7F0E3',
  textSecondary: '#ABA398',
  outline: '#6E6861',
  outlineVariant: '#3A3A3C',
  shadow: '#000000',
  scrim: '#000000B3',
  successText: '#8FD694',
  warningSurface: '#3A3116',
  errorText: '#FF9C8A',
  errorSurface: '#43231C',
};
