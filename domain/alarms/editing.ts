import isEqual from 'fast-deep-equal';

import type { AlarmDraft } from './alarm';
import { normalizeLabel } from './label';
import { getRepeatDays, type RepeatRule } from './repeat';

/** Adds or removes an ISO `weekday`. A named repeat mode becomes `custom`, starting from its days. */
export function toggleWeekday(rule: RepeatRule, weekday: number): RepeatRule {
  const days = getRepeatDays(rule);
  return {
    repeat: 'custom',
    days: days.includes(weekday) ? days.filter((day) => day !== weekday) : [...days, weekday],
  };
}

/** Ignores the differences that saving removes. */
export function areDraftsEqual(first: AlarmDraft, second: AlarmDraft): boolean {
  return isEqual(normalizeDraft(first), normalizeDraft(second));
}

function normalizeDraft(draft: AlarmDraft): AlarmDraft {
  return { ...draft, days: getRepeatDays(draft), label: normalizeLabel(draft.label) };
}
