import type { LifecycleSlice } from './lifecycleSlice';
import type { MembershipSlice } from './membershipSlice';
import type { PermissionsSlice } from './permissionsSlice';
import type { SettingsSlice } from './settingsSlice';
import type { StorageSlice } from './storageSlice';
import type { ToastSlice } from './toastSlice';

export type AppState = LifecycleSlice &
  MembershipSlice &
  PermissionsSlice &
  SettingsSlice &
  StorageSlice &
  ToastSlice;
