import type { HandPose } from '../FrameObservation';
import { convertToDegrees, getAngleBetween, getDirection, getDistance, type Point } from '../image/geometry';
import { type Finger, INDEX_FINGER, LITTLE_FINGER, MIDDLE_FINGER, RING_FINGER, WRIST } from './handGeometry';

const MIN_EXTENDED_RATIO = 1.15;
const MAX_FOLDED_RATIO = 1.05;
const MAX_BEND_DEGREES = 60;

/** In palm widths. A fist aimed at the lens has such short fingers that their ratios are noise. */
const MIN_FINGER_LENGTH = 0.7;

/** In finger lengths. The lower value keeps a narrow V-sign from flickering during a hold. */
const MIN_TIP_GAP_TO_START = 0.33;
const MIN_TIP_GAP_TO_CONTINUE = 0.28;

function getFingerLength(landmarks: readonly Point[], { mcp, tip }: Finger): number {
  return getDistance(landmarks[mcp], landmarks[tip]);
}

/** Returns the fingertip's distance from the wrist relative to the PIP joint's. */
function getExtensionRatio(landmarks: readonly Point[], { pip, tip }: Finger): number {
  return getDistance(landmarks[WRIST], landmarks[tip]) / getDistance(landmarks[WRIST], landmarks[pip]);
}

function isExtended(landmarks: readonly Point[], finger: Finger): boolean {
  const palmDirection = getDirection(landmarks[WRIST], landmarks[finger.mcp]);
  const tipDirection = getDirection(landmarks[finger.pip], landmarks[finger.tip]);
  const bendDegrees = convertToDegrees(getAngleBetween(palmDirection, tipDirection));
  const palmWidth = getDistance(landmarks[INDEX_FINGER.mcp], landmarks[LITTLE_FINGER.mcp]);
  return (
    getExtensionRatio(landmarks, finger) >= MIN_EXTENDED_RATIO &&
    bendDegrees <= MAX_BEND_DEGREES &&
    getFingerLength(landmarks, finger) >= MIN_FINGER_LENGTH * palmWidth
  );
}

function isFolded(landmarks: readonly Point[], finger: Finger): boolean {
  return getExtensionRatio(landmarks, finger) <= MAX_FOLDED_RATIO;
}

/** Returns the distance between the index and middle fingertips in finger lengths; negative when crossed. */
function getTipGap(landmarks: readonly Point[]): number {
  const meanLength =
    (getFingerLength(landmarks, INDEX_FINGER) + getFingerLength(landmarks, MIDDLE_FINGER)) / 2;
  const indexTip = landmarks[INDEX_FINGER.tip];
  const middleTip = landmarks[MIDDLE_FINGER.tip];
  const gap = getDistance(indexTip, middleTip) / meanLength;
  const knuckleDirection = getDirection(landmarks[INDEX_FINGER.mcp], landmarks[RING_FINGER.mcp]);
  const isCrossed = getAngleBetween(getDirection(indexTip, middleTip), knuckleDirection) > Math.PI / 2;
  return isCrossed ? -gap : gap;
}

/**
 * Uses only ratios and angles in the image plane, so size, roll and handedness do not matter. The thumb is
 * ignored. `previousPose` is the same hand's pose in the last frame.
 */
export function classifyHandPose(landmarks: readonly Point[], previousPose?: HandPose): HandPose {
  const hasTwoFingersUp =
    isExtended(landmarks, INDEX_FINGER) &&
    isExtended(landmarks, MIDDLE_FINGER) &&
    isFolded(landmarks, RING_FINGER) &&
    isFolded(landmarks, LITTLE_FINGER);
  if (!hasTwoFingersUp) return 'other';
  const minTipGap = previousPose === 'vSign' ? MIN_TIP_GAP_TO_CONTINUE : MIN_TIP_GAP_TO_START;
  return getTipGap(landmarks) >= minTipGap ? 'vSign' : 'fingersTogether';
}

export function countVSigns(hands: readonly { pose: HandPose }[]): number {
  return hands.filter(({ pose }) => pose === 'vSign').length;
}
