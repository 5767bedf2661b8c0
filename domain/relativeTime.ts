import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

/** Returns the time that elapses from `now` to `instant`: "40 min", "7 h 5 min" or "2 days 3 h". */
export function formatCountdown(instant: Date, now: Date): string {
  const totalMinutes = Math.max(1, differenceInMinutes(instant, now, { roundingMethod: 'ceil' }));
  // A daily alarm that has just rung reads "24 h".
  const days = totalMinutes > minutesInDay ? Math.floor(totalMinutes / minutesInDay) : 0;
  const hours = Math.floor((totalMinutes - days * minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  const parts: string[] = [];
  if (days > 0) parts.push(days === 1 ? '1 day' : `${days} days`);
  if (hours > 0) parts.push(`${hours} h`);
  if (minutes > 0) parts.push(`${minutes} min`);
  return parts.slice(0, 2).join(' ');
}

/** Returns "yesterday", "today", "tomorrow", "on Friday" or, from a week away, "on 18 January". */
export function formatRelativeDay(instant: Date, now: Date): string {
  const dayOffset = differenceInCalendarDays(instant, now);
  if (dayOffset === -1) return 'yesterday';
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  return `on ${format(instant, Math.abs(dayOffset) < daysInWeek ? 'EEEE' : 'd MMMM')}`;
}
