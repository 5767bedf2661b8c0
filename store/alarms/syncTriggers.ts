import { disableAlarm } from '@/domain/alarms/alarm';
import {
  findRingingTriggerIds,
  inferPendingTriggers,
  listTriggerIds,
  recordTriggerIds,
} from '@/domain/alarms/triggers/pendingTriggers';
import { planTriggers } from '@/domain/alarms/triggers/planTriggers';
import type { AlarmMode } from '@/domain/alarms/triggers/trigger';
import { isSessionOpen } from '@/domain/ringing/ringSession';
import { isTestSession } from '@/domain/ringing/testSession';

import { runNativeCall } from '../retry';
import type { SliceContext } from '../SliceContext';
import { getRingingAccess } from './alarmAccess';
import { applyTriggerPlan } from './applyTriggerPlan';
import { setAlarms, setIfChanged, setSessions } from './stateUpdates';

interface TriggerSyncOptions {
  alarmMode: AlarmMode;
  areAlarmsComplete: boolean;
  /** The `systemAlarmIds` of every readable alarm, including one that has just been deleted. */
  knownIds: ReadonlySet<string>;
  now: Date;
}

/** Makes the scheduler hold the triggers of the enabled alarms, and disables an alarm that it refuses. */
export async function syncTriggers(context: SliceContext, options: TriggerSyncOptions): Promise<void> {
  const { get, services } = context;
  const { scheduler } = services;
  const { alarmMode, areAlarmsComplete, knownIds, now } = options;
  const snapshot = await runNativeCall(() => scheduler.getSnapshot());

  const { alarms, recentSessions, formats } = get();
  const { triggers, hasDroppedAlerts } = planTriggers({
    alarms,
    sessions: recentSessions,
    platform: scheduler.platform,
    mode: alarmMode,
    access: getRingingAccess(get(), now),
    uses24HourClock: formats.uses24HourClock,
    now,
  });
  const pending = snapshot
    ? inferPendingTriggers(snapshot.triggers, triggers, knownIds)
    : [...knownIds].map((id) => ({ id, mode: alarmMode }));
  const ringingIds = findRingingTriggerIds(pending, alarms, recentSessions.filter(isSessionOpen));
  // A trigger with an unknown id may belong to an alarm that could not be read.
  const canCancel = (id: string): boolean => !ringingIds.has(id) && (areAlarmsComplete || knownIds.has(id));

  const result = await applyTriggerPlan(scheduler, triggers, pending, canCancel);
  setAlarms(context, recordTriggerIds(alarms, triggers, result.pendingIds));
  setIfChanged(context, 'hasDroppedAlerts', hasDroppedAlerts);
  if (result.hasOrphans) get().showToast('error', "Your phone didn't cancel an alarm, so it may still ring.");
  if (result.failedAlarmIds.size === 0) return;

  // Planning again cancels the other triggers of the disabled alarms.
  disableFailedAlarms(context, result.failedAlarmIds);
  await syncTriggers(context, {
    ...options,
    knownIds: new Set([...knownIds, ...listTriggerIds(get().alarms)]),
  });
}

function disableFailedAlarms(context: SliceContext, alarmIds: ReadonlySet<string>): void {
  const { alarms, recentSessions } = context.get();
  setAlarms(
    context,
    alarms.map((alarm) => (alarmIds.has(alarm.id) ? disableAlarm(alarm, 'schedulingFailed') : alarm)),
  );
  setSessions(
    context,
    recentSessions.filter((session) => !(isTestSession(session) && alarmIds.has(session.alarmId))),
  );
}
