import type { DeviceFormats } from '@/services/Localization';
import type { PermissionStatus, PermissionStatuses } from '@/services/Permissions';

import type { FakeServices } from './FakeServices';

export const DEVICE_STATE_KEY = 'dev:device';

type StatefulFakes = Pick<FakeServices, 'clock' | 'localization' | 'permissions' | 'scheduler'>;

/** What a phone's operating system and store account keep while the app is not running. */
interface DeviceState {
  clockOffsetMs: number;
  formats: DeviceFormats;
  permissionStatuses: PermissionStatuses;
  promptAnswer: PermissionStatus;
  scheduler: string;
}

export function serializeDeviceState({ clock, localization, permissions, scheduler }: StatefulFakes): string {
  return JSON.stringify({
    clockOffsetMs: clock.getNow().getTime() - Date.now(),
    formats: localization.formats,
    permissionStatuses: permissions.statuses,
    promptAnswer: permissions.promptAnswer,
    scheduler: scheduler.exportState(),
  } satisfies DeviceState);
}

export function restoreDeviceState(
  { clock, localization, permissions, scheduler }: StatefulFakes,
  json: string,
): void {
  const state = JSON.parse(json) as DeviceState;
  clock.setTime(new Date(Date.now() + state.clockOffsetMs));
  localization.formats = state.formats;
  permissions.statuses = state.permissionStatuses;
  permissions.promptAnswer = state.promptAnswer;
  scheduler.restoreState(state.scheduler);
}
