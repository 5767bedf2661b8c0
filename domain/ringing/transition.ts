import { hasSessionEnded, isSessionOpen, type RingSession } from './ringSession';

export type SessionEvent =
  | { type: 'fired' }
  /** `stopCount` is the total of lock-screen stops, so reporting one stop twice changes nothing. */
  | { type: 'stopped'; stopCount: number }
  | { type: 'holdCompleted'; completedAt: Date }
  | { type: 'abandoned' }
  | { type: 'timedOut' };

/**
 * Returns the session after `event`. An event outside this table returns `session` itself.
 *
 * | Event         | From                                                  | To             |
 * | ------------- | ----------------------------------------------------- | -------------- |
 * | fired         | scheduled, snoozedBySwipe, missed without having rung | ringing        |
 * | stopped       | ringing, snoozedBySwipe                               | snoozedBySwipe |
 * | holdCompleted | ringing, snoozedBySwipe                               | dismissed      |
 * | abandoned     | ringing, snoozedBySwipe                               | missed         |
 * | timedOut      | scheduled, ringing, snoozedBySwipe                    | missed         |
 */
export function transitionSession(session: RingSession, event: SessionEvent): RingSession {
  switch (event.type) {
    case 'fired':
      return canSessionRing(session) && session.state !== 'ringing'
        ? { ...session, state: 'ringing' }
        : session;
    case 'stopped':
      return isSessionOpen(session) && event.stopCount > session.reRingCount
        ? { ...session, state: 'snoozedBySwipe', reRingCount: event.stopCount }
        : session;
    case 'holdCompleted':
      return isSessionOpen(session)
        ? { ...session, state: 'dismissed', dismissedAt: event.completedAt.toISOString() }
        : session;
    case 'abandoned':
      return isSessionOpen(session) ? { ...session, state: 'missed' } : session;
    case 'timedOut':
      return hasSessionEnded(session) ? session : { ...session, state: 'missed' };
  }
}

/** A session that was missed without having rung can still ring, because iOS sometimes fires late. */
export function canSessionRing(session: RingSession): boolean {
  return !hasSessionEnded(session) || (session.state === 'missed' && session.lastActiveAt === null);
}
