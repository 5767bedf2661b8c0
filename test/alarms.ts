import type { FakeServices } from '@/dev/FakeServices';
import type { Alarm, AlarmDraft } from '@/domain/alarms/alarm';
import { FREE_CHOICES } from '@/domain/alarms/paidChoices';
import { createSession, type RingSession } from '@/domain/ringing/ringSession';
import { ALARMS_COLLECTION, RECENT_SESSIONS_COLLECTION } from '@/store/alarms/collections';

import { seedRecords } from './device';

/** A daily 07:00 alarm with no label. */
export function buildDraft(overrides: Partial<AlarmDraft> = {}): AlarmDraft {
  return {
    id: 'alarm-1',
    hour: 7,
    minute: 0,
    repeat: 'daily',
    days: [],
    label: '',
    ...FREE_CHOICES,
    ...overrides,
  };
}

/** An enabled daily 07:00 alarm. A launch schedules it for its next occurrence. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    ...buildDraft(),
    enabled: true,
    systemAlarmIds: [],
    createdAt: '2027-01-01T12:00:00.000Z',
    nextDueLocal: null,
    isOverLimit: false,
    disabledReason: null,
    ...overrides,
  };
}

/** `alarm-1` at 07:00, `alarm-2` at 07:05 and so on, oldest first. */
export function buildAlarms(alarmCount: number, overrides: Partial<Alarm> = {}) {
  return Array.from({ length: alarmCount }, (_, index) =>
    buildAlarm({
      id: `alarm-${index + 1}`,
      hour: (7 + Math.floor(index / 12)) % 24,
      minute: (index % 12) * 5,
      createdAt: new Date(Date.UTC(2027, 0, 1, 12, index)).toISOString(),
      ...overrides,
    }),
  );
}

/** The ringing session of `alarm-1` on Monday 2027-01-11 at 07:00. */
export function buildSession(overrides: Partial<RingSession> = {}): RingSession {
  const { alarmId = 'alarm-1', dueLocal = '2027-01-11T07:00' } = overrides;
  const session = createSession({ alarmId, dueLocal }, '', FREE_CHOICES);
  return { ...session, state: 'ringing', lastActiveAt: session.firedAt, ...overrides };
}

export function seedAlarms(device: FakeServices, alarms: Alarm[]) {
  seedRecords(device, ALARMS_COLLECTION, alarms);
}

export function seedSessions(device: FakeServices, sessions: RingSession[]) {
  seedRecords(device, RECENT_SESSIONS_COLLECTION, sessions);
}

/** Returns what the user hears, whether the system or the app plays it. Null is silence. */
export function getAlarmPlayback(device: FakeServices) {
  return device.scheduler.getPlayback() ?? device.ringtonePlayer.playback;
}
