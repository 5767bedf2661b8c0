import { millisecondsInMinute } from 'date-fns/constants';

import { FRAME_GAP_TIMEOUT_MS } from '@/recognition/challenge/hold';

export const EMERGENCY_SENTENCE = 'My eyes are wide open, so stop this alarm without a photo.';

const REQUIRED_RETRY_COUNT = 3;
const REQUIRED_ATTEMPT_MS = 5 * millisecondsInMinute;

/** How long somebody has tried to stop the alarm. Only time with a face in view counts. */
interface AttemptTimer {
  elapsedMs: number;
  /** Capture time of the latest frame on a monotonic clock. */
  lastFrameAtMs: number;
}

export const INITIAL_ATTEMPT_TIMER: AttemptTimer = { elapsedMs: 0, lastFrameAtMs: -Infinity };

/** Returns the timer after one more frame. Time without frames, as in the background, does not count. */
export function advanceAttemptTimer(
  timer: AttemptTimer,
  hasFace: boolean,
  capturedAtMs: number,
): AttemptTimer {
  const intervalMs = capturedAtMs - timer.lastFrameAtMs;
  const isCounted = hasFace && intervalMs < FRAME_GAP_TIMEOUT_MS;
  return { elapsedMs: timer.elapsedMs + (isCounted ? intervalMs : 0), lastFrameAtMs: capturedAtMs };
}

export function hasExhaustedAttempts({ elapsedMs }: AttemptTimer): boolean {
  return elapsedMs >= REQUIRED_ATTEMPT_MS;
}

/** `failureCount` counts the first failure of the camera or a model, and every failed retry after it. */
export function hasExhaustedRetries(failureCount: number): boolean {
  return failureCount > REQUIRED_RETRY_COUNT;
}

function normalizeSentence(text: string): string {
  // NFKC converts the full-width letters of East Asian keyboards.
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Ignores letter case, spacing and punctuation. */
export function matchesEmergencySentence(typedText: string): boolean {
  return normalizeSentence(typedText) === normalizeSentence(EMERGENCY_SENTENCE);
}
