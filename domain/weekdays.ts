// Weekdays are ISO throughout the app: 1 is Monday and 7 is Sunday.

export const ALL_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1];
}

/** Lists the seven weekdays in display order. */
export function listWeekdaysFrom(firstWeekday: number): number[] {
  const startIndex = ALL_WEEKDAYS.indexOf(firstWeekday);
  return [...ALL_WEEKDAYS.slice(startIndex), ...ALL_WEEKDAYS.slice(0, startIndex)];
}
