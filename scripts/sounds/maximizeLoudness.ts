/** About 10 ms: several periods of the lowest note, so the gain follows the envelope and adds no distortion. */
const BLOCK_SAMPLE_COUNT = 105;
const COMPRESSION_RATIO = 4;
/** Levels below this all get the same gain, so a note still fades into silence. A melody note peaks near 1. */
const COMPRESSION_THRESHOLD = 0.4;
/** -1.5 dBFS, which leaves headroom for the peaks between samples when the phone resamples. */
const OUTPUT_PEAK = 0.84;

/** Compresses the dynamic range of `samples` and scales their peak to `OUTPUT_PEAK`. */
export function maximizeLoudness(samples: Float64Array): Float64Array {
  const boundaryCount = Math.ceil(samples.length / BLOCK_SAMPLE_COUNT) + 1;
  const gains = Array.from({ length: boundaryCount }, (_, blockIndex) =>
    calculateGain(samples, blockIndex * BLOCK_SAMPLE_COUNT),
  );

  const compressed = samples.map((sample, index) => {
    const blockIndex = Math.floor(index / BLOCK_SAMPLE_COUNT);
    const fraction = index / BLOCK_SAMPLE_COUNT - blockIndex;
    return sample * (gains[blockIndex] * (1 - fraction) + gains[blockIndex + 1] * fraction);
  });

  const outputGain = OUTPUT_PEAK / findPeak(compressed);
  return compressed.map((sample) => sample * outputGain);
}

/** Reads one block on each side of `index`, so the gain has already fallen when a note starts. */
function calculateGain(samples: Float64Array, index: number): number {
  const startIndex = Math.max(0, index - BLOCK_SAMPLE_COUNT);
  const level = findPeak(samples.subarray(startIndex, index + BLOCK_SAMPLE_COUNT));
  return Math.max(level, COMPRESSION_THRESHOLD) ** (1 / COMPRESSION_RATIO - 1);
}

export function findPeak(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}
