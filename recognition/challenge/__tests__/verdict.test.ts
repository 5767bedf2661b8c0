import {
  buildFace,
  buildHand,
  buildObservation,
  OWNER_SIGNATURE,
  STRANGER_SIGNATURE,
} from '@/test/observations';

import type { FrameObservation } from '../../FrameObservation';
import { type Challenge, getVerdict } from '../verdict';

const ONE_HAND: Challenge = { ownerSignatures: [OWNER_SIGNATURE], requiredVSignCount: 1 };
const TWO_HANDS: Challenge = { ...ONE_HAND, requiredVSignCount: 2 };
const GESTURE_ONLY: Challenge = { ...ONE_HAND, ownerSignatures: [] };

const stranger = buildFace({ signature: STRANGER_SIGNATURE });
const openHand = buildHand({ pose: 'other' });

function judgeFrame(overrides: Partial<FrameObservation>, challenge = ONE_HAND) {
  return getVerdict(buildObservation(overrides), challenge);
}

describe('status', () => {
  test.each([
    ['the owner with a V-sign', 'hold', {}, ONE_HAND],
    ['a V-sign with no face', 'showFace', { faces: [] }, ONE_HAND],
    ['a stranger with a V-sign', 'notRecognized', { faces: [stranger] }, ONE_HAND],
    ['the owner with an open hand', 'makeVSign', { hands: [openHand] }, ONE_HAND],
    ['the owner behind a stranger', 'hold', { faces: [stranger, buildFace({ size: 0.2 })] }, ONE_HAND],
    ['a V-sign beside an open hand', 'hold', { hands: [openHand, buildHand()] }, ONE_HAND],
    ['the owner recognized in the dark', 'hold', { brightness: 10 }, ONE_HAND],
    ['one V-sign of two', 'makeVSign', { hands: [buildHand(), openHand] }, TWO_HANDS],
    ['two V-signs of two', 'hold', { hands: [buildHand(), buildHand()] }, TWO_HANDS],
    ['a V-sign alone when no face is enrolled', 'hold', { faces: [] }, GESTURE_ONLY],
    ['an empty frame when no face is enrolled', 'makeVSign', { faces: [], hands: [] }, GESTURE_ONLY],
  ])('%s is %s', (_, expectedStatus, overrides, challenge) => {
    expect(judgeFrame(overrides, challenge).status).toBe(expectedStatus);
  });
});

describe('hint', () => {
  test.each([
    ['no face at brightness 49', 'tooDark', { faces: [], brightness: 49 }],
    ['no face at brightness 50', 'centerFace', { faces: [], brightness: 50 }],
    ['an unrecognized face in the dark', 'tooDark', { faces: [stranger], brightness: 20 }],
    ['an unrecognized distant face', 'moveCloser', { faces: [{ ...stranger, size: 0.1 }] }],
    ['an unrecognized profile', 'faceCamera', { faces: [{ ...stranger, yawDegrees: -50 }] }],
    [
      'an unrecognized face behind a hand',
      'handCoversFace',
      { faces: [stranger], hands: [buildHand({ coversFace: true })] },
    ],
    ['an unrecognized face with no measured fault', 'uncoverFace', { faces: [stranger] }],
    ['the owner with no hand', 'showHand', { hands: [] }],
    ['the owner with no hand in the dark', 'tooDark', { hands: [], brightness: 20 }],
    ['two fingers together', 'spreadFingers', { hands: [buildHand({ pose: 'fingersTogether' })] }],
    ['an open hand', null, { hands: [openHand] }],
    ['a matching frame in the dark', null, { brightness: 20 }],
  ])('for %s is %s', (_, expectedHint, overrides) => {
    expect(judgeFrame(overrides).hint).toBe(expectedHint);
  });

  test('asks for the other hand after one V-sign of two', () => {
    expect(judgeFrame({}, TWO_HANDS).hint).toBe('showOtherHand');
  });
});

describe('uprightQuarterTurns', () => {
  test.each([
    [0, 0],
    [44, 0],
    [-44, 0],
    [90, 3],
    [-90, 1],
    [180, 2],
    [-170, 2],
  ])('undoes a roll of %d° with %d turns', (rollDegrees, expectedTurns) => {
    expect(judgeFrame({ faces: [buildFace({ rollDegrees })] }).uprightQuarterTurns).toBe(expectedTurns);
  });

  test('follows the owner rather than a larger stranger', () => {
    const faces = [stranger, buildFace({ size: 0.2, rollDegrees: -90 })];

    expect(judgeFrame({ faces }).uprightQuarterTurns).toBe(1);
  });
});

test('reports a stranger as a face in view', () => {
  expect(judgeFrame({ faces: [stranger] }).hasFace).toBe(true);
});

test('counts no more V-signs than the challenge requires', () => {
  expect(judgeFrame({ hands: [buildHand(), buildHand()] }).vSignCount).toBe(1);
});
