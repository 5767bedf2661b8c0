import { z } from 'zod';

import { type ClockTime, formatTime, toClockTime } from '../clockTime';
import { toLocalDate } from '../localDate';

/**
 * A wall-clock time with no zone, `YYYY-MM-DDTHH:mm`. It keeps the alarm's own hour and minute even where a
 * daylight-saving gap skips them. String order is chronological order.
 */
export type LocalDateTime = string;

export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: z.TimePrecision.Minute })
  .length('YYYY-MM-DDTHH:mm'.length);

export function joinLocalDateTime(localDate: string, time: ClockTime): LocalDateTime {
  return `${localDate}T${formatTime(time, true)}`;
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return joinLocalDateTime(toLocalDate(instant), toClockTime(instant));
}

export function getDatePart(dateTime: LocalDateTime): string {
  return dateTime.split('T')[0];
}

export function getTimePart(dateTime: LocalDateTime): ClockTime {
  const [hour, minute] = dateTime.split('T')[1].split(':').map(Number);
  return { hour, minute };
}

/**
 * Resolves `dateTime` in the device's current zone. As ECMAScript specifies, a time in a daylight-saving gap
 * moves forward by the gap, and a repeated time resolves to its first instance.
 */
export function toInstant(dateTime: LocalDateTime): Date {
  const [year, month, day, hour, minute] = dateTime.split(/[-T:]/).map(Number);
  return new Date(year, month - 1, day, hour, minute);
}
