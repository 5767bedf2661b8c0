import { RE_RING_ID } from '@/dev/scheduler/FakeSystemAlarm';
import { getFiringTime, type QueuedTrigger } from '@/dev/scheduler/FakeTriggerQueue';
import type { Alarm } from '@/domain/alarms/alarm';
import { getNextDueLocal, getNextOccurrence } from '@/domain/alarms/occurrence';
import { includesSession, isSessionOpen } from '@/domain/ringing/ringSession';
import { isTestSession } from '@/domain/ringing/testSession';

import type { AlarmApp } from './AlarmApp';

type Trigger = QueuedTrigger<unknown>;

/** Returns one message per violation. `expectedDismissedIds` are the sessions open at a completed hold. */
export function findInvariantViolations(app: AlarmApp, expectedDismissedIds: string[] = []) {
  const { alarms, recentSessions, settings } = app.state;
  const { systemAlarm, notifications } = app.scheduler;
  // A system trigger cannot fire without the alarm permission.
  const systemTriggers = settings.alarmMode === 'system' ? systemAlarm.queue.listTriggers() : [];
  const triggers = [...systemTriggers, ...notifications.queue.listTriggers()];
  const willRing = systemAlarm.state.alerts.length > 0 || triggers.some(({ id }) => id === RE_RING_ID);

  return [
    ...alarms
      .filter(
        (alarm) => needsTrigger(app, alarm) && !triggers.some((trigger) => coversAlarm(app, trigger, alarm)),
      )
      .map(({ id }) => `Enabled alarm ${id} has no trigger at its next occurrence`),
    ...triggers
      .filter((trigger) => !hasOwner(app, trigger))
      .map(({ id, nextFiring }) => `Trigger ${id} at ${nextFiring} belongs to no enabled alarm`),
    ...recentSessions
      .filter((session) => isSessionOpen(session) && !willRing)
      .map(({ id }) => `Open session ${id} is silent and has no re-ring`),
    ...recentSessions
      .filter(({ id, state }) => (state === 'dismissed') !== expectedDismissedIds.includes(id))
      .map(({ id, state }) => `Session ${id} is ${state}, which disagrees with the completed holds`),
    ...(notifications.peakRequestCount > 64 ? ['More than 64 notifications were pending'] : []),
  ];
}

function needsTrigger(app: AlarmApp, alarm: Alarm) {
  const { recentSessions } = app.state;
  const isRinging = recentSessions.some((session) => session.alarmId === alarm.id && isSessionOpen(session));
  // After the clock moves back, the next occurrence can be one that has already rung.
  const dueLocal = getNextDueLocal(alarm, app.device.clock.getNow());
  const hasRung = includesSession(recentSessions, { alarmId: alarm.id, dueLocal });
  return alarm.enabled && !hasRung && !(alarm.repeat === 'once' && isRinging);
}

function coversAlarm(app: AlarmApp, trigger: Trigger, alarm: Alarm) {
  const { id, schedule } = trigger;
  if (!alarm.systemAlarmIds.includes(id)) return false;

  const dueMs = getNextOccurrence(alarm, app.device.clock.getNow()).getTime();
  const firingTime =
    schedule.type === 'weekly'
      ? getNextOccurrence({ ...schedule, repeat: 'custom', days: schedule.weekdays }, new Date(dueMs - 1))
      : getFiringTime(trigger);
  return firingTime.getTime() === dueMs;
}

function hasOwner(app: AlarmApp, trigger: Trigger) {
  const { alarms, recentSessions } = app.state;
  if (trigger.id === RE_RING_ID) return recentSessions.some(isSessionOpen);

  return (
    alarms.some(({ enabled, systemAlarmIds }) => enabled && systemAlarmIds.includes(trigger.id)) ||
    recentSessions
      .filter(isTestSession)
      .some(({ alarmId }) => JSON.stringify(trigger.payload).includes(alarmId))
  );
}
