import { buildImage } from '@/test/images';

import { measureExposure } from '../exposure';
import { getImageRegion } from '../geometry';

test.each([
  [220, 1],
  [55, 2],
  [0, 16],
])('an even brightness of %d gets a gain of %d', (brightness, gain) => {
  const image = buildImage(32, 16, () => brightness);

  expect(measureExposure(image, getImageRegion(image))).toEqual({ brightness, gain });
});

test('gain does not clip a lit subject on a black background', () => {
  const image = buildImage(32, 32, (x) => (x < 4 ? 170 : 0));

  expect(measureExposure(image, getImageRegion(image)).gain).toBe(1.5);
});

test('a region outside the image gets no gain', () => {
  const region = { center: { x: -50, y: 0 }, size: 10, rotation: 0 };

  expect(measureExposure(buildImage(4, 4), region).gain).toBe(1);
});
