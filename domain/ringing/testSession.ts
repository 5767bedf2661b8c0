import { addSeconds } from 'date-fns/addSeconds';
import { startOfSecond } from 'date-fns/startOfSecond';
import { nanoid } from 'nanoid/non-secure';

import { toLocalDateTime } from '../alarms/localDateTime';
import { FREE_CHOICES } from '../alarms/paidChoices';
import { createSession, type RingSession, type SessionKey } from './ringSession';

/** Long enough to lock the phone first. */
export const TEST_ALARM_DELAY_SECONDS = 10;

const TEST_ALARM_ID_PREFIX = 'test:';

export function createTestSession(now: Date): RingSession {
  // A notification trigger has a resolution of one second.
  const dueAt = startOfSecond(addSeconds(now, TEST_ALARM_DELAY_SECONDS));
  const key = { alarmId: `${TEST_ALARM_ID_PREFIX}${nanoid()}`, dueLocal: toLocalDateTime(dueAt) };
  return { ...createSession(key, 'Test alarm', FREE_CHOICES), firedAt: dueAt.toISOString() };
}

export function isTestSession({ alarmId }: SessionKey): boolean {
  return alarmId.startsWith(TEST_ALARM_ID_PREFIX);
}
