import {
  buildHandLandmarks,
  buildTwoFingerShape,
  type HandShape,
  OPEN_HAND,
  V_SIGN,
} from '@/test/handLandmarks';
import { buildImage } from '@/test/images';

import type { Region } from '../../image/geometry';
import { getPalmBox, INDEX_FINGER, MIDDLE_FINGER, WRIST } from '../handGeometry';
import { HandTracker } from '../HandTracker';

const IMAGE = buildImage(100, 100);
const PALM_LENGTH = 10;

interface SceneHand {
  x: number;
  shape: HandShape;
  /** Where the detector reports the palm; the default is `x`. */
  detectedX?: number;
  /** Detected only in a region larger than the image. */
  isNear?: boolean;
}

function getLandmarks(shape: HandShape, x: number) {
  return buildHandLandmarks(shape, { center: { x, y: 50 }, size: PALM_LENGTH });
}

/** Returns a tracker over stand-in models that see the hands passed to `findPoses`. */
function createTracker() {
  let scene: SceneHand[] = [];
  const detectObjects = jest.fn(async (_, region: Region) =>
    scene
      .filter(({ isNear }) => !isNear || region.size > IMAGE.width)
      .map(({ shape, x, detectedX = x }) => getLandmarks(shape, detectedX))
      .map((landmarks) => ({
        ...getPalmBox(landmarks),
        score: 0.9,
        keypoints: [WRIST, INDEX_FINGER.mcp, MIDDLE_FINGER.mcp].map((index) => landmarks[index]),
      })),
  );
  async function findLandmarks(_: unknown, crop: Region) {
    const hand = scene.find(({ x, detectedX = x }) => Math.abs(detectedX - crop.center.x) < PALM_LENGTH / 2);
    return hand ? getLandmarks(hand.shape, hand.x) : null;
  }
  const tracker = new HandTracker({ detector: { detectObjects }, landmarker: { findLandmarks } });
  async function findPoses(hands: SceneHand[], requiredVSignCount = 1) {
    scene = hands;
    detectObjects.mockClear();
    return (await tracker.findHands(IMAGE, requiredVSignCount)).map(({ pose }) => pose);
  }
  return { findPoses, detectObjects };
}

const leftVSign = { x: 20, shape: V_SIGN };
const rightVSign = { x: 80, shape: V_SIGN };
const leftOpenHand = { x: 20, shape: OPEN_HAND };

test('skips the detector while a V-sign stays in place', async () => {
  const { findPoses, detectObjects } = createTracker();
  await findPoses([leftVSign]);

  await findPoses([{ ...leftVSign, x: 22 }]);

  expect(detectObjects).not.toHaveBeenCalled();
});

test('finds a V-sign again in the frame in which it jumps', async () => {
  const { findPoses } = createTracker();
  await findPoses([leftVSign]);

  expect(await findPoses([rightVSign])).toEqual(['vSign']);
});

test('reports no hand once the tracked one leaves', async () => {
  const { findPoses } = createTracker();
  await findPoses([leftVSign]);

  expect(await findPoses([])).toEqual([]);
});

test('finds a new V-sign while it tracks an open hand', async () => {
  const { findPoses } = createTracker();
  await findPoses([leftOpenHand]);

  expect(await findPoses([leftOpenHand, rightVSign])).toEqual(['vSign', 'other']);
});

test('finds a second V-sign that touches the tracked one', async () => {
  const { findPoses } = createTracker();
  await findPoses([leftVSign], 2);

  expect(await findPoses([leftVSign, { ...leftVSign, x: 29 }], 2)).toEqual(['vSign', 'vSign']);
});

test('counts one hand once when two palm detections lead to it', async () => {
  const { findPoses } = createTracker();

  expect(await findPoses([leftVSign, { ...leftVSign, x: 22, detectedX: 30 }], 2)).toEqual(['vSign']);
});

test('finds a hand near the lens', async () => {
  const { findPoses } = createTracker();

  expect(await findPoses([{ ...leftVSign, isNear: true }])).toEqual(['vSign']);
});

test('finds a hand near the lens by the second frame when another hand rests in view', async () => {
  const { findPoses } = createTracker();
  const scene = [leftOpenHand, { ...rightVSign, isNear: true }];
  await findPoses(scene);

  expect(await findPoses(scene)).toContain('vSign');
});

test('keeps a tracked V-sign that narrows', async () => {
  const { findPoses } = createTracker();
  await findPoses([leftVSign]);

  expect(await findPoses([{ ...leftVSign, shape: buildTwoFingerShape(0.3) }])).toEqual(['vSign']);
});

test("does not apply one hand's hysteresis to another", async () => {
  const { findPoses } = createTracker();
  await findPoses([leftVSign]);

  expect(await findPoses([{ ...rightVSign, shape: buildTwoFingerShape(0.3) }])).toEqual(['fingersTogether']);
});

test('skips the detector when no V-sign is required', async () => {
  const { findPoses, detectObjects } = createTracker();

  await findPoses([leftVSign], 0);

  expect(detectObjects).not.toHaveBeenCalled();
});
