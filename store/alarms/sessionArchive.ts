import { getDatePart } from '@/domain/alarms/localDateTime';
import { toMonth } from '@/domain/localDate';
import { archivedSessionSchema, hasSessionEnded, type RingSession } from '@/domain/ringing/ringSession';

import type { SliceContext } from '../SliceContext';
import { getSessionArchive } from './collections';

/** The cost of a launch depends on this number and not on the length of the history. */
const RECENT_ENDED_SESSION_COUNT = 100;

/** Moves all but the latest ended sessions to their months. A session stays recent until that write succeeds. */
export async function archiveOldSessions(context: SliceContext): Promise<void> {
  const oldSessions = context
    .get()
    .recentSessions.filter(hasSessionEnded)
    .slice(0, -RECENT_ENDED_SESSION_COUNT);
  const months = new Set(oldSessions.map(({ dueLocal }) => toMonth(dueLocal)));

  await Promise.allSettled([...months].map((month) => archiveMonth(context, month, oldSessions)));
}

export async function readMissedDates({ get, repository }: SliceContext, month: string): Promise<string[]> {
  // Taken first, so a session that is archived during the read is still included.
  const { recentSessions } = get();
  const { records } = await repository.readRecords(getSessionArchive(month));

  const missedDates = [...records, ...recentSessions]
    .filter(({ state, dueLocal }) => state === 'missed' && toMonth(dueLocal) === month)
    .map(({ dueLocal }) => getDatePart(dueLocal));
  return [...new Set(missedDates)].sort();
}

async function archiveMonth(
  { get, set, repository }: SliceContext,
  month: string,
  oldSessions: RingSession[],
): Promise<void> {
  const sessions = oldSessions.filter(({ dueLocal }) => toMonth(dueLocal) === month);
  const ids = new Set(sessions.map(({ id }) => id));
  await repository.updateRecords(getSessionArchive(month), (archived) => [
    ...archived.filter(({ id }) => !ids.has(id)),
    ...sessions.map((session) => archivedSessionSchema.parse(session)),
  ]);
  set({ recentSessions: get().recentSessions.filter(({ id }) => !ids.has(id)) });
}
