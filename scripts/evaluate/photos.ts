import { crc32 } from 'node:zlib';

import sharp, { type Sharp } from 'sharp';

import type { RgbaImage } from '@/recognition/image/RgbaImage';

/** The longer side of a camera frame, in pixels. */
const FRAME_SIDE = 640;
const NOISE_SIGMA = 4;

/** In pixels at FRAME_SIDE; sharp accepts no sigma below MIN_BLUR_SIGMA. */
const BLUR_SIGMA = 2;
const MIN_BLUR_SIGMA = 0.3;

/** A deterministic degradation of a photo. It leaves its argument unchanged. */
export type Condition = (image: RgbaImage) => RgbaImage | Promise<RgbaImage>;

export async function renderImage(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

function createPipeline({ data, width, height }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function readPhoto(path: string): Promise<RgbaImage> {
  try {
    return await renderImage(
      sharp(path).autoOrient().resize(FRAME_SIDE, FRAME_SIDE, { fit: 'inside', withoutEnlargement: true }),
    );
  } catch (cause) {
    throw new Error(`${path} is not a readable image`, { cause });
  }
}

/** Rotates the image clockwise by 90°. */
export function rollImage(image: RgbaImage): Promise<RgbaImage> {
  return renderImage(createPipeline(image).rotate(90));
}

export function blurImage(image: RgbaImage): Promise<RgbaImage> {
  const sigma = (BLUR_SIGMA * Math.max(image.width, image.height)) / FRAME_SIDE;
  return renderImage(createPipeline(image).blur(Math.max(sigma, MIN_BLUR_SIGMA)));
}

/** Moves the content right and down by `distance` pixels, growing the image to hold it. */
export function shiftImage(image: RgbaImage, distance: number): Promise<RgbaImage> {
  return renderImage(createPipeline(image).extend({ left: distance, top: distance, extendWith: 'copy' }));
}

/** Returns a source of standard normal values: the Box-Muller transform of a Park-Miller generator. */
function createNoiseSource(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  const getUniformValue = (): number => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
  return () => Math.sqrt(-2 * Math.log(getUniformValue())) * Math.cos(2 * Math.PI * getUniformValue());
}

function isAlphaIndex(index: number): boolean {
  return index % 4 === 3;
}

/** Multiplies each color value by `factor` and adds sensor noise, seeded by the image's content. */
export function darkenByFactor(image: RgbaImage, factor: number): RgbaImage {
  const getNoise = createNoiseSource(crc32(image.data));
  const data = new Uint8ClampedArray(image.data).map((value, index) =>
    isAlphaIndex(index) ? value : value * factor + NOISE_SIGMA * getNoise(),
  );
  return { ...image, data };
}

export function darkenToMean(image: RgbaImage, meanBrightness: number): RgbaImage {
  let sum = 0;
  image.data.forEach((value, index) => {
    if (!isAlphaIndex(index)) sum += value;
  });
  return darkenByFactor(image, Math.min(1, (meanBrightness * image.width * image.height * 3) / sum));
}
