import type { Alarm } from './alarm';
import { toInstant } from './localDateTime';

/** Returns when the soonest enabled alarm is due, or null if none is enabled. */
export function findNextAlarmTime(alarms: readonly Alarm[]): Date | null {
  const dueTimesMs = alarms.flatMap(({ nextDueLocal }) =>
    nextDueLocal ? toInstant(nextDueLocal).getTime() : [],
  );
  return dueTimesMs.length > 0 ? new Date(Math.min(...dueTimesMs)) : null;
}
