import type { PermissionKind } from '@/services/Permissions';
import { selectCanRing } from '@/store/alarmStatus';
import type { AppState } from '@/store/AppState';

import type { Banner } from './Banner';

export function findCannotRingBanner(state: AppState): Banner | null {
  if (selectCanRing(state)) return null;
  return findPermissionBanner(state, 'notifications', {
    kind: 'error',
    icon: 'notifications-off-outline',
    title: "Your alarms can't ring",
    message: 'Allow notifications so that Pandawn can wake you.',
  });
}

export function findBatteryBanner(state: AppState): Banner | null {
  return findPermissionBanner(state, 'backgroundActivity', {
    kind: 'error',
    icon: 'battery-half-outline',
    title: 'Battery limits can stop alarms',
    message: 'Allow Pandawn to run in the background.',
  });
}

export function findCameraBanner(state: AppState): Banner | null {
  return findPermissionBanner(state, 'camera', {
    kind: 'error',
    icon: 'camera-outline',
    title: 'Allow the camera',
    message: "Without it, you can't stop a ringing alarm.",
  });
}

export function findAlarmPermissionBanner(state: AppState): Banner | null {
  return findPermissionBanner(state, 'alarms', {
    kind: 'warning',
    icon: 'alarm-outline',
    title: 'Allow alarms',
    message: 'Until then they arrive as notifications, which only vibrate on silent.',
  });
}

export function findNotificationsBanner(state: AppState): Banner | null {
  if (!selectCanRing(state)) return null;
  return findPermissionBanner(state, 'notifications', {
    kind: 'warning',
    icon: 'notifications-outline',
    title: 'Allow notifications',
    message: 'Without them, an alarm may ring with nothing to tap.',
  });
}

export function findTimeSensitiveBanner(state: AppState): Banner | null {
  if (state.settings.alarmMode === 'system' || !selectCanRing(state)) return null;
  return findPermissionBanner(state, 'timeSensitiveAlerts', {
    kind: 'error',
    icon: 'moon-outline',
    title: 'A Focus can silence alarms',
    message: 'Turn on Time Sensitive notifications for Pandawn.',
  });
}

export function findFullScreenBanner(state: AppState): Banner | null {
  return findPermissionBanner(state, 'fullScreenAlerts', {
    kind: 'warning',
    icon: 'phone-portrait-outline',
    title: 'Allow full-screen alerts',
    message: "Without them, the camera won't open by itself when an alarm rings.",
  });
}

function findPermissionBanner(state: AppState, permission: PermissionKind, banner: Banner): Banner | null {
  const status = state.permissions[permission];
  if (status === 'granted' || status === 'unsupported') return null;
  return { ...banner, onPress: () => state.requestPermission(permission) };
}
