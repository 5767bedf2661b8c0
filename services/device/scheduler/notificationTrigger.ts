import { daysInWeek } from 'date-fns/constants';
import type { SchedulableNotificationTriggerInput } from 'expo-notifications';

import { toInstant } from '@/domain/alarms/localDateTime';
import type { AlarmPlatform, TriggerSchedule } from '@/domain/alarms/triggers/trigger';

import type { NotificationsBinding } from './NotificationsBinding';

export function toNotificationTrigger(
  schedule: TriggerSchedule,
  platform: AlarmPlatform,
  triggerTypes: NotificationsBinding['SchedulableTriggerInputTypes'],
): SchedulableNotificationTriggerInput {
  if (schedule.type === 'weekly') {
    const { hour, minute, weekdays } = schedule;
    if (weekdays.length === daysInWeek) return { type: triggerTypes.DAILY, hour, minute };
    // expo-notifications counts from Sunday = 1.
    return { type: triggerTypes.WEEKLY, weekday: (weekdays[0] % daysInWeek) + 1, hour, minute };
  }

  const date = schedule.type === 'local' ? toInstant(schedule.dateTime) : new Date(schedule.epochMs);
  if (platform === 'android') return { type: triggerTypes.DATE, date };

  // On iOS a DATE trigger becomes a time interval, which ignores clock and zone changes.
  return {
    type: triggerTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}
