import { getRegionPoint, type Region } from '@/recognition/image/geometry';
import type { Landmark } from '@/recognition/inference/Landmarker';

/** For each finger from index to little: its tip's sideways offset from its knuckle, or null when folded. */
export type HandShape = readonly (number | null)[];

export const V_SIGN: HandShape = [-0.25, 0.15, null, null];
export const OPEN_HAND: HandShape = [-0.25, 0, 0.2, 0.4];

const FOLDED_SLANT = 0.3;
const KNUCKLE_X = [-0.22, 0, 0.21, 0.4];
const KNUCKLE_Y = [-0.98, -1, -0.94, -0.84];
const THUMB_X = [-0.2, -0.3, -0.1, 0.12];
const THUMB_Y = [-0.18, -0.45, -0.68, -0.8];

/** Returns 21 landmarks. `palm` has its center at the wrist and the palm's length as its size. */
export function buildHandLandmarks(shape: HandShape, palm: Partial<Region> = {}): Landmark[] {
  const region = { center: { x: 0, y: 0 }, size: 100, rotation: 0, ...palm };
  const createLandmark = (x: number, y: number) => ({ ...getRegionPoint(region, x, y), z: 0 });
  const fingers = shape.flatMap((tipOffset, index) =>
    (tipOffset === null ? [0, 0.2, -0.1, -0.3] : [0, 0.42, 0.72, 1]).map((extension) =>
      createLandmark(
        KNUCKLE_X[index] + extension * (tipOffset ?? FOLDED_SLANT),
        KNUCKLE_Y[index] - extension,
      ),
    ),
  );
  return [createLandmark(0, 0), ...THUMB_X.map((x, index) => createLandmark(x, THUMB_Y[index])), ...fingers];
}

/** Returns two raised fingers whose tips are `tipGap` finger lengths apart, to within 0.002 below 0.4. */
export function buildTwoFingerShape(tipGap: number): HandShape {
  const spread = (tipGap - (KNUCKLE_X[1] - KNUCKLE_X[0])) / 2;
  return [-spread, spread, null, null];
}
