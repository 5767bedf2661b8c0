import { buildFace, buildObservation, OWNER_SIGNATURE, STRANGER_SIGNATURE } from '@/test/observations';

import {
  advanceEnrolment,
  getPosePrompt,
  getSignatures,
  INITIAL_ENROLMENT,
  isEnrolmentComplete,
} from '../enrolment';

const TIMEOUT_MS = 10_000;
const afterFirstSample = advanceEnrolment(INITIAL_ENROLMENT, buildObservation(), 0);

function runEnrolment(frameRate: number, yawDegreesPerSecond: number) {
  let enrolment = INITIAL_ENROLMENT;
  const prompts = new Set([getPosePrompt(enrolment)]);
  for (let timeMs = 0; timeMs < TIMEOUT_MS; timeMs += 1000 / frameRate) {
    const faces = [buildFace({ yawDegrees: (yawDegreesPerSecond * timeMs) / 1000 })];
    enrolment = advanceEnrolment(enrolment, buildObservation({ faces }), timeMs);
    prompts.add(getPosePrompt(enrolment));
  }
  return { enrolment, prompts: [...prompts] };
}

test('completes with five signatures and ignores later frames', () => {
  expect(getSignatures(runEnrolment(4, 0).enrolment)).toEqual(Array(5).fill(OWNER_SIGNATURE));
});

test.each([
  [2, 0],
  [2, 12],
  [4, 0],
  [4, 8],
  [30, 0],
  [30, 12],
])('takes 2 to 4 s at %d fps with the head turning %d° a second', (frameRate, yawDegreesPerSecond) => {
  const { enrolment } = runEnrolment(frameRate, yawDegreesPerSecond);

  expect(isEnrolmentComplete(enrolment)).toBe(true);
  expect(Math.abs(enrolment.lastSampleAtMs - 3000)).toBeLessThanOrEqual(1000);
});

test('prompts for a different pose before each sample', () => {
  expect(runEnrolment(4, 0).prompts).toEqual([
    'lookStraight',
    'turnToSide',
    'turnToOtherSide',
    'tiltHead',
    'smile',
  ]);
});

test.each([
  ['a new pose', 499, 1, { yawDegrees: 5 }],
  ['a new pose', 500, 2, { yawDegrees: 5 }],
  ['a tilt', 500, 2, { rollDegrees: -5 }],
  ['the same pose', 849, 1, { yawDegrees: 4 }],
  ['the same pose', 850, 2, { yawDegrees: 4 }],
])('%s after %d ms leaves %d samples', (_, timeMs, expectedCount, pose) => {
  const enrolment = advanceEnrolment(
    afterFirstSample,
    buildObservation({ faces: [buildFace(pose)] }),
    timeMs,
  );

  expect(enrolment.samples).toHaveLength(expectedCount);
});

test.each([
  ['tooDark', { brightness: 49 }],
  ['noFace', { faces: [] }],
  ['multipleFaces', { faces: [buildFace(), buildFace({ signature: STRANGER_SIGNATURE })] }],
  ['tooFar', { faces: [buildFace({ size: 0.159 })] }],
  ['turnedAway', { faces: [buildFace({ yawDegrees: 36 })] }],
  ['personChanged', { faces: [buildFace({ signature: STRANGER_SIGNATURE })] }],
])('refuses a frame as %s and keeps the earlier sample', (refusalReason, overrides) => {
  const enrolment = advanceEnrolment(afterFirstSample, buildObservation(overrides), 1000);

  expect(enrolment).toEqual({ ...afterFirstSample, refusalReason });
});

test('accepts a frame at the limits of brightness, size and yaw', () => {
  const observation = buildObservation({
    brightness: 50,
    faces: [buildFace({ size: 0.16, yawDegrees: -35 })],
  });

  expect(advanceEnrolment(INITIAL_ENROLMENT, observation, 0).samples).toHaveLength(1);
});

test('clears the refusal on a usable frame that is too early to sample', () => {
  const refused = advanceEnrolment(afterFirstSample, buildObservation({ faces: [] }), 100);

  expect(advanceEnrolment(refused, buildObservation(), 200).refusalReason).toBeNull();
});
