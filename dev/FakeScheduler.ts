import type { AlarmMode, AlarmPlatform, Trigger } from '@/domain/alarms/triggers/trigger';
import { DeviceScheduler } from '@/services/device/scheduler/DeviceScheduler';

import type { FakeClock } from './FakeClock';
import type { FakeLifecycle } from './FakeLifecycle';
import type { FakePermissions } from './FakePermissions';
import { FakeAndroidAlarm } from './scheduler/FakeAndroidAlarm';
import { FakeIosAlarm } from './scheduler/FakeIosAlarm';
import { FakeNotifications } from './scheduler/FakeNotifications';
import type { FakeSystemAlarm } from './scheduler/FakeSystemAlarm';
import { getFiringTime, MAX_LATENESS_MS } from './scheduler/FakeTriggerQueue';

interface FakeDevice {
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  permissions: FakePermissions;
}

interface PendingFakeTrigger {
  id: string;
  mode: AlarmMode;
  firesAt: Date;
  title: string;
  ringtoneId: number;
}

interface ExportedState {
  systemState: FakeSystemAlarm['state'];
  systemTriggers: ReturnType<FakeSystemAlarm['queue']['listTriggers']>;
  notificationTriggers: ReturnType<FakeNotifications['queue']['listTriggers']>;
}

/**
 * The real scheduler over an operating system in memory. It is in system mode while the `alarms` permission is
 * granted, and in notification mode otherwise.
 */
export class FakeScheduler extends DeviceScheduler {
  readonly systemAlarm: FakeSystemAlarm;
  readonly notifications: FakeNotifications;
  isSchedulingFailing = false;
  private readonly clock: FakeClock;

  constructor({ clock, lifecycle, permissions }: FakeDevice, platform: AlarmPlatform = 'android') {
    const systemAlarm =
      platform === 'ios' ? new FakeIosAlarm(clock, permissions) : new FakeAndroidAlarm(clock, permissions);
    const notifications = new FakeNotifications(clock, permissions, lifecycle);
    super(platform, systemAlarm, notifications, clock);
    this.systemAlarm = systemAlarm;
    this.notifications = notifications;
    this.clock = clock;
  }

  override schedule(trigger: Trigger): Promise<void> {
    if (this.isSchedulingFailing) return Promise.reject(new Error(`Cannot schedule trigger "${trigger.id}"`));
    return super.schedule(trigger);
  }

  /** Lists everything that will make a sound, the re-ring included, soonest first. */
  listPendingTriggers(): PendingFakeTrigger[] {
    const systemTriggers = this.systemAlarm.queue.listTriggers().map((trigger) => {
      const { title, soundName } = trigger.payload.content;
      return { trigger, mode: 'system' as const, title, soundName };
    });
    const notifications = this.notifications.queue.listTriggers().map((trigger) => {
      const { title, sound } = trigger.payload.content;
      return { trigger, mode: 'notification' as const, title: String(title), soundName: String(sound) };
    });

    return [...systemTriggers, ...notifications]
      .map(({ trigger, mode, title, soundName }) => ({
        id: trigger.id,
        mode,
        firesAt: getFiringTime(trigger),
        title,
        ringtoneId: parseRingtoneId(soundName),
      }))
      .sort((first, second) => first.firesAt.getTime() - second.firesAt.getTime());
  }

  /** Returns what the system is playing, with a volume from 0 to 1. The app's own playback is separate. */
  getPlayback(): { ringtoneId: number; volume: number } | null {
    const { alerts, quietPeriod } = this.systemAlarm.state;
    const soundName = alerts.at(0)?.content.soundName ?? this.notifications.getSoundName();
    if (!soundName) return null;

    const isQuiet = quietPeriod !== null && this.clock.getNow().getTime() < quietPeriod.endsAtMs;
    const volume = isQuiet ? quietPeriod.gain : 1;
    return volume > 0 ? { ringtoneId: parseRingtoneId(soundName), volume } : null;
  }

  /** Moves the clock to the next trigger, which fires. Returns false if none is pending. */
  fireNextTrigger(): boolean {
    const trigger = this.listPendingTriggers().at(0);
    if (trigger) this.clock.setTime(trigger.firesAt);
    return trigger !== undefined;
  }

  /** Presses the system's Stop control, or clears the notification. */
  stopFromLockScreen(): void {
    this.systemAlarm.pressStop();
    void this.notifications.dismissAllNotificationsAsync();
  }

  /** Ends the sound without the app's native code learning of it, as iOS does when it skips the stop intent. */
  endAlertUnreported(): void {
    this.systemAlarm.state.alerts = [];
    void this.notifications.dismissAllNotificationsAsync();
  }

  /** Nothing sounds or fires until `powerOn`. Android's Force stop has the same effect until the next launch. */
  powerOff(): void {
    this.endAlertUnreported();
    this.systemAlarm.queue.suspendFiring();
    this.notifications.queue.suspendFiring();
  }

  powerOn(): void {
    // Only Android's boot receiver rings for a trigger that came due while the phone was off.
    this.systemAlarm.queue.resumeFiring(this.platform === 'android' ? MAX_LATENESS_MS : 0);
    this.notifications.queue.resumeFiring(0);
  }

  /** Returns as JSON what an operating system keeps while the app is closed. */
  exportState(): string {
    const state: ExportedState = {
      systemState: this.systemAlarm.state,
      systemTriggers: this.systemAlarm.queue.listTriggers(),
      notificationTriggers: this.notifications.queue.listTriggers(),
    };
    return JSON.stringify(state);
  }

  /** Restores the result of `exportState`, then fires what has come due since. */
  restoreState(json: string): void {
    const { systemState, systemTriggers, notificationTriggers } = JSON.parse(json) as ExportedState;
    this.systemAlarm.state = systemState;
    this.systemAlarm.queue.restoreTriggers(systemTriggers);
    this.notifications.queue.restoreTriggers(notificationTriggers);
  }
}

function parseRingtoneId(soundName: string): number {
  return Number(soundName.replace(/\D/g, ''));
}
