import { daysInWeek } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';

import type { ClockTime } from '../clockTime';
import { toLocalDate } from '../localDate';
import { joinLocalDateTime, type LocalDateTime, toInstant } from './localDateTime';
import { getRepeatDays, type RepeatRule } from './repeat';

type AlarmTiming = ClockTime & RepeatRule;

/** Daylight-saving changes never move noon to another date. */
const NOON_HOUR = 12;

/** Returns the first instant strictly after `now` at which `alarm` is due. */
export function getNextOccurrence(alarm: AlarmTiming, now: Date): Date {
  return toInstant(getNextDueLocal(alarm, now));
}

/** Returns the wall-clock time of the first occurrence strictly after `now`. */
export function getNextDueLocal(alarm: AlarmTiming, now: Date): LocalDateTime {
  const repeatDays = getRepeatDays(alarm);

  // The search starts yesterday, because a daylight-saving gap can move a late alarm past midnight.
  for (let dayOffset = -1; dayOffset <= daysInWeek; dayOffset += 1) {
    const day = new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, NOON_HOUR);
    if (alarm.repeat !== 'once' && !repeatDays.includes(getISODay(day))) continue;

    const dueLocal = joinLocalDateTime(toLocalDate(day), alarm);
    if (toInstant(dueLocal) > now) return dueLocal;
  }
  throw new RangeError(`alarm.days must contain a weekday from 1 to 7; received [${alarm.days.join(', ')}]`);
}
