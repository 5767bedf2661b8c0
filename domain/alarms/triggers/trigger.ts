import { type ClockTime, formatTime } from '../../clockTime';
import type { SessionKey } from '../../ringing/ringSession';
import type { LocalDateTime } from '../localDateTime';
import type { RepeatRule } from '../repeat';

/** `system` is AlarmKit or AlarmManager; `notification` is the fallback through local notifications. */
export type AlarmMode = 'system' | 'notification';

export type AlarmPlatform = 'android' | 'ios';

/** `weekly` and `local` follow the device's zone. `weekdays` are ISO. */
export type TriggerSchedule =
  | { type: 'weekly'; hour: number; minute: number; weekdays: number[] }
  | { type: 'local'; dateTime: LocalDateTime }
  | { type: 'instant'; epochMs: number };

export interface Alert {
  title: string;
  ringtoneId: number;
}

export interface TriggerDefinition {
  /** A `notification` trigger with a `weekly` schedule has either one weekday or all seven. */
  mode: AlarmMode;
  alarmId: string;
  /** The one session that the trigger rings for. Null if each firing starts a session of its own. */
  dueLocal: LocalDateTime | null;
  schedule: TriggerSchedule;
  alert: Alert;
  /** The ids of the alarms that do not ring without this trigger. Empty for a backup or a follow-up. */
  requiredBy: string[];
}

export interface Trigger extends TriggerDefinition {
  /** A UUID derived from the content, so an unchanged trigger is never rescheduled. */
  id: string;
}

export interface PendingTrigger extends Pick<Trigger, 'id' | 'mode'> {
  /** The session that a non-repeating notification rings for. The system facility does not report it. */
  session?: SessionKey;
  /** True if the trigger is only on record, and the system may have dropped it. */
  isUnconfirmed?: boolean;
}

/** An enabled alarm whose next occurrence, `dueLocal`, lies ahead. */
export interface UpcomingAlarm extends ClockTime, RepeatRule {
  alarmId: string;
  dueLocal: LocalDateTime;
  dueAt: Date;
  alert: Alert;
}

/** Returns "07:00 · Gym", or "07:00 · Alarm" if there is no label. */
export function formatAlertTitle(time: ClockTime, label: string, uses24HourClock: boolean): string {
  return `${formatTime(time, uses24HourClock)} · ${label || 'Alarm'}`;
}

export function isRequiredTrigger({ requiredBy }: TriggerDefinition): boolean {
  return requiredBy.length > 0;
}
