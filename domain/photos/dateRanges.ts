import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { addLocalDays } from '../localDate';
import { addLocalMonths, getFirstDate } from './calendar';

export const dateRangeSchema = z.object({ firstDate: z.iso.date(), lastDate: z.iso.date() });

/** Consecutive dates, inclusive. A list of ranges is in ascending order, with a gap between any two. */
export type DateRange = z.infer<typeof dateRangeSchema>;

/** `dates` may be unordered and may repeat. */
export function toDateRanges(dates: readonly string[]): DateRange[] {
  return mergeRanges([...dates].sort().map((date) => ({ firstDate: date, lastDate: date })));
}

export function countDays({ firstDate, lastDate }: DateRange): number {
  return toDayNumber(lastDate) - toDayNumber(firstDate) + 1;
}

/** Returns `ranges` with exactly `dates` in `month`. The other months are unchanged. */
export function replaceMonthDates(
  ranges: readonly DateRange[],
  month: string,
  dates: readonly string[],
): DateRange[] {
  const earlier = dropDatesAfter(ranges, addLocalDays(getFirstDate(month), -1));
  const later = dropDatesBefore(ranges, getFirstDate(addLocalMonths(month, 1)));
  // Only the nearest range on each side can adjoin the month.
  const merged = mergeRanges([...earlier.slice(-1), ...toDateRanges(dates), ...later.slice(0, 1)]);
  return [...earlier.slice(0, -1), ...merged, ...later.slice(1)];
}

export function dropDatesAfter(ranges: readonly DateRange[], lastDate: string): DateRange[] {
  return ranges
    .filter((range) => range.firstDate <= lastDate)
    .map((range) => (range.lastDate > lastDate ? { ...range, lastDate } : range));
}

function dropDatesBefore(ranges: readonly DateRange[], firstDate: string): DateRange[] {
  return ranges
    .filter((range) => range.lastDate >= firstDate)
    .map((range) => (range.firstDate < firstDate ? { ...range, firstDate } : range));
}

function mergeRanges(ascendingRanges: DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const { firstDate, lastDate } of ascendingRanges) {
    const previous = merged.at(-1);
    if (previous && toDayNumber(firstDate) <= toDayNumber(previous.lastDate) + 1) {
      previous.lastDate = lastDate;
    } else {
      merged.push({ firstDate, lastDate });
    }
  }
  return merged;
}

/** A date with no time parses as UTC, so daylight saving cannot affect the result. */
function toDayNumber(date: string): number {
  return Date.parse(date) / millisecondsInDay;
}
