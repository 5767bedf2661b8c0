import type { FaceObservation, FrameObservation } from './FrameObservation';

const MIN_BRIGHTNESS = 50;
const MIN_FACE_SIZE = 0.16;
const MAX_YAW_DEGREES = 35;

export function isTooDark({ brightness }: FrameObservation): boolean {
  return brightness < MIN_BRIGHTNESS;
}

export function isTooFar({ size }: FaceObservation): boolean {
  return size < MIN_FACE_SIZE;
}

export function isTurnedAway({ yawDegrees }: FaceObservation): boolean {
  return Math.abs(yawDegrees) > MAX_YAW_DEGREES;
}
