import type { AlarmDraft } from './alarm';
import { createAlarmDraft } from './draft';

// A tint tells apart alarms that share the default avatar. It depends only on the last character of the alarm's
// id, so it never changes and is also known wherever only the id is.

const TINT_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8'];

/** Returns 0 to 7. */
export function getTintIndex(alarmId: string): number {
  return Math.max(0, TINT_DIGITS.indexOf(alarmId.slice(-1)));
}

/** Returns the draft of a new alarm, with the tint that `alarms` use least. */
export function createTintedDraft(alarms: readonly AlarmDraft[]): AlarmDraft {
  const useCounts = TINT_DIGITS.map(
    (_, index) => alarms.filter(({ id }) => getTintIndex(id) === index).length,
  );
  const digit = TINT_DIGITS[useCounts.indexOf(Math.min(...useCounts))];
  const draft = createAlarmDraft();
  return { ...draft, id: `${draft.id}${digit}` };
}
