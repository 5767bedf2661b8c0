import {
  getBoundingRegion,
  getCentroid,
  getDirection,
  getDistance,
  getRegionPoint,
  type Point,
  type Region,
} from '../image/geometry';
import type { Detection } from '../inference/Detector';

/** Indices among the 21 hand landmarks. MCP is the knuckle and PIP the joint above it. */
export interface Finger {
  mcp: number;
  pip: number;
  tip: number;
}

export const WRIST = 0;
export const INDEX_FINGER: Finger = { mcp: 5, pip: 6, tip: 8 };
export const MIDDLE_FINGER: Finger = { mcp: 9, pip: 10, tip: 12 };
export const RING_FINGER: Finger = { mcp: 13, pip: 14, tip: 16 };
export const LITTLE_FINGER: Finger = { mcp: 17, pip: 18, tip: 20 };
const THUMB_JOINTS = [1, 2, 3];

/** These move little when fingers fold, which keeps the crop stable from pose to pose. */
const CROP_LANDMARKS = [
  WRIST,
  ...THUMB_JOINTS,
  ...[INDEX_FINGER, MIDDLE_FINGER, RING_FINGER, LITTLE_FINGER].flatMap(({ mcp, pip }) => [mcp, pip]),
];

/** Expansions from a box to the landmark model's crop; both give a crop of one size. `shift` is in sides. */
const PALM_EXPANSION = { scale: 2.8, shift: 0.5 };
const LANDMARK_EXPANSION = { scale: 2, shift: 0.1 };

/** In palm lengths. Hands held side by side are about twice as far apart. */
const MIN_HAND_DISTANCE = 0.5;

/** Returns the rotation at which the fingers point up. */
function getHandRotation(wrist: Point, middleMcp: Point): number {
  return getDirection(wrist, middleMcp) + Math.PI / 2;
}

function expandTowardFingers(box: Region, { scale, shift }: typeof PALM_EXPANSION): Region {
  return { center: getRegionPoint(box, 0, -shift), size: box.size * scale, rotation: box.rotation };
}

export function getDetectedHandCrop({ center, size, keypoints: [wrist, , middleMcp] }: Detection): Region {
  return expandTowardFingers({ center, size, rotation: getHandRotation(wrist, middleMcp) }, PALM_EXPANSION);
}

export function getHandCrop(landmarks: readonly Point[]): Region {
  const rotation = getHandRotation(landmarks[WRIST], landmarks[MIDDLE_FINGER.mcp]);
  const points = CROP_LANDMARKS.map((index) => landmarks[index]);
  return expandTowardFingers(getBoundingRegion(points, rotation), LANDMARK_EXPANSION);
}

/** Returns approximately the box that the palm detector reports for this hand. */
export function getPalmBox(landmarks: readonly Point[]): Pick<Region, 'center' | 'size'> {
  const wrist = landmarks[WRIST];
  const middleMcp = landmarks[MIDDLE_FINGER.mcp];
  return { center: getCentroid([wrist, middleMcp]), size: getDistance(wrist, middleMcp) };
}

/** Whether two sets of landmarks, which may come from crops of different sizes, describe one hand. */
export function isSameHand(first: readonly Point[], second: readonly Point[]): boolean {
  const palmLength = Math.max(getPalmBox(first).size, getPalmBox(second).size);
  return getDistance(getCentroid(first), getCentroid(second)) < MIN_HAND_DISTANCE * palmLength;
}
