import { type Alarm, disableAlarm } from '@/domain/alarms/alarm';
import { planTriggers } from '@/domain/alarms/triggers/planTriggers';
import type { PendingTrigger, Trigger } from '@/domain/alarms/triggers/trigger';
import { includesSession, isSessionOpen, type SessionKey } from '@/domain/ringing/ringSession';
import { isTestSession } from '@/domain/ringing/testSession';

import type { SliceContext } from '../SliceContext';
import { getRingingAccess } from './alarmAccess';
import { setAlarms } from './AlarmStorage';
import { applyTriggerPlan } from './applyTriggerPlan';
import { attemptTwice } from './attemptTwice';

interface TriggerSyncOptions {
  areAlarmsComplete: boolean;
  /** The `systemAlarmIds` of every readable alarm, including one that has just been deleted. */
  knownIds: ReadonlySet<string>;
  now: Date;
}

/** Makes the scheduler hold the triggers of the enabled alarms, and disables an alarm that it refuses. */
export async function syncTriggers(context: SliceContext, options: TriggerSyncOptions): Promise<void> {
  const { get, set, services } = context;
  const { scheduler } = services;
  const { areAlarmsComplete, knownIds, now } = options;
  const { alarms, recentSessions, settings, formats } = get();

  const { triggers, hasDroppedAlerts } = planTriggers({
    alarms,
    sessions: recentSessions,
    platform: scheduler.platform,
    mode: settings.alarmMode,
    access: getRingingAccess(get(), now),
    uses24HourClock: formats.uses24HourClock,
    now,
  });
  const snapshot = await attemptTwice(() => scheduler.getSnapshot());
  const pending = snapshot?.triggers ?? [...knownIds].map((id) => ({ id, mode: settings.alarmMode }));
  const openSessions = recentSessions.filter(isSessionOpen);
  // A trigger with an unknown id may belong to an alarm that could not be read.
  const canCancel = (trigger: PendingTrigger): boolean =>
    !mayRingForSessions(trigger, openSessions) && (areAlarmsComplete || knownIds.has(trigger.id));

  const { pendingIds, failedAlarmIds, hasOrphans } = await applyTriggerPlan(
    scheduler,
    triggers,
    pending,
    canCancel,
  );
  setAlarms(context, recordTriggerIds(alarms, triggers, pendingIds));
  set({ hasDroppedAlerts });
  if (hasOrphans) get().showToast('error', "Your phone didn't cancel an alarm, so it may still ring.");

  if (failedAlarmIds.size > 0) {
    disableFailedAlarms(context, failedAlarmIds);
    // The second plan cancels the other triggers of the disabled alarms.
    await syncTriggers(context, {
      ...options,
      knownIds: new Set([...knownIds, ...listTriggerIds(get().alarms)]),
    });
  }
}

export function listTriggerIds(alarms: readonly Alarm[]): string[] {
  return alarms.flatMap(({ systemAlarmIds }) => systemAlarmIds);
}

/** Any system trigger may be the one that is alerting, and on iOS cancelling it would end the alert. */
function mayRingForSessions({ mode, session }: PendingTrigger, openSessions: SessionKey[]): boolean {
  if (mode === 'system') return openSessions.length > 0;
  return session !== undefined && includesSession(openSessions, session);
}

function recordTriggerIds(alarms: Alarm[], triggers: Trigger[], pendingIds: ReadonlySet<string>): Alarm[] {
  const idsByAlarm = new Map(alarms.map(({ id, systemAlarmIds }) => [id, new Set(systemAlarmIds)]));
  for (const { id, alarmId, requiredBy } of triggers) {
    [alarmId, ...requiredBy].forEach((ownerId) => idsByAlarm.get(ownerId)?.add(id));
  }
  return alarms.map((alarm) => ({
    ...alarm,
    systemAlarmIds: [...(idsByAlarm.get(alarm.id) ?? [])].filter((id) => pendingIds.has(id)),
  }));
}

function disableFailedAlarms(context: SliceContext, alarmIds: ReadonlySet<string>): void {
  const { alarms, recentSessions } = context.get();
  setAlarms(
    context,
    alarms.map((alarm) => (alarmIds.has(alarm.id) ? disableAlarm(alarm, 'schedulingFailed') : alarm)),
  );
  context.set({
    recentSessions: recentSessions.filter(
      (session) => !(isTestSession(session) && alarmIds.has(session.alarmId)),
    ),
  });
}
