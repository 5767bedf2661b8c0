import { debounceHint, INITIAL_HINT_STATE } from '../hintDebounce';
import type { HintId } from '../verdict';

function getDisplayedHint(hintsByTimeMs: Record<number, HintId | null>) {
  return Object.entries(hintsByTimeMs).reduce(
    (state, [timeMs, hint]) => debounceHint(state, hint, Number(timeMs)),
    INITIAL_HINT_STATE,
  ).displayedHint;
}

test('withholds a hint measured for 799 ms', () => {
  expect(getDisplayedHint({ 0: 'tooDark', 799: 'tooDark' })).toBeNull();
});

test('displays a hint measured for 800 ms', () => {
  expect(getDisplayedHint({ 0: 'tooDark', 800: 'tooDark' })).toBe('tooDark');
});

test('ignores single disagreeing frames even at 1 fps', () => {
  expect(
    getDisplayedHint({ 0: 'tooDark', 1000: 'tooDark', 2000: null, 3000: 'tooDark', 4000: 'moveCloser' }),
  ).toBe('tooDark');
});

test('replaces an outdated hint while the measured hints alternate', () => {
  expect(
    getDisplayedHint({ 0: 'tooDark', 800: 'tooDark', 1000: 'showHand', 1400: null, 1800: 'showHand' }),
  ).toBe('showHand');
});
