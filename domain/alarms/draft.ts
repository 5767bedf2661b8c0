import { nanoid } from 'nanoid/non-secure';

import { type Alarm, type AlarmDraft, alarmDraftSchema } from './alarm';
import { isLabelTooLong, normalizeLabel } from './label';
import { getNextDueLocal } from './occurrence';
import { FREE_CHOICES } from './paidChoices';
import { getRepeatDays } from './repeat';

export interface DraftErrors {
  time?: 'outOfRange';
  days?: 'noDays';
  label?: 'tooLong';
  avatarId?: 'unknown';
  ringtoneId?: 'unknown';
}

/** Returns the draft of a new alarm, with a new id. */
export function createAlarmDraft(): AlarmDraft {
  return { id: nanoid(), hour: 7, minute: 0, repeat: 'once', days: [], label: '', ...FREE_CHOICES };
}

export function toAlarmDraft(alarm: Alarm): AlarmDraft {
  return alarmDraftSchema.parse(alarm);
}

/** Returns null if `draft` is valid. */
export function findDraftErrors(draft: AlarmDraft): DraftErrors | null {
  const isInvalid = (field: keyof AlarmDraft): boolean =>
    !alarmDraftSchema.shape[field].safeParse(draft[field]).success;

  const errors: DraftErrors = {};
  if (isInvalid('hour') || isInvalid('minute')) errors.time = 'outOfRange';
  if (draft.repeat === 'custom' && getRepeatDays(draft).length === 0) errors.days = 'noDays';
  if (isLabelTooLong(draft.label)) errors.label = 'tooLong';
  if (isInvalid('avatarId')) errors.avatarId = 'unknown';
  if (isInvalid('ringtoneId')) errors.ringtoneId = 'unknown';
  return Object.keys(errors).length > 0 ? errors : null;
}

/** Returns the enabled alarm that a valid `draft` describes. `saved` is the alarm that it replaces, if any. */
export function applyDraft(draft: AlarmDraft, saved: Alarm | undefined, now: Date): Alarm {
  return {
    ...draft,
    days: getRepeatDays(draft),
    label: normalizeLabel(draft.label),
    enabled: true,
    systemAlarmIds: saved?.systemAlarmIds ?? [],
    createdAt: saved?.createdAt ?? now.toISOString(),
    nextDueLocal: getNextDueLocal(draft, now),
    isOverLimit: false,
    disabledReason: null,
  };
}
