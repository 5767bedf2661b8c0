import { includesSession, type SessionKey } from '../../ringing/ringSession';
import type { Alarm } from '../alarm';
import type { PendingTrigger, Trigger } from './trigger';

export function listTriggerIds(alarms: readonly Alarm[]): string[] {
  return alarms.flatMap(({ systemAlarmIds }) => systemAlarmIds);
}

/** Sets each alarm's `systemAlarmIds` to those of its triggers that are among `pendingIds`. */
export function recordTriggerIds(
  alarms: Alarm[],
  triggers: Trigger[],
  pendingIds: ReadonlySet<string>,
): Alarm[] {
  const idsByAlarm = new Map(alarms.map(({ id, systemAlarmIds }) => [id, new Set(systemAlarmIds)]));
  for (const { id, alarmId, requiredBy } of triggers) {
    [alarmId, ...requiredBy].forEach((ownerId) => idsByAlarm.get(ownerId)?.add(id));
  }
  return alarms.map((alarm) => ({
    ...alarm,
    systemAlarmIds: [...(idsByAlarm.get(alarm.id) ?? [])].filter((id) => pendingIds.has(id)),
  }));
}

/**
 * Returns the triggers to treat as pending, given those that the scheduler `listed`:
 *
 * - A planned trigger that is unconfirmed is left out, so that it is scheduled again.
 * - iOS lists no system trigger while the alarm permission is revoked. The unplanned ones are added, so that
 *   they are cancelled and cannot return with the permission.
 */
export function inferPendingTriggers(
  listed: PendingTrigger[],
  planned: Trigger[],
  knownIds: ReadonlySet<string>,
): PendingTrigger[] {
  const listedIds = new Set(listed.map(({ id }) => id));
  const plannedIds = new Set(planned.map(({ id }) => id));
  const unlistedIds = [...knownIds].filter((id) => !listedIds.has(id) && !plannedIds.has(id));
  return [
    ...listed.filter(({ id, isUnconfirmed }) => !(isUnconfirmed && plannedIds.has(id))),
    ...unlistedIds.map((id) => ({ id, mode: 'system' as const })),
  ];
}

/** Returns the ids of the triggers that may ring for `openSessions`. Cancelling one could end the alert. */
export function findRingingTriggerIds(
  pending: PendingTrigger[],
  alarms: Alarm[],
  openSessions: SessionKey[],
): Set<string> {
  if (openSessions.length === 0) return new Set();

  const ringingAlarms = alarms.filter(({ id }) => openSessions.some(({ alarmId }) => alarmId === id));
  const idsOfRingingAlarms = new Set(listTriggerIds(ringingAlarms));
  const idsOfAllAlarms = new Set(listTriggerIds(alarms));

  const mayBeRinging = ({ id, mode, session }: PendingTrigger): boolean => {
    // The trigger of a test alarm belongs to no alarm.
    if (mode === 'system') return idsOfRingingAlarms.has(id) || !idsOfAllAlarms.has(id);
    return session !== undefined && includesSession(openSessions, session);
  };
  return new Set(pending.filter(mayBeRinging).map(({ id }) => id));
}
