// Hermes interprets these loops, so they make no call or allocation per pixel and unroll the channels.
import { getRegionPoint, type Region } from './geometry';
import type { RgbaImage } from './RgbaImage';

export const CHANNEL_COUNT = 3;

/** A square RGB tensor in row-major order that stores (byte - channelMean) / divisor. */
export interface TensorFormat {
  size: number;
  channelMeans: readonly [number, number, number];
  divisor: number;
  /** What lies beyond the image: black, or its nearest pixel. */
  border: 'black' | 'replicate';
}

/** Fills `tensor` with a bilinear sampling of `region`, multiplied by `gain` and clipped at white. */
export function sampleRegion(
  image: RgbaImage,
  region: Region,
  gain: number,
  format: TensorFormat,
  tensor: Float32Array,
): void {
  const { data, width, height } = image;
  const { size, divisor } = format;
  const [redMean, greenMean, blueMean] = format.channelMeans;
  const borderGain = format.border === 'black' ? 0 : gain;
  const stepX = (region.size * Math.cos(region.rotation)) / size;
  const stepY = (region.size * Math.sin(region.rotation)) / size;
  const maxX = width - 1;
  const maxY = height - 1;

  let index = 0;
  for (let row = 0; row < size; row++) {
    const rowStart = getRegionPoint(region, 0.5 / size - 0.5, (row + 0.5) / size - 0.5);
    // Subtracting 0.5 puts pixel centers at whole coordinates.
    let x = rowStart.x - 0.5;
    let y = rowStart.y - 0.5;
    for (let column = 0; column < size; column++, x += stepX, y += stepY) {
      let sourceX = x;
      let sourceY = y;
      let pixelGain = gain;
      if (x < 0 || y < 0 || x > maxX || y > maxY) {
        if (x < 0) sourceX = 0;
        if (y < 0) sourceY = 0;
        if (x > maxX) sourceX = maxX;
        if (y > maxY) sourceY = maxY;
        if (x <= -1 || y <= -1 || x >= width || y >= height) pixelGain = borderGain;
      }

      const left = sourceX | 0;
      const top = sourceY | 0;
      const topLeft = (top * width + left) * 4;
      const topRight = left < maxX ? topLeft + 4 : topLeft;
      const rowStride = top < maxY ? width * 4 : 0;
      const bottomLeft = topLeft + rowStride;
      const bottomRight = topRight + rowStride;
      const rightWeight = sourceX - left;
      const leftWeight = 1 - rightWeight;
      const bottomWeight = (sourceY - top) * pixelGain;
      const topWeight = pixelGain - bottomWeight;

      const red =
        (data[topLeft] * leftWeight + data[topRight] * rightWeight) * topWeight +
        (data[bottomLeft] * leftWeight + data[bottomRight] * rightWeight) * bottomWeight;
      const green =
        (data[topLeft + 1] * leftWeight + data[topRight + 1] * rightWeight) * topWeight +
        (data[bottomLeft + 1] * leftWeight + data[bottomRight + 1] * rightWeight) * bottomWeight;
      const blue =
        (data[topLeft + 2] * leftWeight + data[topRight + 2] * rightWeight) * topWeight +
        (data[bottomLeft + 2] * leftWeight + data[bottomRight + 2] * rightWeight) * bottomWeight;
      tensor[index++] = ((red < 255 ? red : 255) - redMean) / divisor;
      tensor[index++] = ((green < 255 ? green : 255) - greenMean) / divisor;
      tensor[index++] = ((blue < 255 ? blue : 255) - blueMean) / divisor;
    }
  }
}

function blurAlongAxis(source: Float32Array, destination: Float32Array, stride: number, sigma: number): void {
  const [nearWeight, farWeight] = [1, 2].map((distance) => Math.exp(-0.5 * (distance / sigma) ** 2));
  const weightSum = 1 + 2 * nearWeight + 2 * farWeight;
  const margin = 2 * stride;
  const end = source.length - margin;
  destination.set(source);
  for (let index = margin; index < end; index++) {
    const nearSum = source[index - stride] + source[index + stride];
    const farSum = source[index - margin] + source[index + margin];
    destination[index] = (source[index] + nearWeight * nearSum + farWeight * farSum) / weightSum;
  }
}

/**
 * Applies a Gaussian blur, truncated to 5×5 pixels, in place. It overwrites `scratch`, an array of the same
 * length. The two outermost columns wrap around, which the models tolerate.
 */
export function blurTensor(tensor: Float32Array, size: number, sigma: number, scratch: Float32Array): void {
  blurAlongAxis(tensor, scratch, CHANNEL_COUNT, sigma);
  blurAlongAxis(scratch, tensor, CHANNEL_COUNT * size, sigma);
}

/** Swaps left and right in place. */
export function mirrorTensor(tensor: Float32Array, size: number): void {
  const rowLength = size * CHANNEL_COUNT;
  for (let rowStart = 0; rowStart < tensor.length; rowStart += rowLength) {
    tensor.subarray(rowStart, rowStart + rowLength).reverse();
  }
  // Reversing a row also reversed each pixel's channels.
  for (let index = 0; index < tensor.length; index += CHANNEL_COUNT) {
    const blue = tensor[index];
    tensor[index] = tensor[index + 2];
    tensor[index + 2] = blue;
  }
}
