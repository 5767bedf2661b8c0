import { advanceHold, type Hold, isHoldComplete } from '../hold';

function addMatchingFrames(captureTimesMs: number[], initialHold: Hold | null = null) {
  return captureTimesMs.reduce((hold, timeMs) => advanceHold(hold, true, timeMs), initialHold);
}

test('matching frames that span 999 ms do not complete a hold', () => {
  expect(isHoldComplete(addMatchingFrames([5000, 5500, 5999]))).toBe(false);
});

test.each([1, 2, 4, 30])('matching frames that span 1,000 ms at %d fps complete a hold', (frameRate) => {
  const captureTimesMs = Array.from({ length: frameRate + 1 }, (_, index) => (1000 * index) / frameRate);

  expect(isHoldComplete(addMatchingFrames(captureTimesMs))).toBe(true);
});

test('a non-matching frame restarts the hold', () => {
  const interrupted = advanceHold(addMatchingFrames([0, 500]), false, 600);

  const hold = addMatchingFrames([700, 1699], interrupted);

  expect(isHoldComplete(hold)).toBe(false);
});

test('a gap of 2,999 ms between frames continues the hold', () => {
  expect(isHoldComplete(addMatchingFrames([0, 2999]))).toBe(true);
});

test('a gap of 3,000 ms between frames restarts the hold', () => {
  expect(addMatchingFrames([0, 3000])).toEqual({ firstFrameAtMs: 3000, lastFrameAtMs: 3000 });
});
