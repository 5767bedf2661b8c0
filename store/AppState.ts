import type { AlarmsSlice } from './alarms/AlarmsSlice';
import type { LifecycleSlice } from './lifecycleSlice';
import type { MembershipSlice } from './membershipSlice';
import type { PermissionsSlice } from './permissionsSlice';
import type { RingingSlice } from './ringing/RingingSlice';
import type { SettingsSlice } from './settingsSlice';
import type { StorageSlice } from './storageSlice';
import type { ToastSlice } from './toastSlice';

export type AppState = AlarmsSlice &
  LifecycleSlice &
  MembershipSlice &
  PermissionsSlice &
  RingingSlice &
  SettingsSlice &
  StorageSlice &
  ToastSlice;
