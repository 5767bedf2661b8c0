import { daysInWeek } from 'date-fns/constants';

import { toInstant } from '../localDateTime';
import { getNextOccurrence } from '../occurrence';
import { createFollowUp, listDistinctOccurrences } from './followUps';
import { planPrimaries } from './primaries';
import type { TriggerDefinition, TriggerSchedule, UpcomingAlarm } from './trigger';

const SERIES_INTERVAL_MS = 30_000;
const SERIES_DURATION_MS = 10 * 60_000;
const FOLLOW_UP_COUNT = SERIES_DURATION_MS / SERIES_INTERVAL_MS - 1;

/**
 * Plans notification mode in order of importance: the follow-ups of the soonest occurrence, every first
 * notification, then the follow-ups of later occurrences. The request limit truncates the list.
 */
export function planNotificationSeries(alarms: readonly UpcomingAlarm[], now: Date): TriggerDefinition[] {
  const [soonestFollowUps = [], ...laterFollowUps] = listDistinctOccurrences(alarms).map(listFollowUps);
  const firstNotifications = planPrimaries(alarms, 'notification')
    .flatMap(splitByWeekday)
    .map((trigger) => ({ trigger, firstFiringMs: getFirstFiringMs(trigger.schedule, now) }))
    .sort((first, second) => first.firstFiringMs - second.firstFiringMs)
    .map(({ trigger }) => trigger);

  return [...soonestFollowUps, ...firstNotifications, ...laterFollowUps.flat()];
}

function listFollowUps(alarm: UpcomingAlarm): TriggerDefinition[] {
  return Array.from({ length: FOLLOW_UP_COUNT }, (_, index) =>
    createFollowUp(alarm, (index + 1) * SERIES_INTERVAL_MS),
  );
}

/** A notification request repeats either daily or on one weekday. */
function splitByWeekday(trigger: TriggerDefinition): TriggerDefinition[] {
  const { schedule } = trigger;
  if (schedule.type !== 'weekly' || schedule.weekdays.length === daysInWeek) return [trigger];
  return schedule.weekdays.map((weekday) => ({ ...trigger, schedule: { ...schedule, weekdays: [weekday] } }));
}

function getFirstFiringMs(schedule: TriggerSchedule, now: Date): number {
  switch (schedule.type) {
    case 'weekly':
      return getNextOccurrence({ ...schedule, repeat: 'custom', days: schedule.weekdays }, now).getTime();
    case 'local':
      return toInstant(schedule.dateTime).getTime();
    case 'instant':
      return schedule.epochMs;
  }
}
