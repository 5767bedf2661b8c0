import type { FaceObservation, FrameObservation, HandObservation } from '@/recognition/FrameObservation';

export const OWNER_SIGNATURE = [1, 0];
export const STRANGER_SIGNATURE = [0, 1];

/** The owner, upright and facing the camera at arm's length. */
export function buildFace(overrides: Partial<FaceObservation> = {}): FaceObservation {
  return { signature: OWNER_SIGNATURE, size: 0.5, rollDegrees: 0, yawDegrees: 0, ...overrides };
}

/** A V-sign beside the face. */
export function buildHand(overrides: Partial<HandObservation> = {}): HandObservation {
  return { pose: 'vSign', coversFace: false, ...overrides };
}

/** The owner with one V-sign in a lit room. */
export function buildObservation(overrides: Partial<FrameObservation> = {}): FrameObservation {
  return { brightness: 120, faces: [buildFace()], hands: [buildHand()], ...overrides };
}
