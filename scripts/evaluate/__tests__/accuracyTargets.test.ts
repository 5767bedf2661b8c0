import { findMissedTargets } from '../accuracyTargets';

const GESTURE_RATES = { recall: 0.98, falseAcceptRate: 0.005, doubleCountedHands: 0 };
const FACE_RATES = { ownerAcceptRate: 0.98, strangerAcceptRate: 0.0005 };

function buildReport<Rates>(rates: Rates, overrides: Partial<Rates> = {}) {
  return { ...rates, ...overrides, rolled: rates, dark: rates, blurred: rates };
}

test('figures exactly at their targets pass', () => {
  expect(findMissedTargets({ gestures: buildReport(GESTURE_RATES), faces: buildReport(FACE_RATES) })).toEqual(
    [],
  );
});

test.each([
  ['recall', 0.979],
  ['falseAcceptRate', 0.006],
  ['falseAcceptRate', NaN],
  ['doubleCountedHands', 1],
])('%s of %d is a miss', (name, value) => {
  const report = { gestures: buildReport(GESTURE_RATES, { [name]: value }), faces: buildReport(FACE_RATES) };

  expect(findMissedTargets(report)).toEqual([expect.stringContaining(name)]);
});
