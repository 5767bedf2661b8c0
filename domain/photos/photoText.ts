import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatTime } from '../clockTime';
import { getCaptureTime, type WakePhoto } from './wakePhoto';

/** Returns "1 day" or "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(noun, count)}`;
}

export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

/** Formats a `YYYY-MM-DD` date or a `YYYY-MM` month with a date-fns `pattern`. */
export function formatLocalDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns "Fri 22 Jan · 7:01 AM". */
export function formatCaption(photo: WakePhoto, uses24HourClock: boolean): string {
  return `${formatLocalDate(photo.date, 'EEE d MMM')} · ${formatTime(getCaptureTime(photo), uses24HourClock)}`;
}

export function formatDeletionWarning(streak: number, remainingStreak: number): string {
  const warning = "This can't be undone.";
  if (remainingStreak === streak) return warning;

  const consequence = remainingStreak === 0 ? 'end' : `drop to ${formatCount(remainingStreak, 'day')}`;
  return `It's the only photo from this day, so your ${streak}-day streak will ${consequence}. ${warning}`;
}

export function formatStreakComment(streak: number, bestStreak: number): string {
  if (streak < bestStreak) return `Your best is ${bestStreak} days`;
  return streak === 1 ? 'Come back tomorrow to make it two' : 'Your best yet';
}
