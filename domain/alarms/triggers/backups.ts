import { addMinutes } from 'date-fns/addMinutes';
import { getISODay } from 'date-fns/getISODay';

import { toClockTime } from '../../clockTime';
import { toLocalDateTime } from '../localDateTime';
import { getNextDueLocal } from '../occurrence';
import { createFollowUp, listDistinctOccurrences } from './followUps';
import { getDueWeekdays, getMinuteOfWeek } from './minuteOfWeek';
import type { TriggerDefinition, TriggerSchedule, UpcomingAlarm } from './trigger';

/** An alarm that fires during another's alert can silence both, so the primary first sounds for this long. */
const BACKUP_DELAY_MINUTES = 10;
const BACKUP_NOTIFICATION_DELAY_MS = 120_000;

/**
 * iOS sometimes ends an alert without running the stop intent that schedules the re-ring. Each alarm's next
 * occurrence therefore gets a notification and one late system alarm.
 */
export function planBackups(alarms: readonly UpcomingAlarm[], now: Date): TriggerDefinition[] {
  const primaryMinutes = new Set(
    alarms.flatMap((alarm) => getDueWeekdays(alarm).map((weekday) => getMinuteOfWeek(weekday, alarm))),
  );

  return listDistinctOccurrences(alarms).flatMap((alarm) => {
    const notification = createFollowUp(alarm, BACKUP_NOTIFICATION_DELAY_MS);
    if (isFollowedByPrimary(alarm, primaryMinutes)) return [notification];
    return [notification, { ...notification, mode: 'system', schedule: getBackupSchedule(alarm, now) }];
  });
}

function isFollowedByPrimary({ dueAt, hour, minute }: UpcomingAlarm, primaryMinutes: Set<number>): boolean {
  for (let offset = 1; offset <= BACKUP_DELAY_MINUTES; offset += 1) {
    if (primaryMinutes.has(getMinuteOfWeek(getISODay(dueAt), { hour, minute: minute + offset }))) return true;
  }
  return false;
}

/** Prefers a wall-clock schedule, which follows a zone change, unless it would fire before the primary. */
function getBackupSchedule(alarm: UpcomingAlarm, now: Date): TriggerSchedule {
  const backupAt = addMinutes(alarm.dueAt, BACKUP_DELAY_MINUTES);
  const dateTime = toLocalDateTime(backupAt);
  // The clocks go back between the primary and its backup.
  if (dateTime < alarm.dueLocal) return { type: 'instant', epochMs: backupAt.getTime() };

  const time = toClockTime(backupAt);
  const weekdays = [getISODay(backupAt)];
  const firstWeeklyMatch = getNextDueLocal({ ...time, repeat: 'custom', days: weekdays }, now);
  return alarm.repeat !== 'once' && firstWeeklyMatch === dateTime
    ? { type: 'weekly', ...time, weekdays }
    : { type: 'local', dateTime };
}
