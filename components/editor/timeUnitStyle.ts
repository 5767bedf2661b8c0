import type { ViewStyle } from 'react-native';

import { type Colors, INK, TINTS } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH } from '@/constants/layout';

/** The box around the hour or the minute. */
export function getTimeUnitStyle(colors: Colors, isActive: boolean): ViewStyle {
  return {
    ...CORNERS.control,
    flex: 1,
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderColor: isActive ? INK : colors.surfaceVariant,
    backgroundColor: isActive ? TINTS.yellow : colors.surfaceVariant,
  };
}
