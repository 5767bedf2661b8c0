import isEqual from 'fast-deep-equal';

import type { AlarmDraft } from './alarm';
import { normalizeLabel } from './label';
import { findRepeatMode, getRepeatDays, type RepeatRule } from './repeat';

/** Adds or removes an ISO `weekday`, and selects the repeat mode that has the resulting days. */
export function toggleWeekday(rule: RepeatRule, weekday: number): RepeatRule {
  const previousDays = getRepeatDays(rule);
  const days = previousDays.includes(weekday)
    ? previousDays.filter((day) => day !== weekday)
    : [...previousDays, weekday].sort();
  // No days is a validation error, not a one-time alarm.
  return { repeat: days.length === 0 ? 'custom' : findRepeatMode(days), days };
}

/** Ignores the differences that saving removes. */
export function areDraftsEqual(first: AlarmDraft, second: AlarmDraft): boolean {
  return isEqual(normalizeDraft(first), normalizeDraft(second));
}

function normalizeDraft(draft: AlarmDraft): AlarmDraft {
  return { ...draft, days: getRepeatDays(draft), label: normalizeLabel(draft.label) };
}
