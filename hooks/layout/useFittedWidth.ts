import { type Size, useFreeSpace } from './useFreeSpace';

/** Below this width, in points, the screen scrolls instead. */
const MIN_WIDTH = 160;

/** Returns the largest width at which `picture` fits beside `reservedHeight` points of other content. */
export function useFittedWidth(picture: Size, reservedHeight: number): number {
  const { width, height } = useFreeSpace(reservedHeight);
  return Math.max(MIN_WIDTH, Math.min(width, (height * picture.width) / picture.height));
}
