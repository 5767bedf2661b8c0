import {
  convertToDegrees,
  getBoundingRegion,
  getCentroid,
  getDirection,
  getDistance,
  getRegionPoint,
  type Point,
  type Region,
  scaleRegion,
} from '../image/geometry';
import type { Detection } from '../inference/Detector';
import type { Landmark } from '../inference/Landmarker';

/** Face Mesh indices. Left and right are as seen in an upright image. */
const LEFT_EYE_OUTER = 33;
const LEFT_EYE_INNER = 133;
const RIGHT_EYE_INNER = 362;
const RIGHT_EYE_OUTER = 263;
const NOSE_BASE = 2;

/** The landmark model was trained on crops this many times the size of the face. */
const CROP_SCALE = 1.5;

/** dlib's five-point template with its 25% padding, as offsets from the crop's center in side lengths. */
const ALIGNMENT_TEMPLATE = [
  { landmarkIndex: LEFT_EYE_OUTER, x: -0.25295, y: -0.19085 },
  { landmarkIndex: LEFT_EYE_INNER, x: -0.11061, y: -0.18062 },
  { landmarkIndex: RIGHT_EYE_INNER, x: 0.09737, y: -0.18069 },
  { landmarkIndex: RIGHT_EYE_OUTER, x: 0.23971, y: -0.191 },
  { landmarkIndex: NOSE_BASE, x: -0.00659, y: 0.0852 },
];

/** With Face Mesh landmarks in place of dlib's own, a slightly tighter crop separates people better. */
const ALIGNED_CROP_SCALE = 0.95;

/** Returns the square around the face, rotated to the line between the eyes. */
export function getFaceBounds(landmarks: readonly Point[]): Region {
  return getBoundingRegion(landmarks, getDirection(landmarks[LEFT_EYE_OUTER], landmarks[RIGHT_EYE_OUTER]));
}

export function getFaceCrop(landmarks: readonly Point[]): Region {
  return scaleRegion(getFaceBounds(landmarks), CROP_SCALE);
}

export function getDetectedFaceCrop({ center, size, keypoints: [leftEye, rightEye] }: Detection): Region {
  return { center, size: size * CROP_SCALE, rotation: getDirection(leftEye, rightEye) };
}

export function getYawDegrees(landmarks: readonly Landmark[]): number {
  const leftEye = landmarks[LEFT_EYE_OUTER];
  const rightEye = landmarks[RIGHT_EYE_OUTER];
  return convertToDegrees(Math.atan2(rightEye.z - leftEye.z, getDistance(leftEye, rightEye)));
}

/** Returns the embedding model's crop: the least-squares similarity fit of the template to the landmarks. */
export function getAlignedCrop(landmarks: readonly Point[]): Region {
  const templateCenter = getCentroid(ALIGNMENT_TEMPLATE);
  const faceCenter = getCentroid(ALIGNMENT_TEMPLATE.map(({ landmarkIndex }) => landmarks[landmarkIndex]));
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  for (const { landmarkIndex, x, y } of ALIGNMENT_TEMPLATE) {
    const templateX = x - templateCenter.x;
    const templateY = y - templateCenter.y;
    const faceX = landmarks[landmarkIndex].x - faceCenter.x;
    const faceY = landmarks[landmarkIndex].y - faceCenter.y;
    dotSum += templateX * faceX + templateY * faceY;
    crossSum += templateX * faceY - templateY * faceX;
    squareSum += templateX * templateX + templateY * templateY;
  }
  const fit = {
    center: faceCenter,
    size: Math.hypot(dotSum, crossSum) / squareSum,
    rotation: Math.atan2(crossSum, dotSum),
  };
  const center = getRegionPoint(fit, -templateCenter.x, -templateCenter.y);
  return scaleRegion({ ...fit, center }, ALIGNED_CROP_SCALE);
}
