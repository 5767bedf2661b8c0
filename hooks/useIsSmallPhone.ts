import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SMALL_PHONE_MAX_WIDTH = 359;
const SMALL_PHONE_MAX_HEIGHT = 699;

export function useIsSmallPhone(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width <= SMALL_PHONE_MAX_WIDTH || height <= SMALL_PHONE_MAX_HEIGHT;
}
