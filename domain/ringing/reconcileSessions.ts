import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { Alarm } from '../alarms/alarm';
import { getTimePart, toInstant } from '../alarms/localDateTime';
import { FREE_CHOICES, getEffectiveChoices } from '../alarms/paidChoices';
import type { FeatureAccess } from '../membership/featureAccess';
import { listDueOccurrences } from './dueOccurrences';
import {
  createSession,
  getSessionId,
  hasSessionEnded,
  includesSession,
  isSessionOpen,
  type RingSession,
  type SessionKey,
} from './ringSession';
import type { SchedulerSnapshot } from './schedulerSnapshot';
import { isTestSession } from './testSession';
import { canSessionRing, transitionSession } from './transition';

interface SessionInput {
  alarms: readonly Alarm[];
  /** False if stored alarms could not be read, so an unknown alarm id may still be a real alarm. */
  areAlarmsComplete: boolean;
  sessions: readonly RingSession[];
  /** Null if the scheduler could not be read. No session times out then. */
  snapshot: SchedulerSnapshot | null;
  /** True if this process already shows Ringing, which rules out a power-off and a force stop. */
  isRingingShown: boolean;
  access: FeatureAccess;
  now: Date;
}

/** A session with no re-ring pending is missed this long after it was due or was last known to be open. */
const SILENCE_TIMEOUT_MS = 15 * 60_000;

/** Returns `sessions` in agreement with the clock and the scheduler. It is idempotent. */
export function reconcileSessions(input: SessionInput): RingSession[] {
  const knownSessions = [...input.sessions, ...createNewSessions(input)];
  const validSessions = knownSessions.filter((session) => !isSessionInvalid(session, input));
  const firstActive = validSessions.find((session) => isSessionActive(session, input));
  const updatedSessions = validSessions.map((session) => updateSession(session, firstActive, input));

  return endSupersededSessions(updatedSessions).filter(
    (session) => !(isTestSession(session) && hasSessionEnded(session)),
  );
}

function updateSession(
  session: RingSession,
  firstActive: RingSession | undefined,
  input: SessionInput,
): RingSession {
  if (isSessionActive(session, input)) return replaySchedulerEvents(session, input);
  if (hasSessionEnded(session) || new Date(session.firedAt) > input.now) return session;

  // Alarms in one minute share a trigger, so the scheduler may know only one of their sessions.
  if (firstActive && session.firedAt >= firstActive.firedAt) return replaySchedulerEvents(session, input);
  return input.snapshot ? transitionSession(session, { type: 'timedOut' }) : session;
}

/** A session that is still open at its alarm's next occurrence is missed, so one V-sign counts for one day. */
function endSupersededSessions(sessions: RingSession[]): RingSession[] {
  const openSessions = sessions.filter(isSessionOpen);

  return sessions.map((session) => {
    const isSuperseded = openSessions.some(
      ({ alarmId, dueLocal }) => alarmId === session.alarmId && dueLocal > session.dueLocal,
    );
    return isSuperseded ? transitionSession(session, { type: 'timedOut' }) : session;
  });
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
      if (isKeyStale(key, alarm)) return [];
      return [createSession(key, alarm.label, getEffectiveChoices(alarm, access))];
    })
    .sort((first, second) => Date.parse(first.firedAt) - Date.parse(second.firedAt));
}

/** A stale key comes from a trigger that an edit of its alarm failed to cancel. */
function isKeyStale({ dueLocal }: SessionKey, alarm: Alarm): boolean {
  const { hour, minute } = getTimePart(dueLocal);
  return !alarm.enabled || hour !== alarm.hour || minute !== alarm.minute;
}

function isSessionInvalid(session: RingSession, { snapshot, now }: SessionInput): boolean {
  // Missed by a clock that was ahead and has been corrected: the occurrence is still to come.
  if (hasSessionEnded(session)) return canSessionRing(session) && toInstant(session.dueLocal) > now;
  // Ended by the user, but the outcome never reached storage.
  return includesSession(snapshot?.completedSessions ?? [], session);
}

function isSessionActive(session: RingSession, { snapshot, isRingingShown, now }: SessionInput): boolean {
  if (isRingingShown && isSessionOpen(session)) return true;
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

/** Returns `session` open, after the first ring, the lock-screen stops and a re-ring, in that order. */
function replaySchedulerEvents(session: RingSession, { snapshot, now }: SessionInput): RingSession {
  const stopCount = snapshot?.openSessions.find((key) => getSessionId(key) === session.id)?.stopCount ?? 0;

  const opened = session.state === 'snoozedBySwipe' ? session : transitionSession(session, { type: 'fired' });
  const stopped = transitionSession(opened, { type: 'stopped', stopCount });
  const current = snapshot?.isAlerting ? transitionSession(stopped, { type: 'fired' }) : stopped;
  return { ...current, lastActiveAt: now.toISOString() };
}
