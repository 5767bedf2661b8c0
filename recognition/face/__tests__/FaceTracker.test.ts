import { buildImage } from '@/test/images';

import { ENROLMENT_SEARCH_TARGET } from '../../enrolment/enrolment';
import type { SearchTarget } from '../../FrameObservation';
import type { Region } from '../../image/geometry';
import { FaceTracker } from '../FaceTracker';
import { createSignature, matchesAnySignature } from '../signature';

const IMAGE = buildImage(100, 100);
const FACE_SIZE = 20;
const MESH_POINT_COUNT = 468;
const EMBEDDINGS = {
  owner: new Float32Array(128).fill(1),
  stranger: new Float32Array(128).fill(1, 64),
};
const RINGING_TARGET: SearchTarget = {
  ownerSignatures: [createSignature(EMBEDDINGS.owner)],
  requiredVSignCount: 1,
};

interface SceneFace {
  person: keyof typeof EMBEDDINGS;
  x: number;
  score: number;
  /** Detected only in a rotated region. */
  isRolled?: boolean;
}

function createRowOfPoints(centerX: number, pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: centerX + FACE_SIZE * (index / (pointCount - 1) - 0.5),
    y: 50,
    z: 0,
  }));
}

/** Returns a tracker over stand-in models that see the faces passed to `findPeople`. */
function createTracker(target = RINGING_TARGET) {
  let scene: SceneFace[] = [];
  const findSceneFace = (crop: Region) => scene.find(({ x }) => Math.abs(x - crop.center.x) < FACE_SIZE);
  const detectObjects = jest.fn(async (_, region: Region) =>
    scene
      .filter(({ isRolled = false }) => isRolled === (region.rotation !== 0))
      .map(({ x, score }) => ({
        score,
        center: { x, y: 50 },
        size: FACE_SIZE,
        keypoints: createRowOfPoints(x, 2),
      })),
  );
  async function findLandmarks(_: unknown, crop: Region) {
    const face = findSceneFace(crop);
    return face ? createRowOfPoints(face.x, MESH_POINT_COUNT) : null;
  }
  const embedFace = async (_: unknown, crop: Region) => ({
    embedding: EMBEDDINGS[findSceneFace(crop)!.person],
  });
  const tracker = new FaceTracker({
    detector: { detectObjects },
    landmarker: { findLandmarks },
    embedder: { run: embedFace, runMirrored: embedFace },
  });
  async function findPeople(faces: SceneFace[]) {
    scene = faces;
    detectObjects.mockClear();
    return (await tracker.findFaces(IMAGE, target)).map(({ signature }) =>
      matchesAnySignature(signature, RINGING_TARGET.ownerSignatures) ? 'owner' : 'stranger',
    );
  }
  return { findPeople, detectObjects };
}

const owner: SceneFace = { person: 'owner', x: 20, score: 0.9 };
const stranger: SceneFace = { person: 'stranger', x: 80, score: 0.95 };

test('skips the detector while the owner stays in place', async () => {
  const { findPeople, detectObjects } = createTracker();
  await findPeople([owner]);

  await findPeople([{ ...owner, x: 24 }]);

  expect(detectObjects).not.toHaveBeenCalled();
});

test("reports a stranger in the first frame in which they take the owner's position", async () => {
  const { findPeople } = createTracker();
  await findPeople([owner]);

  expect(await findPeople([{ ...stranger, x: owner.x }])).toEqual(['stranger']);
});

test('finds the owner in the frame in which two people swap positions', async () => {
  const { findPeople } = createTracker();
  await findPeople([owner, stranger]);

  expect(
    await findPeople([
      { ...stranger, x: owner.x },
      { ...owner, x: stranger.x },
    ]),
  ).toEqual(['owner']);
});

test('finds a weakly detected owner beside a stranger', async () => {
  const { findPeople } = createTracker();

  expect(await findPeople([stranger, { ...owner, score: 0.55 }])).toEqual(['owner']);
});

test('finds an owner who is lying down', async () => {
  const { findPeople } = createTracker();

  expect(await findPeople([{ ...owner, isRolled: true }])).toEqual(['owner']);
});

test('finds an owner who lies down beside an upright stranger', async () => {
  const { findPeople } = createTracker();
  await findPeople([stranger]);

  expect(await findPeople([stranger, { ...owner, isRolled: true }])).toEqual(['owner']);
});

test('notices a second person who joins during enrolment', async () => {
  const { findPeople } = createTracker(ENROLMENT_SEARCH_TARGET);
  await findPeople([owner]);

  expect(await findPeople([owner, stranger])).toHaveLength(2);
});

test('ignores a doubtful second face during enrolment', async () => {
  const { findPeople } = createTracker(ENROLMENT_SEARCH_TARGET);

  expect(await findPeople([owner, { ...stranger, score: 0.6 }])).toEqual(['owner']);
});
