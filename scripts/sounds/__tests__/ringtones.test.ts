import { readFileSync } from 'node:fs';

import FFT from 'fft.js';
import { WaveFile } from 'wavefile';

import { findPeak } from '../maximizeLoudness';
import { parseBars } from '../notation';
import { encodeRingtone, getRingtonePath } from '../ringtoneFile';
import { SAMPLE_RATE_HZ } from '../synthesizeScore';

const FULL_SCALE = 32_768;
const FFT_SIZE = 2 ** 18;

function calculateEnergy(values: Float64Array) {
  return values.reduce((sum, value) => sum + value ** 2, 0);
}

function calculateBandShare(samples: Float64Array, lowHz: number, highHz: number) {
  // Each frequency bin is a real and an imaginary value.
  const spectrum = new Float64Array(2 * FFT_SIZE);
  new FFT(FFT_SIZE).realTransform(spectrum, samples.subarray(0, FFT_SIZE));
  const getIndex = (frequencyHz: number) => 2 * Math.round((frequencyHz * FFT_SIZE) / SAMPLE_RATE_HZ);

  const bandEnergy = calculateEnergy(spectrum.subarray(getIndex(lowHz), getIndex(highHz)));
  return bandEnergy / calculateEnergy(spectrum.subarray(0, getIndex(SAMPLE_RATE_HZ / 2)));
}

describe.each([1, 2, 3, 4])('ringtone %i', (ringtoneId) => {
  const wave = new WaveFile(readFileSync(getRingtonePath(ringtoneId)));
  const samples = wave.getSamples().map((sample) => sample / FULL_SCALE);

  it('is 16-bit mono linear PCM', () => {
    expect(wave.fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
      sampleRate: SAMPLE_RATE_HZ,
    });
  });

  it('lasts just under 30 s', () => {
    expect(samples.length / SAMPLE_RATE_HZ).toBe(28.8);
  });

  it('peaks at least 1 dB below full scale', () => {
    expect(20 * Math.log10(findPeak(samples))).toBeLessThan(-1);
  });

  it('has an RMS level above -10 dBFS', () => {
    expect(10 * Math.log10(calculateEnergy(samples) / samples.length)).toBeGreaterThan(-10);
  });

  it('has over 95% of its energy between 500 Hz and 4 kHz', () => {
    expect(calculateBandShare(samples, 500, 4_000)).toBeGreaterThan(0.95);
  });

  it('fades to silence at the loop point', () => {
    const samplesAtLoopPoint = Float64Array.of(...samples.subarray(-20), samples[0]);

    expect(findPeak(samplesAtLoopPoint)).toBe(0);
  });
});

it('rebuilds the committed default ringtone byte for byte', () => {
  expect(readFileSync(getRingtonePath(1)).equals(encodeRingtone(1))).toBe(true);
});

describe('parseBars', () => {
  it('holds tied notes and skips rests', () => {
    expect(parseBars(['A5 - . A6'], 4)).toEqual([
      { frequencyHz: expect.closeTo(880), startSeconds: 0, lengthSeconds: 2 },
      { frequencyHz: expect.closeTo(1_760), startSeconds: 3, lengthSeconds: 1 },
    ]);
  });

  it('names an unknown pitch in its error', () => {
    expect(() => parseBars(['H5'], 1)).toThrow('received "H5"');
  });
});
