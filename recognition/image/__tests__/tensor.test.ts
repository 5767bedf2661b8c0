import fc from 'fast-check';

import { buildImage } from '@/test/images';

import { getImageRegion, QUARTER_TURN, type Region } from '../geometry';
import { blurTensor, mirrorTensor, sampleRegion, type TensorFormat } from '../tensor';

/** The rows are [10, 20] and [30, 40]. */
const IMAGE = buildImage(2, 2, (x, y) => 10 + 10 * x + 20 * y);
const FORMAT: TensorFormat = { size: 2, channelMeans: [0, 0, 0], divisor: 1, border: 'black' };

function getRedValues(tensor: Float32Array) {
  return [...tensor].filter((_, index) => index % 3 === 0).map(Math.round);
}

function sampleRedValues(region: Partial<Region>, { gain = 1, border = FORMAT.border } = {}) {
  const tensor = new Float32Array(12).fill(NaN);
  sampleRegion(IMAGE, { ...getImageRegion(IMAGE), ...region }, gain, { ...FORMAT, border }, tensor);
  return getRedValues(tensor);
}

describe('sampleRegion', () => {
  test('copies a region that equals the image', () => {
    expect(sampleRedValues({})).toEqual([10, 20, 30, 40]);
  });

  test('turns a rotated region upright', () => {
    expect(sampleRedValues({ rotation: QUARTER_TURN })).toEqual([20, 40, 10, 30]);
  });

  test('interpolates between pixels', () => {
    expect(sampleRedValues({ size: 0.4 })).toEqual([22, 24, 26, 28]);
  });

  test.each([
    ['black', [20, 0, 40, 0]],
    ['replicate', [20, 20, 40, 40]],
  ] as const)('fills a %s border', (border, expected) => {
    expect(sampleRedValues({ center: { x: 2, y: 1 } }, { border })).toEqual(expected);
  });

  test('clips gain at white', () => {
    expect(sampleRedValues({}, { gain: 8 })).toEqual([80, 160, 240, 255]);
  });

  test('normalizes each channel', () => {
    const image = buildImage(1, 1, () => [10, 20, 30]);
    const tensor = new Float32Array(3);

    sampleRegion(
      image,
      getImageRegion(image),
      1,
      { ...FORMAT, size: 1, channelMeans: [2, 4, 6], divisor: 2 },
      tensor,
    );

    expect([...tensor]).toEqual([4, 8, 12]);
  });

  test('never reads outside the image', () => {
    const coordinate = fc.integer({ min: -20, max: 20 }).map((value) => value / 4);
    const region = fc.record({
      center: fc.record({ x: coordinate, y: coordinate }),
      size: fc.nat(8),
      rotation: coordinate,
    });

    fc.assert(
      fc.property(region, (value) => sampleRedValues(value).every(Number.isFinite)),
      { seed: 1 },
    );
  });
});

test('a wide blur spreads a value evenly over 5×5 pixels of its own channel', () => {
  const size = 9;
  const tensor = new Float32Array(size * size * 3);
  tensor[(4 * size + 4) * 3] = 50;

  blurTensor(tensor, size, 100, new Float32Array(tensor.length).fill(99));

  expect(getRedValues(tensor).filter(Boolean)).toEqual(Array(25).fill(2));
});

test('mirrorTensor swaps the pixels of each row and keeps their channel order', () => {
  const tensor = Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12);

  mirrorTensor(tensor, 2);

  expect([...tensor]).toEqual([4, 5, 6, 1, 2, 3, 10, 11, 12, 7, 8, 9]);
});
