import path from 'node:path';

import { WaveFile } from 'wavefile';

import { maximizeLoudness } from './maximizeLoudness';
import { SCORES } from './scores';
import { SAMPLE_RATE_HZ, synthesizeScore } from './synthesizeScore';

const CHANNEL_COUNT = 1;
const INT16_MAX = 32_767;

/** Scheduled alarms refer to a ringtone by this file name, so it must not change between releases. */
export function getRingtonePath(ringtoneId: number): string {
  return path.resolve(__dirname, `../../assets/sounds/ringtone_${ringtoneId}.wav`);
}

/** Returns the ringtone as a 16-bit linear PCM WAV file. */
export function encodeRingtone(ringtoneId: number): Uint8Array {
  const samples = maximizeLoudness(synthesizeScore(SCORES[ringtoneId]));
  const pcmSamples = samples.map((sample) => Math.round(sample * INT16_MAX));

  const wave = new WaveFile();
  wave.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, '16', pcmSamples);
  return wave.toBuffer();
}
