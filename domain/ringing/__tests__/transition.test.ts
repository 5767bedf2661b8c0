import { FREE_CHOICES } from '../../alarms/paidChoices';
import { createSession, type RingSession } from '../ringSession';
import { type SessionEvent, transitionSession } from '../transition';

const STATES = ['scheduled', 'ringing', 'snoozedBySwipe', 'dismissed', 'missed'] as const;
const COMPLETED_AT = new Date('2027-01-11T06:00:42Z');
const NEW_SESSION = createSession({ alarmId: 'alarm-1', dueLocal: '2027-01-11T07:00' }, '', FREE_CHOICES);
const RINGING_SESSION: RingSession = { ...NEW_SESSION, state: 'ringing', lastActiveAt: NEW_SESSION.firedAt };

describe('transitionSession', () => {
  it.each<[SessionEvent, string[]]>([
    [{ type: 'fired' }, ['ringing', 'ringing', 'ringing', 'dismissed', 'missed']],
    [
      { type: 'stopped', stopCount: 1 },
      ['scheduled', 'snoozedBySwipe', 'snoozedBySwipe', 'dismissed', 'missed'],
    ],
    [
      { type: 'holdCompleted', completedAt: COMPLETED_AT },
      ['scheduled', 'dismissed', 'dismissed', 'dismissed', 'missed'],
    ],
    [{ type: 'abandoned' }, ['scheduled', 'missed', 'missed', 'dismissed', 'missed']],
    [{ type: 'timedOut' }, ['missed', 'missed', 'missed', 'dismissed', 'missed']],
  ])('follows the transition table for %j', (event, expectedStates) => {
    const states = STATES.map((state) => transitionSession({ ...RINGING_SESSION, state }, event).state);

    expect(states).toEqual(expectedStates);
  });

  it('records when the hold completed', () => {
    const session = transitionSession(RINGING_SESSION, { type: 'holdCompleted', completedAt: COMPLETED_AT });

    expect(session.dismissedAt).toBe('2027-01-11T06:00:42.000Z');
  });

  it('ignores a stop that it has already counted', () => {
    const session = { ...RINGING_SESSION, reRingCount: 1 };

    expect(transitionSession(session, { type: 'stopped', stopCount: 1 })).toBe(session);
  });

  it('reopens a session that was missed without having rung', () => {
    expect(transitionSession({ ...NEW_SESSION, state: 'missed' }, { type: 'fired' }).state).toBe('ringing');
  });
});
