import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
  PermissionStatuses,
  PromptedPermission,
} from '@/services/Permissions';

export class FakePermissions implements Permissions {
  statuses: PermissionStatuses = {
    camera: 'granted',
    notifications: 'granted',
    alarms: 'granted',
    timeSensitiveAlerts: 'granted',
    fullScreenAlerts: 'unsupported',
    backgroundActivity: 'unsupported',
  };
  /** The status that the next system prompts produce. */
  promptAnswer: PermissionStatus = 'granted';
  readonly openedSettings: PermissionKind[] = [];

  getStatuses(): Promise<PermissionStatuses> {
    return Promise.resolve({ ...this.statuses });
  }

  requestPermission(kind: PromptedPermission): Promise<void> {
    this.statuses[kind] = this.promptAnswer;
    return Promise.resolve();
  }

  openSettings(kind: PermissionKind): Promise<void> {
    this.openedSettings.push(kind);
    return Promise.resolve();
  }
}
