export const HOLD_DURATION_MS = 1000;

/** A hold ends after this long without a frame. */
export const FRAME_GAP_TIMEOUT_MS = 3000;

/** A run of consecutive matching frames. Times are capture times on a monotonic clock. */
export interface Hold {
  firstFrameAtMs: number;
  lastFrameAtMs: number;
}

/** Returns the hold after one more frame. Null means no hold; pass null to reset it, as on backgrounding. */
export function advanceHold(hold: Hold | null, isMatching: boolean, capturedAtMs: number): Hold | null {
  if (!isMatching) return null;
  const isContinued = hold !== null && capturedAtMs - hold.lastFrameAtMs < FRAME_GAP_TIMEOUT_MS;
  return { firstFrameAtMs: isContinued ? hold.firstFrameAtMs : capturedAtMs, lastFrameAtMs: capturedAtMs };
}

export function isHoldComplete(hold: Hold | null): boolean {
  return hold !== null && hold.lastFrameAtMs - hold.firstFrameAtMs >= HOLD_DURATION_MS;
}
