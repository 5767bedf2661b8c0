import { z } from 'zod';

import { compareClockTimes } from '../clockTime';
import { localDateTimeSchema } from './localDateTime';

export const REPEAT_MODES = ['once', 'daily', 'weekdays', 'weekends', 'custom'] as const;

/** The fields whose other values need a membership. */
export const paidChoicesSchema = z.object({
  avatarId: z.int().min(1).max(8),
  ringtoneId: z.int().min(1).max(4),
  twoHand: z.boolean(),
});

/** The fields that the editor sets. A draft already has its id, so saving it twice stores one alarm. */
export const alarmDraftSchema = paidChoicesSchema.extend({
  id: z.string().min(1),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  repeat: z.enum(REPEAT_MODES),
  /** ISO weekdays. Only the `custom` repeat mode reads them. */
  days: z.array(z.int().min(1).max(7)),
  label: z.string(),
});

export const alarmSchema = alarmDraftSchema
  .extend({
    enabled: z.boolean(),
    /** The triggers that the scheduler held for this alarm after the latest reconciliation. */
    systemAlarmIds: z.array(z.string()),
    createdAt: z.iso.datetime(),
    /**
     * The occurrence that the alarm is waiting for; once it is in the past, the alarm rang or was missed.
     * Null while the alarm is disabled.
     */
    nextDueLocal: localDateTimeSchema.nullable(),
    /** True if the membership's alarm limit excludes this alarm, which then cannot be enabled. */
    isOverLimit: z.boolean(),
    /** Why the app disabled the alarm. Null again once the user has acknowledged it. */
    disabledReason: z.enum(['schedulingFailed', 'downgrade']).nullable(),
  })
  .refine(({ repeat, days }) => repeat !== 'custom' || days.length > 0, {
    error: 'days must not be empty when repeat is "custom"',
  });

export type PaidChoices = z.infer<typeof paidChoicesSchema>;
export type AlarmDraft = z.infer<typeof alarmDraftSchema>;
export type Alarm = z.infer<typeof alarmSchema>;
export type RepeatMode = Alarm['repeat'];
export type DisabledReason = NonNullable<Alarm['disabledReason']>;

export function disableAlarm(alarm: Alarm, disabledReason: DisabledReason | null = null): Alarm {
  return { ...alarm, enabled: false, nextDueLocal: null, disabledReason };
}

/** Orders alarms by time of day, then by age. */
export function sortAlarms(alarms: readonly Alarm[]): Alarm[] {
  return [...alarms].sort(
    (first, second) => compareClockTimes(first, second) || compareCreationTimes(first, second),
  );
}

export function compareCreationTimes(first: Alarm, second: Alarm): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}
