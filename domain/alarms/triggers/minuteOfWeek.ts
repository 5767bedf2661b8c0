import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';

import type { ClockTime } from '../../clockTime';
import { getRepeatDays } from '../repeat';
import type { UpcomingAlarm } from './trigger';

/** Returns the minutes since Monday 00:00. A `minute` over 59 carries over, also into the next week. */
export function getMinuteOfWeek(weekday: number, { hour, minute }: ClockTime): number {
  return ((weekday - 1) * minutesInDay + hour * minutesInHour + minute) % (daysInWeek * minutesInDay);
}

/** Returns the ISO weekdays on which `alarm` is due in the coming week. */
export function getDueWeekdays(alarm: UpcomingAlarm): number[] {
  return alarm.repeat === 'once' ? [getISODay(alarm.dueAt)] : getRepeatDays(alarm);
}
