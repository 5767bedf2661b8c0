import type { AlarmsSlice } from './alarms/AlarmsSlice';
import type { EditorSlice } from './editorSlice';
import type { FaceSlice } from './faceSlice';
import type { LifecycleSlice } from './lifecycleSlice';
import type { MembershipSlice } from './membershipSlice';
import type { PermissionsSlice } from './permissionsSlice';
import type { AlbumSlice } from './photos/albumSlice';
import type { PhotosSlice } from './photos/photosSlice';
import type { RingingSlice } from './ringing/RingingSlice';
import type { SettingsSlice } from './settingsSlice';
import type { StorageSlice } from './storageSlice';
import type { ToastSlice } from './toastSlice';

export type AppState = AlarmsSlice &
  AlbumSlice &
  EditorSlice &
  FaceSlice &
  LifecycleSlice &
  MembershipSlice &
  PermissionsSlice &
  PhotosSlice &
  RingingSlice &
  SettingsSlice &
  StorageSlice &
  ToastSlice;
