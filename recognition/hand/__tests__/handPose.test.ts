import fc from 'fast-check';

import { buildHandLandmarks, buildTwoFingerShape, OPEN_HAND, V_SIGN } from '@/test/handLandmarks';

import { type Finger, MIDDLE_FINGER, RING_FINGER } from '../handGeometry';
import { classifyHandPose } from '../handPose';

const THUMB_TIP = 4;

function buildVSignWithExtension({ pip, tip }: Finger, extensionRatio: number) {
  const landmarks = buildHandLandmarks(V_SIGN);
  landmarks[tip] = { x: landmarks[pip].x * extensionRatio, y: landmarks[pip].y * extensionRatio, z: 0 };
  return landmarks;
}

test('accepts a V-sign of either hand at any roll and size', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 359 }),
    fc.integer({ min: 10, max: 600 }),
    fc.constantFrom(1, -1),
    (rollDegrees, size, mirrorSign) => {
      const landmarks = buildHandLandmarks(V_SIGN, { size, rotation: (rollDegrees * Math.PI) / 180 });

      expect(classifyHandPose(landmarks.map(({ x, y }) => ({ x: mirrorSign * x, y })))).toBe('vSign');
    },
  );

  fc.assert(property, { seed: 1 });
});

test('accepts a V-sign with the thumb out', () => {
  const landmarks = buildHandLandmarks(V_SIGN);
  landmarks[THUMB_TIP] = { x: -100, y: -70, z: 0 };

  expect(classifyHandPose(landmarks)).toBe('vSign');
});

test.each([
  ['an open hand', OPEN_HAND],
  ['a fist', [null, null, null, null]],
  ['the index finger alone', [-0.25, null, null, null]],
  ['the middle finger alone', [null, 0.15, null, null]],
  ['a V-sign with the ring finger up', [-0.25, 0.15, 0.3, null]],
  ['a V-sign with the little finger up', [-0.25, 0.15, null, 0.3]],
])('rejects %s', (_, shape) => {
  expect(classifyHandPose(buildHandLandmarks(shape))).toBe('other');
});

test.each([
  [1.151, 'vSign'],
  [1.149, 'other'],
])('a middle finger at extension %d is %s', (ratio, expectedPose) => {
  expect(classifyHandPose(buildVSignWithExtension(MIDDLE_FINGER, ratio))).toBe(expectedPose);
});

test.each([
  [1.049, 'vSign'],
  [1.051, 'other'],
])('a ring finger at extension %d is %s', (ratio, expectedPose) => {
  expect(classifyHandPose(buildVSignWithExtension(RING_FINGER, ratio))).toBe(expectedPose);
});

test.each([
  [59, 'vSign'],
  [61, 'other'],
])('a middle finger bent %d° from the palm is %s', (bendDegrees, expectedPose) => {
  const landmarks = buildHandLandmarks([0, Math.tan((bendDegrees * Math.PI) / 180), null, null]);

  expect(classifyHandPose(landmarks)).toBe(expectedPose);
});

test.each([
  [0.335, 'other', 'vSign'],
  [0.325, 'other', 'fingersTogether'],
  [0.285, 'vSign', 'vSign'],
  [0.275, 'vSign', 'fingersTogether'],
] as const)('a tip gap of %d after the pose %s is %s', (tipGap, previousPose, expectedPose) => {
  expect(classifyHandPose(buildHandLandmarks(buildTwoFingerShape(tipGap)), previousPose)).toBe(expectedPose);
});

test('treats widely crossed fingers as together', () => {
  expect(classifyHandPose(buildHandLandmarks(buildTwoFingerShape(-0.5)))).toBe('fingersTogether');
});

test('rejects fingers that point at the lens', () => {
  const landmarks = buildHandLandmarks([-0.1, 0.05, null, null]).map(({ x, y }) => ({ x, y: y * 0.3 }));

  expect(classifyHandPose(landmarks)).toBe('other');
});
