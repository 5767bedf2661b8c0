import { type FaceSignature, matchesAnySignature } from '../face/signature';
import type { FaceObservation, FrameObservation, SearchTarget } from '../FrameObservation';
import { isTooDark, isTooFar, isTurnedAway } from '../frameQuality';

/** One per sample. They invite variety; no pose is required. */
const POSE_PROMPTS = ['lookStraight', 'turnToSide', 'turnToOtherSide', 'tiltHead', 'smile'] as const;

/** A new pose is sampled after the shorter interval, and an unchanged one after the longer. */
const NEW_POSE_INTERVAL_MS = 500;
const SAME_POSE_INTERVAL_MS = 850;
const NEW_POSE_DEGREES = 5;

export const ENROLMENT_SAMPLE_COUNT = POSE_PROMPTS.length;
export const ENROLMENT_SEARCH_TARGET: SearchTarget = { ownerSignatures: [], requiredVSignCount: 0 };

export type PosePromptId = (typeof POSE_PROMPTS)[number];

export type RefusalReason =
  | 'tooDark'
  | 'noFace'
  | 'multipleFaces'
  | 'tooFar'
  | 'turnedAway'
  /** Lasts until the first person returns or the caller restarts from INITIAL_ENROLMENT. */
  | 'personChanged';

export interface Enrolment {
  samples: readonly FaceObservation[];
  /** Capture time of the latest sample on a monotonic clock. */
  lastSampleAtMs: number;
  /** Why the latest frame was unusable, or null when it was usable. */
  refusalReason: RefusalReason | null;
}

export const INITIAL_ENROLMENT: Enrolment = { samples: [], lastSampleAtMs: -Infinity, refusalReason: null };

export function getSignatures({ samples }: Enrolment): FaceSignature[] {
  return samples.map(({ signature }) => signature);
}

export function isEnrolmentComplete({ samples }: Enrolment): boolean {
  return samples.length === ENROLMENT_SAMPLE_COUNT;
}

/** Returns the prompt for the next sample, or the last prompt once the enrolment is complete. */
export function getPosePrompt({ samples }: Enrolment): PosePromptId {
  return POSE_PROMPTS[Math.min(samples.length, ENROLMENT_SAMPLE_COUNT - 1)];
}

function findRefusalReason(enrolment: Enrolment, observation: FrameObservation): RefusalReason | null {
  if (isTooDark(observation)) return 'tooDark';
  if (observation.faces.length === 0) return 'noFace';
  if (observation.faces.length > 1) return 'multipleFaces';
  const [face] = observation.faces;
  if (isTooFar(face)) return 'tooFar';
  if (isTurnedAway(face)) return 'turnedAway';
  const isFirstSample = enrolment.samples.length === 0;
  return isFirstSample || matchesAnySignature(face.signature, getSignatures(enrolment))
    ? null
    : 'personChanged';
}

function isNewPose(face: FaceObservation, samples: readonly FaceObservation[]): boolean {
  return samples.every(
    ({ yawDegrees, rollDegrees }) =>
      Math.hypot(face.yawDegrees - yawDegrees, face.rollDegrees - rollDegrees) >= NEW_POSE_DEGREES,
  );
}

/** Returns the enrolment after one more frame. A refused frame keeps the samples taken so far. */
export function advanceEnrolment(
  enrolment: Enrolment,
  observation: FrameObservation,
  capturedAtMs: number,
): Enrolment {
  if (isEnrolmentComplete(enrolment)) return enrolment;
  const refusalReason = findRefusalReason(enrolment, observation);
  if (refusalReason) return { ...enrolment, refusalReason };

  const [face] = observation.faces;
  const intervalMs = isNewPose(face, enrolment.samples) ? NEW_POSE_INTERVAL_MS : SAME_POSE_INTERVAL_MS;
  if (capturedAtMs - enrolment.lastSampleAtMs < intervalMs) return { ...enrolment, refusalReason };
  return { samples: [...enrolment.samples, face], lastSampleAtMs: capturedAtMs, refusalReason };
}
