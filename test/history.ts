import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { toMonth } from '@/domain/localDate';
import { createWakePhoto } from '@/domain/photos/wakePhoto';
import { archivedSessionSchema } from '@/domain/ringing/ringSession';
import { getSessionArchive } from '@/store/alarms/collections';

import { buildAlarms, buildSession, seedAlarms, seedSessions } from './alarms';
import { seedRecords } from './device';
import { seedFaceProfile } from './faces';
import { seedPlan } from './membership';
import { seedPhotos } from './photos';

export const USUAL_SIZE = { alarmCount: 10, photoCount: 365 };
export const TENFOLD_SIZE = { alarmCount: 100, photoCount: 3650 };

/** As long as a generated id, so that the stored sizes are realistic. */
const ALARM_ID = 'a'.repeat(21);
const RECENT_SESSION_COUNT = 100;

/** An SVIP member with weekday alarms who has woken up on every day up to 2027-01-10. */
export function seedHistory(device: FakeServices, { alarmCount, photoCount }: typeof USUAL_SIZE) {
  const sessions = buildDailyPhotos('2027-01-10', photoCount).map(({ date, takenAt }) =>
    buildSession({
      alarmId: ALARM_ID,
      dueLocal: `${date}T06:30`,
      state: 'dismissed',
      dismissedAt: new Date(takenAt).toISOString(),
    }),
  );
  const archivedSessions = sessions
    .slice(0, -RECENT_SESSION_COUNT)
    .map((session) => archivedSessionSchema.parse(session));
  for (const month of new Set(archivedSessions.map(({ dueLocal }) => toMonth(dueLocal)))) {
    seedRecords(
      device,
      getSessionArchive(month),
      archivedSessions.filter(({ dueLocal }) => dueLocal.startsWith(month)),
    );
  }

  seedSessions(device, sessions.slice(-RECENT_SESSION_COUNT));
  seedPhotos(
    device,
    sessions.map(({ id, firedAt }) =>
      createWakePhoto({ sessionId: id, label: 'Morning run', frameId: 1 }, new Date(firedAt)),
    ),
  );
  seedAlarms(device, buildAlarms(alarmCount, { repeat: 'weekdays', label: 'Morning run' }));
  seedFaceProfile(device);
  seedPlan(device, 'lifetimeSvip');
}
