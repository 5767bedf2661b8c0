import type { Instrument } from './instruments';
import { type Note, parseBars } from './notation';
import type { Score } from './scores';

/** The lowest standard rate that covers the 500 Hz to 4 kHz band of a phone speaker with a margin. */
export const SAMPLE_RATE_HZ = 11_025;
/** iOS replaces a notification sound of 30 s or more with its default. */
const DURATION_SECONDS = 28.8;
/** Partials above this are omitted, because they would alias. */
const MAX_PARTIAL_HZ = 5_000;
const VIBRATO_RATE_HZ = 5.2;

export function synthesizeScore(score: Score): Float64Array {
  const samples = new Float64Array(countSamples(DURATION_SECONDS));

  for (const { instrument, gain, phrases } of score) {
    for (const note of parseBars(phrases.flat(), DURATION_SECONDS)) {
      const startIndex = countSamples(note.startSeconds);
      synthesizeNote(note, instrument).forEach((sample, index) => {
        samples[startIndex + index] += gain * sample;
      });
    }
  }
  return samples;
}

function synthesizeNote({ frequencyHz, lengthSeconds }: Note, instrument: Instrument): Float64Array {
  const { attackSeconds, releaseSeconds, vibratoDepth } = instrument;
  const partials = instrument.partials.filter(({ ratio }) => ratio * frequencyHz <= MAX_PARTIAL_HZ);
  const endSeconds = lengthSeconds + releaseSeconds;
  const samples = new Float64Array(countSamples(endSeconds));
  let phase = 0;

  for (let index = 0; index < samples.length; index += 1) {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(seconds / attackSeconds, 1, (endSeconds - seconds) / releaseSeconds);
    for (const { ratio, gain, decaySeconds } of partials) {
      samples[index] += envelope * gain * Math.exp(-seconds / decaySeconds) * Math.sin(ratio * phase);
    }

    const vibrato = 1 + vibratoDepth * Math.sin(2 * Math.PI * VIBRATO_RATE_HZ * seconds);
    phase += (2 * Math.PI * frequencyHz * vibrato) / SAMPLE_RATE_HZ;
  }
  return samples;
}

function countSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}
