import { FakeScheduler } from '@/dev/FakeScheduler';
import type { FakeServices } from '@/dev/FakeServices';
import type { AlarmMode, AlarmPlatform } from '@/domain/alarms/triggers/trigger';

import { createDevice } from './device';

export interface AlarmDeviceOptions {
  now?: string;
  platform?: AlarmPlatform;
  mode?: AlarmMode;
}

export const ALARM_CONFIGURATIONS = [
  { platform: 'android', mode: 'system' },
  { platform: 'ios', mode: 'system' },
  { platform: 'android', mode: 'notification' },
  { platform: 'ios', mode: 'notification' },
] as const;

export function createAlarmDevice({ now, platform = 'android', mode = 'system' }: AlarmDeviceOptions = {}) {
  const device = createDevice(now);
  setAlarmMode(device, mode);
  return Object.assign(device, { scheduler: new FakeScheduler(device, platform) });
}

export function setAlarmMode(device: FakeServices, mode: AlarmMode) {
  device.permissions.statuses.alarms = mode === 'system' ? 'granted' : 'blocked';
}

/** Lets time pass, so every timer and trigger on the way fires. A time without a zone is local. */
export function advanceTimeTo(device: FakeServices, time: string) {
  return jest.advanceTimersByTimeAsync(Date.parse(time) - device.clock.getNow().getTime());
}

/** Lists when each pending trigger next fires, in UTC, soonest first. */
export function listFiringTimes(device: FakeServices) {
  return device.scheduler
    .listPendingTriggers()
    .map(({ firesAt }) => firesAt.toISOString().replace('.000', ''));
}
