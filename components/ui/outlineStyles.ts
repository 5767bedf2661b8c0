import type { ViewStyle } from 'react-native';

import type { Colors } from '@/constants/colors';
import { OUTLINE_WIDTH, SHADOW_OFFSET } from '@/constants/layout';

/** An ink outline over a hard shadow. */
export function getRaisedStyle(colors: Colors): ViewStyle {
  return {
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    boxShadow: `${SHADOW_OFFSET.x}px ${SHADOW_OFFSET.y}px 0 ${colors.shadow}`,
  };
}

/** A pale outline with no shadow. */
export function getFlatStyle(colors: Colors): ViewStyle {
  return { borderWidth: OUTLINE_WIDTH, borderColor: colors.outlineVariant };
}

/** Moves a raised surface into its shadow. */
export const PRESSED_RAISED_STYLE: ViewStyle = {
  boxShadow: '0 0 0 transparent',
  transform: [{ translateX: SHADOW_OFFSET.x }, { translateY: SHADOW_OFFSET.y }],
};
