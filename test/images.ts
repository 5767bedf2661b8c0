import type { RgbaImage } from '@/recognition/image/RgbaImage';

/** Returns an opaque image. `getColor` returns one gray level, or red, green and blue. */
export function buildImage(
  width: number,
  height: number,
  getColor: (x: number, y: number) => number | number[] = () => 128,
): RgbaImage {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    data.set(typeof color === 'number' ? [color, color, color] : color, index * 4);
  }
  return { data, width, height };
}
