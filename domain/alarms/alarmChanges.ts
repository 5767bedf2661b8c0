import type { FeatureAccess, PaidFeature } from '../membership/featureAccess';
import { type Alarm, type AlarmDraft, disableAlarm } from './alarm';
import { applyDraft, type DraftErrors, findDraftErrors } from './draft';
import { findLockedFeature } from './paidChoices';

export type AlarmRejection =
  | { status: 'invalid'; errors: DraftErrors }
  /** A new alarm at the limit, or an attempt to save or enable an alarm with `isOverLimit`. */
  | { status: 'limitReached' }
  | { status: 'featureLocked'; feature: PaidFeature };

export type AlarmChange = { status: 'accepted'; alarms: Alarm[] } | AlarmRejection;

export function upsertAlarm(
  alarms: Alarm[],
  draft: AlarmDraft,
  access: FeatureAccess,
  now: Date,
): AlarmChange {
  const errors = findDraftErrors(draft);
  if (errors) return { status: 'invalid', errors };

  const saved = alarms.find(({ id }) => id === draft.id);
  if (saved ? saved.isOverLimit : alarms.length >= access.alarmLimit) return { status: 'limitReached' };

  const feature = findLockedFeature(draft, saved, access);
  if (feature) return { status: 'featureLocked', feature };

  return acceptAlarm(alarms, applyDraft(draft, saved, now));
}

export function updateEnabledState(
  alarms: Alarm[],
  alarmId: string,
  isEnabled: boolean,
  now: Date,
): AlarmChange {
  const alarm = alarms.find(({ id }) => id === alarmId);
  if (!alarm || alarm.enabled === isEnabled) return { status: 'accepted', alarms };
  if (alarm.isOverLimit) return { status: 'limitReached' };

  return acceptAlarm(alarms, isEnabled ? applyDraft(alarm, alarm, now) : disableAlarm(alarm));
}

export function removeAlarm(alarms: Alarm[], alarmId: string): AlarmChange {
  return { status: 'accepted', alarms: alarms.filter(({ id }) => id !== alarmId) };
}

function acceptAlarm(alarms: Alarm[], alarm: Alarm): AlarmChange {
  return { status: 'accepted', alarms: [...alarms.filter(({ id }) => id !== alarm.id), alarm] };
}
