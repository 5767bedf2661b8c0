import {
  advanceAttemptTimer,
  EMERGENCY_SENTENCE,
  hasExhaustedAttempts,
  hasExhaustedRetries,
  INITIAL_ATTEMPT_TIMER,
  matchesEmergencySentence,
} from '../emergencyStop';

describe('advanceAttemptTimer', () => {
  const timer = { elapsedMs: 60_000, lastFrameAtMs: 100_000 };

  it('starts at zero on the first frame', () => {
    expect(advanceAttemptTimer(INITIAL_ATTEMPT_TIMER, true, 500).elapsedMs).toBe(0);
  });

  it('adds the interval before a frame with a face', () => {
    expect(advanceAttemptTimer(timer, true, 100_400).elapsedMs).toBe(60_400);
  });

  it('pauses while no face is in view', () => {
    expect(advanceAttemptTimer(timer, false, 100_400)).toEqual({ elapsedMs: 60_000, lastFrameAtMs: 100_400 });
  });

  it('pauses while no frames arrive', () => {
    expect(advanceAttemptTimer(timer, true, 103_000).elapsedMs).toBe(60_000);
  });
});

it.each([
  [299_999, false],
  [300_000, true],
])('hasExhaustedAttempts after %i ms is %s', (elapsedMs, expected) => {
  expect(hasExhaustedAttempts({ elapsedMs, lastFrameAtMs: 0 })).toBe(expected);
});

it.each([
  [3, false],
  [4, true],
])('hasExhaustedRetries after %i failures is %s', (failureCount, expected) => {
  expect(hasExhaustedRetries(failureCount)).toBe(expected);
});

describe('matchesEmergencySentence', () => {
  it.each([
    EMERGENCY_SENTENCE,
    'MY EYES ARE WIDE OPEN SO STOP THIS ALARM WITHOUT A PHOTO',
    '  my eyes are wide-open,so stop this\nalarm with out a photo!! ',
    '“My eyes are wide open，so stop this alarm without a ｐｈｏｔｏ。”',
  ])('accepts %j', (typedText) => {
    expect(matchesEmergencySentence(typedText)).toBe(true);
  });

  it.each(['', '...', 'My eyes are wide open', `${EMERGENCY_SENTENCE} Please`])('rejects %j', (typedText) => {
    expect(matchesEmergencySentence(typedText)).toBe(false);
  });
});
