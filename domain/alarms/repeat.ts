import isEqual from 'fast-deep-equal';

import { ALL_WEEKDAYS, getWeekdayName, listWeekdaysFrom } from '../weekdays';
import { type Alarm, REPEAT_MODES, type RepeatMode } from './alarm';

export type RepeatRule = Pick<Alarm, 'repeat' | 'days'>;

export const REPEAT_NAMES: Record<RepeatMode, string> = {
  once: 'Once',
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekends: 'Weekends',
  custom: 'Custom',
};

/** Returns the ISO weekdays on which the rule repeats, ascending. Empty for a one-time alarm. */
export function getRepeatDays({ repeat, days }: RepeatRule): number[] {
  switch (repeat) {
    case 'once':
      return [];
    case 'daily':
      return [...ALL_WEEKDAYS];
    case 'weekdays':
      return [1, 2, 3, 4, 5];
    case 'weekends':
      return [6, 7];
    case 'custom':
      return ALL_WEEKDAYS.filter((weekday) => days.includes(weekday));
  }
}

/** Returns the mode that repeats on exactly `days`, which must be ascending. No days gives `once`. */
export function findRepeatMode(days: readonly number[]): RepeatMode {
  return REPEAT_MODES.find((repeat) => isEqual(getRepeatDays({ repeat, days: [] }), days)) ?? 'custom';
}

/** Returns "Weekdays" or "Mon, Wed, Fri". Custom days that equal another mode take its name. */
export function formatRepeatSummary(rule: RepeatRule, firstWeekday: number): string {
  const days = getRepeatDays(rule);
  const repeatMode = findRepeatMode(days);
  if (repeatMode !== 'custom') return REPEAT_NAMES[repeatMode];

  return listWeekdaysFrom(firstWeekday)
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => getWeekdayName(weekday).slice(0, 3))
    .join(', ');
}
