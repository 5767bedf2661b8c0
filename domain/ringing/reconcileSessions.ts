import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { listDueOccurrences } from './dueOccurrences';
import {
  createSession,
  getSessionId,
  hasSessionEnded,
  includesSession,
  type RingSession,
  type SessionKey,
} from './ringSession';
import type { SchedulerSnapshot } from './schedulerSnapshot';
import { isTestSession } from './testSession';
import { canSessionRing, transitionSession } from './transition';
import type { Alarm } from '../alarms/alarm';
import { getTimePart, toInstant } from '../alarms/localDateTime';
import { FREE_CHOICES, getEffectiveChoices } from '../alarms/paidChoices';
import type { FeatureAccess } from '../membership/featureAccess';

interface SessionInput {
  alarms: readonly Alarm[];
  /** False if stored alarms could not be read, so an unknown alarm id may still be a real alarm. */
  areAlarmsComplete: boolean;
  sessions: readonly RingSession[];
  /** Null if the scheduler could not be read. No session times out then. */
  snapshot: SchedulerSnapshot | null;
  access: FeatureAccess;
  now: Date;
}

/** A session that has been silent for longer than this, with no re-ring pending, is missed. */
const SILENCE_TIMEOUT_MS = 15 * 60_000;

/** Returns `sessions` in agreement with the clock and the scheduler. It is idempotent. */
export function reconcileSessions(input: SessionInput): RingSession[] {
  const sessions = [...input.sessions, ...createNewSessions(input)].filter(
    (session) => !isVoid(session, input),
  );
  const firstActive = sessions.find((session) => isActive(session, input));

  return sessions
    .map((session) => {
      const isDue = new Date(session.firedAt) <= input.now;
      // Alarms in one minute share a trigger, so the scheduler may know only one of their sessions.
      const joinsRing = isDue && firstActive && session.firedAt >= firstActive.firedAt;
      if (isActive(session, input) || (joinsRing && !hasSessionEnded(session)))
        return keepOpen(session, input);
      return isDue && input.snapshot ? transitionSession(session, { type: 'timedOut' }) : session;
    })
    .filter((session) => !(isTestSession(session) && hasSessionEnded(session)));
}

function createNewSessions({
  alarms,
  areAlarmsComplete,
  sessions,
  snapshot,
  access,
  now,
}: SessionInput): RingSession[] {
  const alarmsById = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  const keys = [
    ...alarms.flatMap((alarm) => listDueOccurrences(alarm, now)),
    ...(snapshot?.openSessions ?? []),
  ];
  const newKeysById = new Map(keys.map((key) => [getSessionId(key), key]));
  sessions.forEach(({ id }) => newKeysById.delete(id));

  return [...newKeysById.values()]
    .flatMap((key) => {
      const alarm = alarmsById.get(key.alarmId);
      if (!alarm) return areAlarmsComplete ? [] : [createSession(key, '', FREE_CHOICES)];
      return isStale(key, alarm) ? [] : [createSession(key, alarm.label, getEffectiveChoices(alarm, access))];
    })
    .sort((first, second) => Date.parse(first.firedAt) - Date.parse(second.firedAt));
}

/** A stale key comes from a trigger that outlived an edit of its alarm. */
function isStale({ dueLocal }: SessionKey, alarm: Alarm): boolean {
  const { hour, minute } = getTimePart(dueLocal);
  return !alarm.enabled || hour !== alarm.hour || minute !== alarm.minute;
}

/** A void session is removed, because its record is known to be wrong. */
function isVoid(session: RingSession, { snapshot, now }: SessionInput): boolean {
  // Missed by a clock that was ahead and has been corrected: the occurrence is still to come.
  if (hasSessionEnded(session)) return canSessionRing(session) && toInstant(session.dueLocal) > now;
  // Ended by the user, but the outcome never reached storage.
  return includesSession(snapshot?.completedSessions ?? [], session);
}

function isActive(session: RingSession, { snapshot, now }: SessionInput): boolean {
  if (snapshot && canSessionRing(session) && includesSession(snapshot.openSessions, session)) {
    const { isAlerting, hasRepeatingReRing, reRingAt } = snapshot;
    if (isAlerting || hasRepeatingReRing || (reRingAt && !hasTimedOut(reRingAt, now))) return true;
  }
  if (hasSessionEnded(session)) return false;
  if (session.lastActiveAt !== null) return !hasTimedOut(session.lastActiveAt, now);
  return new Date(session.firedAt) <= now && !hasTimedOut(session.firedAt, now);
}

function hasTimedOut(lastSoundAt: Date | string, now: Date): boolean {
  return differenceInMilliseconds(now, lastSoundAt) > SILENCE_TIMEOUT_MS;
}

/** Replays what the scheduler reports: the first ring, the lock-screen stops, then a re-ring. */
function keepOpen(session: RingSession, { snapshot, now }: SessionInput): RingSession {
  const stopCount = snapshot?.openSessions.find((key) => getSessionId(key) === session.id)?.stopCount ?? 0;

  const opened = session.state === 'snoozedBySwipe' ? session : transitionSession(session, { type: 'fired' });
  const stopped = transitionSession(opened, { type: 'stopped', stopCount });
  const current = snapshot?.isAlerting ? transitionSession(stopped, { type: 'fired' }) : stopped;
  return { ...current, lastActiveAt: now.toISOString() };
}
