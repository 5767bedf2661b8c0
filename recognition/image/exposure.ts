import { getRegionPoint, type Region } from './geometry';
import type { RgbaImage } from './RgbaImage';

const SAMPLES_PER_AXIS = 16;
const TARGET_BRIGHTNESS = 110;
const MAX_GAIN = 16;

/** Gain never clips this quantile, which preserves a face lit by the screen in a black room. */
const HIGHLIGHT_QUANTILE = 0.95;

/** Returns the mean channel value at each point of a sparse grid over the part of `region` in the image. */
function sampleBrightness({ data, width, height }: RgbaImage, region: Region): number[] {
  const samples: number[] = [];
  for (let row = 0.5; row < SAMPLES_PER_AXIS; row++) {
    for (let column = 0.5; column < SAMPLES_PER_AXIS; column++) {
      const { x, y } = getRegionPoint(region, column / SAMPLES_PER_AXIS - 0.5, row / SAMPLES_PER_AXIS - 0.5);
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
      samples.push((data[offset] + data[offset + 1] + data[offset + 2]) / 3);
    }
  }
  return samples;
}

interface Exposure {
  /** Mean channel value, from 0 to 255. */
  brightness: number;
  /** The factor, at least 1, that brings the region to a normal exposure. */
  gain: number;
}

export function measureExposure(image: RgbaImage, region: Region): Exposure {
  const samples = Float32Array.from(sampleBrightness(image, region)).sort();
  if (samples.length === 0) return { brightness: 0, gain: 1 };

  const brightness = samples.reduce((sum, sample) => sum + sample) / samples.length;
  const highlight = samples[Math.floor(samples.length * HIGHLIGHT_QUANTILE)];
  return {
    brightness,
    gain: Math.max(1, Math.min(TARGET_BRIGHTNESS / brightness, 255 / highlight, MAX_GAIN)),
  };
}
