import { subDays } from 'date-fns/subDays';

import { type Alarm, disableAlarm } from '../alarms/alarm';
import { toInstant } from '../alarms/localDateTime';
import { getNextDueLocal } from '../alarms/occurrence';
import { getSessionId, hasSessionEnded, type RingSession, type SessionKey } from './ringSession';

type SessionsById = ReadonlyMap<string, RingSession>;

/** Bounds the work of a launch after the app has been closed for a long time. */
const MAX_LOOKBACK_DAYS = 31;

/** Lists the occurrences of `alarm` from its `nextDueLocal` up to `now`. */
export function listDueOccurrences(alarm: Alarm, now: Date): SessionKey[] {
  const { id: alarmId, nextDueLocal } = alarm;
  if (!alarm.enabled || nextDueLocal === null || toInstant(nextDueLocal) > now) return [];
  if (alarm.repeat === 'once') return [{ alarmId, dueLocal: nextDueLocal }];

  const lookbackStart = subDays(now, MAX_LOOKBACK_DAYS);
  const occurrences: SessionKey[] = [];
  let dueLocal =
    toInstant(nextDueLocal) > lookbackStart ? nextDueLocal : getNextDueLocal(alarm, lookbackStart);
  while (toInstant(dueLocal) <= now) {
    occurrences.push({ alarmId, dueLocal });
    dueLocal = getNextDueLocal(alarm, toInstant(dueLocal));
  }
  return occurrences;
}

/**
 * Moves each enabled alarm on to its next occurrence and disables finished one-time alarms. `sessions` must
 * already cover the occurrences up to `now`.
 */
export function advanceAlarms(
  alarms: readonly Alarm[],
  sessions: readonly RingSession[],
  now: Date,
): Alarm[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return alarms.map((alarm) => (alarm.enabled ? advanceAlarm(alarm, sessionsById, now) : alarm));
}

function advanceAlarm(alarm: Alarm, sessionsById: SessionsById, now: Date): Alarm {
  const findSession = (dueLocal: string): RingSession | undefined =>
    sessionsById.get(getSessionId({ alarmId: alarm.id, dueLocal }));

  if (alarm.repeat === 'once' && alarm.nextDueLocal !== null) {
    const session = findSession(alarm.nextDueLocal);
    if (session) return hasSessionEnded(session) ? disableAlarm(alarm) : alarm;
    if (toInstant(alarm.nextDueLocal) <= now) return disableAlarm(alarm);
  }

  // After the clock moves back, an occurrence that already has a session can lie ahead again.
  let nextDueLocal = getNextDueLocal(alarm, now);
  while (findSession(nextDueLocal)) nextDueLocal = getNextDueLocal(alarm, toInstant(nextDueLocal));
  return { ...alarm, nextDueLocal };
}
