/** The permissions that have a system prompt. */
export type PromptedPermission = 'camera' | 'notifications' | 'alarms';

/**
 * The user changes the last three only in system settings. `timeSensitiveAlerts` exists on iOS;
 * `fullScreenAlerts` and `backgroundActivity` exist on Android.
 */
export type PermissionKind =
  PromptedPermission | 'timeSensitiveAlerts' | 'fullScreenAlerts' | 'backgroundActivity';

/**
 * - `denied`: refused, and the system will prompt again.
 * - `blocked`: refused, and only system settings can grant it.
 * - `unsupported`: this platform or system version has no such permission.
 */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'unsupported';

export type PermissionStatuses = Record<PermissionKind, PermissionStatus>;

export interface Permissions {
  /** Always resolves. */
  getStatuses(): Promise<PermissionStatuses>;
  /** Shows the system prompt and resolves when the user has answered. */
  requestPermission(kind: PromptedPermission): Promise<void>;
  openSettings(kind: PermissionKind): Promise<void>;
}
