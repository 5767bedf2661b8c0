import { buildImage } from '@/test/images';

import { getImageRegion } from '../../image/geometry';
import { Landmarker } from '../Landmarker';

const IMAGE = buildImage(100, 100);

/** Each pass reports one landmark at `x` in a 10-pixel input. The expected crop is centered on it. */
function findLandmarks(...passes: { x: number; presence: number }[]) {
  const outputs = passes.map(({ x, presence }) => ({
    points: Float32Array.of(x, 5, 1),
    presence: Float32Array.of(presence),
  }));
  const landmarker = new Landmarker(
    { run: async () => outputs.shift()! },
    {
      input: { size: 10, channelMeans: [0, 0, 0], divisor: 255, border: 'black', meteringScale: 1 },
      landmarkOutputName: 'points',
      presenceOutputName: 'presence',
      minPresence: 0.75,
      minPresenceToRetry: 0.25,
      getCropRegion: ([center]) => ({ center, size: 100, rotation: 0 }),
      cropTolerance: { offset: 0.1, size: 0.1, rotationDegrees: 10 },
    },
  );
  return landmarker.findLandmarks(IMAGE, getImageRegion(IMAGE));
}

test('returns the first pass, in image pixels, when the crop fits', async () => {
  expect(await findLandmarks({ x: 5, presence: 0.75 }, { x: 9, presence: 1 })).toEqual([
    { x: 50, y: 50, z: 10 },
  ]);
});

test('returns a second pass on the corrected crop when the object is off center', async () => {
  expect(await findLandmarks({ x: 7.5, presence: 1 }, { x: 7.5, presence: 1 })).toMatchObject([{ x: 100 }]);
});

test('accepts a doubtful object that the second pass confirms', async () => {
  expect(await findLandmarks({ x: 5, presence: 0.25 }, { x: 5, presence: 0.75 })).toHaveLength(1);
});

test('rejects an object that stays doubtful', async () => {
  expect(await findLandmarks({ x: 5, presence: 0.74 }, { x: 5, presence: 0.74 })).toBeNull();
});

test('does not retry an empty crop', async () => {
  expect(await findLandmarks({ x: 5, presence: 0.24 }, { x: 5, presence: 1 })).toBeNull();
});
