import { minutesInHour } from 'date-fns/constants';

import { type ClockTime, formatTimeParts } from './clockTime';

export type TimeUnit = keyof ClockTime;
export type DayPeriod = 'AM' | 'PM';

/** The content of the time picker's fields. */
export interface TimeEntry {
  hour: string;
  minute: string;
  /** Null on a 24-hour clock. */
  period: DayPeriod | null;
}

type ParsedTimeEntry = { time: ClockTime; invalidUnit: null } | { time: null; invalidUnit: TimeUnit };

const HOURS_IN_PERIOD = 12;
const HOURS_IN_DAY = 24;

export const UNIT_VALUE_COUNTS: Record<TimeUnit, number> = { hour: HOURS_IN_DAY, minute: minutesInHour };

export function toTimeEntry(time: ClockTime, uses24HourClock: boolean): TimeEntry {
  const { digits, period } = formatTimeParts(time, uses24HourClock);
  const [hour, minute] = digits.split(':');
  return { hour, minute, period };
}

/** Hours 13 to 24 are read as 24-hour time on either clock, and an empty minute as 0. */
export function parseTimeEntry(entry: TimeEntry): ParsedTimeEntry {
  const hour = parseDigits(entry.hour);
  const minute = parseDigits(entry.minute.trim() || '0');
  if (hour === null || hour > HOURS_IN_DAY) return { time: null, invalidUnit: 'hour' };
  if (minute === null || minute >= minutesInHour) return { time: null, invalidUnit: 'minute' };

  const time = { hour: hour % HOURS_IN_DAY, minute };
  if (entry.period === null || hour > HOURS_IN_PERIOD) return { time, invalidUnit: null };
  return { time: setDayPeriod(time, entry.period), invalidUnit: null };
}

/** Sets the hour to the digits of `text`. A 12-hour clock converts a 24-hour value at once: "19" is 7 PM. */
export function enterHour(entry: TimeEntry, text: string): TimeEntry {
  const hour = extractDigits(text);
  const is24HourValue = /^(00|1[3-9]|2[0-4])$/.test(hour);
  if (entry.period === null || !is24HourValue) return { ...entry, hour };

  return { ...toTimeEntry({ hour: Number(hour) % HOURS_IN_DAY, minute: 0 }, false), minute: entry.minute };
}

export function enterMinute(entry: TimeEntry, text: string): TimeEntry {
  return { ...entry, minute: extractDigits(text) };
}

/** Whether `text`, typed into the hour field of `entry`, is a valid hour that takes no further digit. */
export function isHourComplete(entry: TimeEntry, text: string): boolean {
  if (parseTimeEntry(enterHour(entry, text)).invalidUnit === 'hour') return false;

  const maxLeadingDigit = entry.period === null ? 2 : 1;
  return text.length > 1 || Number(text) > maxLeadingDigit;
}

export function setDayPeriod(time: ClockTime, period: DayPeriod): ClockTime {
  return { ...time, hour: (time.hour % HOURS_IN_PERIOD) + (period === 'PM' ? HOURS_IN_PERIOD : 0) };
}

/** Moves one unit up or down, wrapping around and leaving the other unit unchanged. */
export function stepTimeUnit(time: ClockTime, unit: TimeUnit, step: 1 | -1): ClockTime {
  const valueCount = UNIT_VALUE_COUNTS[unit];
  return { ...time, [unit]: (time[unit] + step + valueCount) % valueCount };
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function parseDigits(text: string): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}
