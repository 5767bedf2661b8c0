import { millisecondsInSecond } from 'date-fns/constants';

/** When a face first appears, the volume drops for this long so that it disturbs other sleepers less. */
export const QUIET_PERIOD_MS = 20_000;
export const QUIET_VOLUME = 0.3;
export const FULL_VOLUME = 1;

/** Returns the whole seconds left, rounded up. It is 0 outside the quiet period. */
export function getQuietSeconds(endsAt: Date | null, now: Date): number {
  const remainingMs = endsAt === null ? 0 : endsAt.getTime() - now.getTime();
  // More than a whole period remains only if the clock was set back, which must not prolong it.
  return remainingMs > 0 && remainingMs <= QUIET_PERIOD_MS
    ? Math.ceil(remainingMs / millisecondsInSecond)
    : 0;
}
