import type { FakeServices } from '@/dev/FakeServices';
import type { Alarm } from '@/domain/alarms/alarm';

import { type AlarmDeviceOptions, createAlarmDevice } from './alarmDevice';
import { buildAlarm, seedAlarms } from './alarms';
import { launchStore } from './device';
import { seedFaceProfile } from './faces';
import { renderApp } from './renderApp';

/** A device at 06:00 with the owner enrolled and a daily 07:00 alarm. */
export function createEnrolledDevice(alarmOverrides?: Partial<Alarm>, options?: AlarmDeviceOptions) {
  const device = createAlarmDevice(options);
  seedFaceProfile(device);
  seedAlarms(device, [buildAlarm(alarmOverrides)]);
  return device;
}

/** Rings the next alarm while the app is closed, then launches the app. No frame has arrived yet. */
export async function openRinging(device: FakeServices = createEnrolledDevice()) {
  const { quitApp } = await launchStore(device);
  quitApp();
  device.scheduler.fireNextTrigger();
  await renderApp(device);
  return device;
}
