import type { Alert, Trigger } from '@/domain/alarms/triggers/trigger';
import { type SessionKey, toSessionKey } from '@/domain/ringing/ringSession';
import type { SchedulerSnapshot } from '@/domain/ringing/schedulerSnapshot';
import type { SystemAlarmBinding, SystemAlarmStatus } from '@/modules/system-alarm/SystemAlarm.types';

import type { AlarmFacility } from '../../AlarmScheduler';
import { toAlertContent } from './alertContent';

/** The part of the native alarm module that scheduling uses. */
export interface SchedulingBinding extends Pick<
  SystemAlarmBinding,
  | 'addListener'
  | 'cancelTrigger'
  | 'completeSession'
  | 'getSnapshot'
  | 'lowerVolume'
  | 'openSession'
  | 'postponeReRing'
  | 'scheduleTrigger'
> {
  getStatus(): Promise<Pick<SystemAlarmStatus, 'authorization' | 'volume'>>;
}

/** Rings through AlarmKit or AlarmManager, which sound in silent mode and in focus modes. */
export class SystemAlarmFacility implements AlarmFacility {
  constructor(private readonly binding: SchedulingBinding) {}

  schedule({ id, alarmId, dueLocal, schedule, alert }: Trigger): Promise<void> {
    return this.binding.scheduleTrigger({ id, alarmId, dueLocal, schedule, content: toAlertContent(alert) });
  }

  async cancel(triggerIds: readonly string[]): Promise<void> {
    await Promise.all(triggerIds.map((id) => this.binding.cancelTrigger(id)));
  }

  async scheduleReRing(sessions: readonly SessionKey[], alert: Alert): Promise<void> {
    const content = toAlertContent(alert);
    await Promise.all(sessions.map((session) => this.binding.openSession(toSessionKey(session), content)));
  }

  postponeReRing(): Promise<void> {
    return this.binding.postponeReRing();
  }

  async completeSessions(sessions: readonly SessionKey[]): Promise<void> {
    await Promise.all(sessions.map((session) => this.binding.completeSession(toSessionKey(session))));
  }

  async getSnapshot(): Promise<SchedulerSnapshot> {
    const { triggerIds, sessions, completedSessions, isAlerting, reRingAtMs } =
      await this.binding.getSnapshot();
    return {
      triggers: triggerIds.map((id) => ({ id, mode: 'system' })),
      openSessions: sessions,
      completedSessions,
      isAlerting,
      reRingAt: reRingAtMs === null ? null : new Date(reRingAtMs),
      hasRepeatingReRing: false,
    };
  }

  subscribe(listener: () => void): () => void {
    const subscription = this.binding.addListener('onChange', listener);
    return () => subscription.remove();
  }
}
