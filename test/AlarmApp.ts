import type { FakeServices } from '@/dev/FakeServices';
import type { Alarm } from '@/domain/alarms/alarm';
import type { Entitlement } from '@/domain/membership/entitlement';
import type { ProductId } from '@/domain/membership/products';
import type { RingSession } from '@/domain/ringing/ringSession';

import { advanceTimeTo, type AlarmDeviceOptions, createAlarmDevice } from './alarmDevice';
import { buildAlarm, seedAlarms, seedSessions } from './alarms';
import { launchStore } from './device';
import { seedOfflineEntitlement, seedPlan } from './membership';
import { createCapturedPhoto, listStoredPhotos } from './photos';

interface AlarmAppOptions extends AlarmDeviceOptions {
  alarms?: Alarm[];
  sessions?: RingSession[];
  plan?: ProductId;
  offlineEntitlement?: Entitlement;
}

/** The store on a device whose operating system outlives it. */
export class AlarmApp {
  readonly device: FakeServices;
  private store!: Awaited<ReturnType<typeof launchStore>>;

  /** By default it is Monday 2027-01-11 06:00 on Android, with one daily 07:00 alarm. */
  constructor({
    alarms = [buildAlarm()],
    sessions = [],
    plan,
    offlineEntitlement,
    ...options
  }: AlarmAppOptions = {}) {
    this.device = createAlarmDevice(options);
    seedAlarms(this.device, alarms);
    seedSessions(this.device, sessions);
    if (plan) seedPlan(this.device, plan);
    if (offlineEntitlement) seedOfflineEntitlement(this.device, offlineEntitlement);
  }

  get state() {
    return this.store.getState();
  }

  get scheduler() {
    return this.device.scheduler;
  }

  async launchApp() {
    this.device.lifecycle.enterForeground();
    this.store = await launchStore(this.device);
  }

  async launchInBackground() {
    this.device.lifecycle.enterBackground();
    this.store = await launchStore(this.device);
  }

  quitApp() {
    this.store.quitApp();
    this.device.lifecycle.enterBackground();
  }

  /** Quits, stays closed until `time` if it is given, and launches again. */
  async restartApp(time?: string) {
    this.quitApp();
    if (time) await this.advanceTimeTo(time);
    await this.launchApp();
  }

  /** Switches the phone off until `time`, then launches. */
  async restartPhone(time: string) {
    this.quitApp();
    this.scheduler.powerOff();
    await this.advanceTimeTo(time);
    this.scheduler.powerOn();
    await this.launchApp();
  }

  advanceTimeTo(time: string) {
    return advanceTimeTo(this.device, time);
  }

  async setClock(time: string | Date) {
    this.device.clock.setTime(new Date(time));
    await jest.advanceTimersByTimeAsync(0);
  }

  changeTimeZone(timeZone: string) {
    setTimeZone(timeZone);
    return this.setClock(this.device.clock.getNow());
  }

  async stopFromLockScreen() {
    this.scheduler.stopFromLockScreen();
    await jest.advanceTimersByTimeAsync(0);
  }

  completeHold() {
    return this.state.dismissRinging(createCapturedPhoto());
  }

  countPhotos() {
    return listStoredPhotos(this.device).length;
  }

  listSessionStates() {
    return this.state.recentSessions.map(({ state }) => state);
  }
}

export async function launchAlarmApp(options?: AlarmAppOptions) {
  const app = new AlarmApp(options);
  await app.launchApp();
  return app;
}

/** Launches at 06:59 on Monday 2027-01-11 and returns at 07:00. */
export async function launchRingingApp(options?: AlarmAppOptions) {
  const app = await launchAlarmApp({ now: '2027-01-11T06:59', ...options });
  await app.advanceTimeTo('2027-01-11T07:00');
  return app;
}
