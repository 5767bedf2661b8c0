export interface ClockTime {
  /** 0 to 23. */
  hour: number;
  /** 0 to 59. */
  minute: number;
}

interface ClockTimeParts {
  digits: string;
  /** Null on a 24-hour clock. */
  period: 'AM' | 'PM' | null;
}

export function toClockTime(instant: Date): ClockTime {
  return { hour: instant.getHours(), minute: instant.getMinutes() };
}

export function compareClockTimes(first: ClockTime, second: ClockTime): number {
  return first.hour - second.hour || first.minute - second.minute;
}

export function formatTimeParts({ hour, minute }: ClockTime, uses24HourClock: boolean): ClockTimeParts {
  if (uses24HourClock) return { digits: `${padDigits(hour)}:${padDigits(minute)}`, period: null };
  return { digits: `${hour % 12 || 12}:${padDigits(minute)}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** Returns "19:05" or "7:05 PM". */
export function formatTime(time: ClockTime, uses24HourClock: boolean): string {
  const { digits, period } = formatTimeParts(time, uses24HourClock);
  return period ? `${digits} ${period}` : digits;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
