import type { AlarmMode, AlarmPlatform, Alert, Trigger } from '@/domain/alarms/triggers/trigger';
import { includesSession, type SessionKey } from '@/domain/ringing/ringSession';
import type { SchedulerSnapshot } from '@/domain/ringing/schedulerSnapshot';

import type { AlarmFacility, AlarmScheduler } from '../../AlarmScheduler';
import type { Clock } from '../../Clock';
import { waitForResult } from '../../timeouts';
import { NotificationFacility } from './NotificationFacility';
import type { NotificationsBinding } from './NotificationsBinding';
import { type SchedulingBinding, SystemAlarmFacility } from './SystemAlarmFacility';

/** From 0 to 1. A lower volume may not wake a sleeper. */
const MIN_AUDIBLE_VOLUME = 0.25;
const NOTIFICATION_READ_TIMEOUT_MS = 2000;

/** Reads and cancels through both facilities in either mode, so a change of mode leaves no trigger behind. */
export class DeviceScheduler implements AlarmScheduler {
  private readonly facilities: Record<AlarmMode, AlarmFacility>;

  constructor(
    readonly platform: AlarmPlatform,
    private readonly systemAlarmBinding: SchedulingBinding,
    private readonly notificationsBinding: NotificationsBinding,
    clock: Clock,
  ) {
    this.facilities = {
      system: new SystemAlarmFacility(systemAlarmBinding),
      notification: new NotificationFacility(notificationsBinding, platform, clock),
    };
  }

  async capabilities(): Promise<AlarmMode> {
    const { authorization } = await this.systemAlarmBinding.getStatus();
    return authorization === 'granted' ? 'system' : 'notification';
  }

  schedule(trigger: Trigger): Promise<void> {
    return this.facilities[trigger.mode].schedule(trigger);
  }

  cancel(triggerIds: readonly string[]): Promise<void> {
    return this.callFacilities((facility) => facility.cancel(triggerIds));
  }

  async scheduleReRing(sessions: readonly SessionKey[], alert: Alert): Promise<void> {
    const { system, notification } = this.facilities;
    if ((await this.capabilities()) === 'notification') return notification.scheduleReRing(sessions, alert);

    await system.scheduleReRing(sessions, alert);
    // Sessions that opened in notification mode would otherwise ring twice.
    const { openSessions } = await notification.getSnapshot();
    if (openSessions.length > 0) await notification.completeSessions(openSessions);
  }

  async postponeReRing(): Promise<void> {
    // At a low media volume the app's own playback is no substitute for the alert.
    if (!(await this.isVolumeLow())) await this.callFacilities((facility) => facility.postponeReRing());
  }

  completeSessions(sessions: readonly SessionKey[]): Promise<void> {
    return this.callFacilities((facility) => facility.completeSessions(sessions));
  }

  async getSnapshot(): Promise<SchedulerSnapshot> {
    const [system, notification] = await Promise.all([
      this.facilities.system.getSnapshot(),
      waitForResult(this.facilities.notification.getSnapshot(), NOTIFICATION_READ_TIMEOUT_MS),
    ]);
    if (notification === null) {
      // Ringing must open for a system alarm, or nothing could stop it.
      if (system.openSessions.length > 0) return system;
      throw new Error('Cannot read the pending notification requests');
    }

    return {
      ...system,
      triggers: [...system.triggers, ...notification.triggers],
      openSessions: [
        ...system.openSessions,
        ...notification.openSessions.filter((key) => !includesSession(system.openSessions, key)),
      ],
      hasRepeatingReRing: notification.hasRepeatingReRing,
    };
  }

  subscribe(listener: () => void): () => void {
    const subscriptions = Object.values(this.facilities).map((facility) => facility.subscribe(listener));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async isVolumeLow(): Promise<boolean> {
    const { volume } = await this.systemAlarmBinding.getStatus();
    return volume < MIN_AUDIBLE_VOLUME;
  }

  lowerVolume(gain: number, durationMs: number): Promise<void> {
    return this.systemAlarmBinding.lowerVolume(gain, durationMs);
  }

  async muteAlerts(durationMs: number): Promise<void> {
    await Promise.all([
      this.systemAlarmBinding.lowerVolume(0, durationMs),
      this.systemAlarmBinding.postponeReRing(),
      this.notificationsBinding.dismissAllNotificationsAsync(),
    ]);
  }

  private async callFacilities(call: (facility: AlarmFacility) => Promise<void>): Promise<void> {
    await Promise.all(Object.values(this.facilities).map(call));
  }
}
