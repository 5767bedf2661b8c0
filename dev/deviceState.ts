import type { FakeServices } from './FakeServices';

export const DEVICE_STATE_KEY = 'dev:device';

type StatefulFakes = Pick<FakeServices, 'billing' | 'clock' | 'localization' | 'permissions' | 'scheduler'>;

/** What a phone's operating system and store account keep while the app is not running. */
interface DeviceState {
  clockOffsetMs: number;
  billing: Pick<FakeServices['billing'], 'outcome' | 'membership' | 'hasReceipt'>;
  localization: Pick<FakeServices['localization'], 'formats'>;
  permissions: Pick<FakeServices['permissions'], 'statuses' | 'promptAnswer'>;
  scheduler: string;
}

export function serializeDeviceState({
  billing,
  clock,
  localization,
  permissions,
  scheduler,
}: StatefulFakes): string {
  const state: DeviceState = {
    clockOffsetMs: clock.getNow().getTime() - Date.now(),
    billing: { outcome: billing.outcome, membership: billing.membership, hasReceipt: billing.hasReceipt },
    localization: { formats: localization.formats },
    permissions: { statuses: permissions.statuses, promptAnswer: permissions.promptAnswer },
    scheduler: scheduler.exportState(),
  };
  return JSON.stringify(state);
}

export function restoreDeviceState(device: StatefulFakes, json: string): void {
  const state = JSON.parse(json) as DeviceState;
  device.clock.setTime(new Date(Date.now() + state.clockOffsetMs));
  Object.assign(device.billing, state.billing);
  Object.assign(device.localization, state.localization);
  Object.assign(device.permissions, state.permissions);
  // Last, because it fires the triggers that are due by the restored clock.
  device.scheduler.restoreState(state.scheduler);
}
