import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsNarrowPhone } from './useIsNarrowPhone';

const SHORT_PHONE_MAX_HEIGHT = 699;

/** Returns whether the phone is narrow or short. It sizes content that should fit without scrolling. */
export function useIsSmallPhone(): boolean {
  const isNarrowPhone = useIsNarrowPhone();
  const { height } = useSafeAreaFrame();
  return isNarrowPhone || height <= SHORT_PHONE_MAX_HEIGHT;
}
