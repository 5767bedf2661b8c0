import { formatCount, formatLocalDate } from './photoText';
import type { WakePhoto } from './wakePhoto';

export interface CalendarDay {
  date: string;
  /** In capture order. */
  photos: WakePhoto[];
  isToday: boolean;
  isFuture: boolean;
  hasMissedAlarm: boolean;
}

export interface CalendarHistory {
  today: string;
  photos: readonly WakePhoto[];
  missedDates: readonly string[];
}

export function getCalendarDay(date: string, { today, photos, missedDates }: CalendarHistory): CalendarDay {
  return {
    date,
    photos: photos.filter((photo) => photo.date === date),
    isToday: date === today,
    isFuture: date > today,
    hasMissedAlarm: missedDates.includes(date),
  };
}

/** Returns a screen-reader label such as "Monday 11 January, today, 2 photos, missed alarm". */
export function describeCalendarDay({ date, photos, isToday, hasMissedAlarm }: CalendarDay): string {
  const parts = [formatLocalDate(date, 'EEEE d MMMM')];
  if (isToday) parts.push('today');
  if (photos.length > 0) parts.push(formatCount(photos.length, 'photo'));
  if (hasMissedAlarm) parts.push('missed alarm');
  return parts.join(', ');
}
