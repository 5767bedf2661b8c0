import type {
  AlarmAuthorization,
  SettingsPage,
  SystemAlarmBinding,
} from '@/modules/system-alarm/SystemAlarm.types';

import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
  PermissionStatuses,
  PromptedPermission,
} from '../Permissions';
import { waitForResult } from '../timeouts';

interface PermissionResponse {
  status: 'granted' | 'undetermined' | 'denied';
  canAskAgain: boolean;
}

/** The parts of expo-camera, expo-notifications, expo-linking and the alarm module that this class calls. */
interface PermissionBindings {
  camera: {
    getCameraPermissionsAsync(): Promise<PermissionResponse>;
    requestCameraPermissionsAsync(): Promise<unknown>;
  };
  notifications: {
    getPermissionsAsync(): Promise<PermissionResponse>;
    requestPermissionsAsync(options: { ios: { allowAlert: boolean; allowSound: boolean } }): Promise<unknown>;
  };
  linking: { openSettings(): Promise<void> };
  systemAlarm: Pick<SystemAlarmBinding, 'getStatus' | 'requestAuthorization' | 'openSettings'>;
}

const READ_TIMEOUT_MS = 2000;

const SETTINGS_PAGES: Partial<Record<PermissionKind, SettingsPage>> = {
  alarms: 'exactAlarm',
  fullScreenAlerts: 'fullScreenIntent',
  backgroundActivity: 'battery',
};

export class DevicePermissions implements Permissions {
  constructor(private readonly bindings: PermissionBindings) {}

  /** A permission that cannot be read is `undetermined`, and a setting `unsupported`. */
  async getStatuses(): Promise<PermissionStatuses> {
    const [camera, notifications, system] = await Promise.all([
      waitForResult(this.bindings.camera.getCameraPermissionsAsync(), READ_TIMEOUT_MS),
      waitForResult(this.bindings.notifications.getPermissionsAsync(), READ_TIMEOUT_MS),
      waitForResult(this.bindings.systemAlarm.getStatus(), READ_TIMEOUT_MS),
    ]);
    return {
      camera: toPromptStatus(camera),
      notifications: toPromptStatus(notifications),
      alarms: toAlarmStatus(system?.authorization ?? 'undetermined'),
      timeSensitiveAlerts: toSettingStatus(system?.isTimeSensitiveEnabled, { grantedValue: true }),
      fullScreenAlerts: toSettingStatus(system?.canUseFullScreenIntent, { grantedValue: true }),
      backgroundActivity: toSettingStatus(system?.isBatteryRestricted, { grantedValue: false }),
    };
  }

  async requestPermission(kind: PromptedPermission): Promise<void> {
    const { camera, notifications, systemAlarm } = this.bindings;
    const prompts = {
      camera: () => camera.requestCameraPermissionsAsync(),
      notifications: () =>
        notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      alarms: () => systemAlarm.requestAuthorization(),
    };
    await prompts[kind]();
  }

  openSettings(kind: PermissionKind): Promise<void> {
    const page = SETTINGS_PAGES[kind];
    return page ? this.bindings.systemAlarm.openSettings(page) : this.bindings.linking.openSettings();
  }
}

function toPromptStatus(response: PermissionResponse | null): PermissionStatus {
  if (response === null) return 'undetermined';
  return response.status === 'denied' && !response.canAskAgain ? 'blocked' : response.status;
}

/** Neither platform prompts for alarms after a refusal. */
function toAlarmStatus(authorization: AlarmAuthorization): PermissionStatus {
  return authorization === 'denied' ? 'blocked' : authorization;
}

function toSettingStatus(
  value: boolean | null | undefined,
  { grantedValue }: { grantedValue: boolean },
): PermissionStatus {
  if (value === null || value === undefined) return 'unsupported';
  return value === grantedValue ? 'granted' : 'blocked';
}
