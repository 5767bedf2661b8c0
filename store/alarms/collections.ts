import { type Alarm, alarmSchema } from '@/domain/alarms/alarm';
import {
  type ArchivedSession,
  archivedSessionSchema,
  type RingSession,
  ringSessionSchema,
} from '@/domain/ringing/ringSession';

import type { Collection } from '../persistence/Repository';

export const ALARMS_COLLECTION: Collection<Alarm> = { key: 'alarms', schema: alarmSchema };

/** The unfinished sessions and the latest ended ones. It is the only session key that a launch reads. */
export const RECENT_SESSIONS_COLLECTION: Collection<RingSession> = {
  key: 'recentSessions',
  schema: ringSessionSchema,
};

/** The older sessions that were due in `month` (`YYYY-MM`). */
export function getSessionArchive(month: string): Collection<ArchivedSession> {
  return { key: `sessions/${month}`, schema: archivedSessionSchema };
}
