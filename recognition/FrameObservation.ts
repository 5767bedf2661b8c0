import type { FaceSignature } from './face/signature';

export interface FaceObservation {
  signature: FaceSignature;
  /** Side of the square around the face as a fraction of the frame's shorter side; about 0.5 in a selfie. */
  size: number;
  /** Clockwise rotation in the frame, from -180 to 180; 0 is upright. */
  rollDegrees: number;
  /** Rotation about the neck, from -90 to 90; 0 faces the camera. */
  yawDegrees: number;
}

/** `fingersTogether` is a V-sign whose index and middle fingertips are too close. */
export type HandPose = 'vSign' | 'fingersTogether' | 'other';

export interface HandObservation {
  pose: HandPose;
  /** Whether the hand overlaps the eyes, nose or mouth of a face. */
  coversFace: boolean;
}

/** The measurements of one frame. It holds no pixels. */
export interface FrameObservation {
  /** Mean channel value, from 0 to 255, of the frame or of a face, whichever is brightest. */
  brightness: number;
  /** May omit other people once the owner has been found. */
  faces: readonly FaceObservation[];
  /** Distinct hands. May omit further hands once the required V-signs have been found. */
  hands: readonly HandObservation[];
}

/** What a frame is searched for. */
export interface SearchTarget {
  /** The enrolled signatures; empty during enrolment and when no face is enrolled. */
  ownerSignatures: readonly FaceSignature[];
  /** 0 is for enrolment: hands are skipped, and every frame is searched for a second face. */
  requiredVSignCount: 0 | 1 | 2;
}
