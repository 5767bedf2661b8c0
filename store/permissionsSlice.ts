import type { PermissionKind, PermissionStatuses, PromptedPermission } from '@/services/Permissions';

import type { SliceContext } from './SliceContext';

export interface PermissionsSlice {
  permissions: PermissionStatuses;
  loadPermissions: () => Promise<void>;
  /** Shows the system prompt if the system still offers one, and opens system settings otherwise. */
  requestPermission: (kind: PermissionKind) => Promise<void>;
}

export function createPermissionsSlice({ get, set, services }: SliceContext): PermissionsSlice {
  return {
    permissions: {
      camera: 'undetermined',
      notifications: 'undetermined',
      alarms: 'undetermined',
      timeSensitiveAlerts: 'unsupported',
      fullScreenAlerts: 'unsupported',
      backgroundActivity: 'unsupported',
    },

    loadPermissions: async () => set({ permissions: await services.permissions.getStatuses() }),

    requestPermission: async (kind) => {
      const status = get().permissions[kind];
      const canPrompt = hasSystemPrompt(kind) && (status === 'undetermined' || status === 'denied');
      try {
        await (canPrompt
          ? services.permissions.requestPermission(kind)
          : services.permissions.openSettings(kind));
      } catch {
        get().showToast('error', "That didn't work. You can allow it in your phone's Settings.");
      }
      await get().refreshApp();
    },
  };
}

function hasSystemPrompt(kind: PermissionKind): kind is PromptedPermission {
  return kind === 'camera' || kind === 'notifications' || kind === 'alarms';
}
