import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

export interface Size {
  width: number;
  height: number;
}

/** Returns the page area, in points, that is left beside `reservedHeight` points of other content. */
export function useFreeSpace(reservedHeight = 0): Size {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return {
    width: frame.width - 2 * SPACING.page,
    height: frame.height - insets.top - insets.bottom - reservedHeight,
  };
}
