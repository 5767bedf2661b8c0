import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';

import type { FeatureAccess } from '../../membership/featureAccess';
import type { RingSession } from '../../ringing/ringSession';
import { isTestSession } from '../../ringing/testSession';
import type { Alarm } from '../alarm';
import { getTimePart, toInstant } from '../localDateTime';
import { getEffectiveChoices } from '../paidChoices';
import { planBackups } from './backups';
import { limitNotifications, MAX_NOTIFICATION_TRIGGERS } from './notificationLimit';
import { planNotificationSeries } from './notificationSeries';
import { planPrimaries } from './primaries';
import {
  type AlarmMode,
  type AlarmPlatform,
  formatAlertTitle,
  isRequiredTrigger,
  type Trigger,
  type TriggerDefinition,
  type UpcomingAlarm,
} from './trigger';

interface PlanInput {
  alarms: readonly Alarm[];
  sessions: readonly RingSession[];
  platform: AlarmPlatform;
  mode: AlarmMode;
  access: FeatureAccess;
  uses24HourClock: boolean;
  now: Date;
}

interface TriggerPlan {
  triggers: Trigger[];
  /** Whether the request limit left out a first notification. */
  hasDroppedAlerts: boolean;
}

const TRIGGER_ID_NAMESPACE = parseUuid('6f1c0b52-8f0e-4c57-9a41-3d2b7e95c8a4');

/** Returns every trigger that the scheduler should hold. Equal input gives equal ids. */
export function planTriggers(input: PlanInput): TriggerPlan {
  const definitions = [...planTestAlarms(input), ...planAlarms(input)];
  const kept = limitNotifications(definitions, MAX_NOTIFICATION_TRIGGERS);
  return {
    triggers: kept.map((definition) => ({ ...definition, id: deriveTriggerId(definition, input.now) })),
    hasDroppedAlerts: kept.filter(isRequiredTrigger).length < definitions.filter(isRequiredTrigger).length,
  };
}

function planAlarms(input: PlanInput): TriggerDefinition[] {
  const alarms = listUpcomingAlarms(input);
  if (input.mode === 'notification') return planNotificationSeries(alarms, input.now);

  const backups = input.platform === 'ios' ? planBackups(alarms, input.now) : [];
  return [...planPrimaries(alarms, 'system'), ...backups];
}

function listUpcomingAlarms({ alarms, access, uses24HourClock, now }: PlanInput): UpcomingAlarm[] {
  return alarms.flatMap((alarm) => {
    const { id: alarmId, nextDueLocal: dueLocal, hour, minute, repeat, days } = alarm;
    if (!alarm.enabled || dueLocal === null || toInstant(dueLocal) <= now) return [];

    const alert = {
      title: formatAlertTitle(alarm, alarm.label, uses24HourClock),
      ringtoneId: getEffectiveChoices(alarm, access).ringtoneId,
    };
    return [{ alarmId, dueLocal, dueAt: toInstant(dueLocal), hour, minute, repeat, days, alert }];
  });
}

function planTestAlarms({ sessions, mode, uses24HourClock }: PlanInput): TriggerDefinition[] {
  return sessions
    .filter((session) => isTestSession(session) && session.state === 'scheduled')
    .map(({ alarmId, dueLocal, firedAt, label, ringtoneId }) => ({
      mode,
      alarmId,
      dueLocal,
      schedule: { type: 'instant', epochMs: Date.parse(firedAt) },
      alert: { title: formatAlertTitle(getTimePart(dueLocal), label, uses24HourClock), ringtoneId },
      requiredBy: [alarmId],
    }));
}

function deriveTriggerId({ mode, alarmId, dueLocal, schedule, alert }: TriggerDefinition, now: Date): string {
  // Android resolves a notification's time when it is scheduled, so a zone change must replace it.
  const utcOffset = mode === 'notification' ? now.getTimezoneOffset() : null;
  const content = JSON.stringify([mode, alarmId, dueLocal, schedule, alert, utcOffset]);
  return createNameBasedUuid(content, TRIGGER_ID_NAMESPACE);
}
