import { addLocalDays } from '../localDate';
import { countDays, type DateRange, dropDatesAfter, toDateRanges } from './dateRanges';

/** The form of `getCurrentStreak` that takes a list of `YYYY-MM-DD` dates. */
export function calculateStreak(photoDates: readonly string[], today: string): number {
  return getCurrentStreak(toDateRanges(photoDates), today);
}

/**
 * Counts the consecutive days with a photo that end today or yesterday. Dates after `today`, which a clock
 * change can leave behind, do not count.
 */
export function getCurrentStreak(photoRanges: readonly DateRange[], today: string): number {
  const latestRange = dropDatesAfter(photoRanges, today).at(-1);
  const yesterday = addLocalDays(today, -1);
  return latestRange && latestRange.lastDate >= yesterday ? countDays(latestRange) : 0;
}

export function getBestStreak(photoRanges: readonly DateRange[], today: string): number {
  return Math.max(0, ...dropDatesAfter(photoRanges, today).map(countDays));
}
