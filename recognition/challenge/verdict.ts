import { matchesAnySignature } from '../face/signature';
import type { FaceObservation, FrameObservation, SearchTarget } from '../FrameObservation';
import { isTooDark, isTooFar, isTurnedAway } from '../frameQuality';
import { countVSigns } from '../hand/handPose';

/** With no `ownerSignatures` the gesture alone satisfies the challenge. */
export interface Challenge extends SearchTarget {
  requiredVSignCount: 1 | 2;
}

/** The first unmet condition, or `hold` for a matching frame. */
export type ChallengeStatus = 'showFace' | 'notRecognized' | 'makeVSign' | 'hold';

export type HintId =
  | 'tooDark'
  | 'centerFace'
  | 'moveCloser'
  | 'handCoversFace'
  | 'faceCamera'
  /** An unrecognized face with no measured fault: hair, glasses or a pillow may hide part of it. */
  | 'uncoverFace'
  | 'showHand'
  | 'spreadFingers'
  | 'showOtherHand';

export type QuarterTurns = 0 | 1 | 2 | 3;

export interface Verdict {
  status: ChallengeStatus;
  /** What to change, or null when the status says it all. Pass it through `debounceHint` for display. */
  hint: HintId | null;
  /** Whether anybody's face is in view. */
  hasFace: boolean;
  /** Hands that show a V-sign, at most `requiredVSignCount`. */
  vSignCount: number;
  /** Clockwise quarter turns of the analyzed frame that make the face upright; 0 with no face. */
  uprightQuarterTurns: QuarterTurns;
}

type Feedback = Pick<Verdict, 'status' | 'hint'>;

function selectFaceHint(observation: FrameObservation, face: FaceObservation): HintId {
  if (observation.hands.some((hand) => hand.coversFace)) return 'handCoversFace';
  if (isTooDark(observation)) return 'tooDark';
  if (isTooFar(face)) return 'moveCloser';
  return isTurnedAway(face) ? 'faceCamera' : 'uncoverFace';
}

function selectHandHint(observation: FrameObservation, vSignCount: number): HintId | null {
  if (observation.hands.some((hand) => hand.pose === 'fingersTogether')) return 'spreadFingers';
  if (vSignCount > 0) return 'showOtherHand';
  if (isTooDark(observation)) return 'tooDark';
  return observation.hands.length === 0 ? 'showHand' : null;
}

function getFaceFeedback(observation: FrameObservation, face: FaceObservation | undefined): Feedback {
  if (face) return { status: 'notRecognized', hint: selectFaceHint(observation, face) };
  return { status: 'showFace', hint: isTooDark(observation) ? 'tooDark' : 'centerFace' };
}

function getUprightQuarterTurns(rollDegrees: number): QuarterTurns {
  return ((4 - Math.round(rollDegrees / 90)) % 4) as QuarterTurns;
}

/** Decides whether one frame satisfies the challenge. Any face in view may be the owner's. */
export function getVerdict(observation: FrameObservation, challenge: Challenge): Verdict {
  const { faces, hands } = observation;
  const { ownerSignatures, requiredVSignCount } = challenge;
  const ownerFace = faces.find(({ signature }) => matchesAnySignature(signature, ownerSignatures));
  const face = ownerFace ?? [...faces].sort((first, second) => second.size - first.size).at(0);
  const vSignCount = Math.min(countVSigns(hands), requiredVSignCount);
  const measurements = {
    hasFace: face !== undefined,
    vSignCount,
    uprightQuarterTurns: getUprightQuarterTurns(face?.rollDegrees ?? 0),
  };

  if (ownerSignatures.length > 0 && !ownerFace) {
    return { ...measurements, ...getFaceFeedback(observation, face) };
  }
  if (vSignCount < requiredVSignCount) {
    return { ...measurements, status: 'makeVSign', hint: selectHandHint(observation, vSignCount) };
  }
  return { ...measurements, status: 'hold', hint: null };
}
