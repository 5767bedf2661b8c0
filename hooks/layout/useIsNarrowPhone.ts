import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_PHONE_MAX_WIDTH = 359;

export function useIsNarrowPhone(): boolean {
  return useSafeAreaFrame().width <= NARROW_PHONE_MAX_WIDTH;
}
