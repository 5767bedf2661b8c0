import { type ClockTime, formatTime } from '@/domain/clockTime';

/** Returns the subject of a sentence: "Gym at 07:00", or "Your alarm at 07:00" if there is no label. */
export function describeAlarm(alarm: ClockTime & { label: string }, uses24HourClock: boolean): string {
  return `${alarm.label || 'Your alarm'} at ${formatTime(alarm, uses24HourClock)}`;
}
