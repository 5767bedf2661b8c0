import { getRegionPoint, type Region } from '../../image/geometry';
import type { Landmark } from '../../inference/Landmarker';
import { getAlignedCrop, getYawDegrees } from '../faceGeometry';

/** The eye corners and nose base by mesh index, where dlib puts them in its 150-pixel crop. */
const DLIB_CROP_POINTS = {
  33: [37.06, 46.37],
  133: [58.41, 47.91],
  362: [89.61, 47.9],
  263: [110.96, 46.35],
  2: [74.01, 87.78],
};

function buildLandmarks(crop: Region) {
  const landmarks: Landmark[] = [];
  for (const [index, [x, y]] of Object.entries(DLIB_CROP_POINTS)) {
    landmarks[Number(index)] = { ...getRegionPoint(crop, x / 150 - 0.5, y / 150 - 0.5), z: 0 };
  }
  return landmarks;
}

test.each([0, 0.5, -2])("aligns a face rolled %d radians to the central 95%% of dlib's crop", (rotation) => {
  const landmarks = buildLandmarks({ center: { x: 300, y: 120 }, size: 200, rotation });

  expect(getAlignedCrop(landmarks)).toEqual({
    center: { x: expect.closeTo(300, 1), y: expect.closeTo(120, 1) },
    size: expect.closeTo(190, 1),
    rotation: expect.closeTo(rotation),
  });
});

test('measures a yaw of 45° when the eyes differ in depth as much as in position', () => {
  const landmarks = buildLandmarks({ center: { x: 0, y: 0 }, size: 150, rotation: 1 });
  landmarks[263].z = 110.96 - 37.06;

  expect(getYawDegrees(landmarks)).toBeCloseTo(45);
});
