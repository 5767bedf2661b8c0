import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/services/Services';

import { AlarmReconciler } from './alarms/AlarmReconciler';
import { createAlarmsSlice } from './alarms/createAlarmsSlice';
import type { AppState } from './AppState';
import { createEditorSlice } from './editorSlice';
import { createFaceSlice } from './faceSlice';
import { createLifecycleSlice } from './lifecycleSlice';
import { createMembershipSlice } from './membershipSlice';
import { createPermissionsSlice } from './permissionsSlice';
import { Repository } from './persistence/Repository';
import { createAlbumSlice } from './photos/albumSlice';
import { createPhotosSlice } from './photos/photosSlice';
import { createRingingSlice } from './ringing/createRingingSlice';
import { createSettingsSlice } from './settingsSlice';
import { createStorageSlice } from './storageSlice';
import { createToastSlice } from './toastSlice';

export type AppStore = StoreApi<AppState>;

export function createAppStore(services: CoreServices): AppStore {
  return createStore<AppState>((set, get) => {
    const repository = new Repository(services.storage, (collection, problem) =>
      get().setStorageProblem(collection, problem),
    );
    const context = { get, set, services, repository };
    const reconciler = new AlarmReconciler(context);

    return {
      ...createAlarmsSlice(context, reconciler),
      ...createAlbumSlice(context),
      ...createEditorSlice(context),
      ...createFaceSlice(context),
      ...createLifecycleSlice(context),
      ...createMembershipSlice(context),
      ...createPermissionsSlice(context),
      ...createPhotosSlice(context),
      ...createRingingSlice(context, reconciler),
      ...createSettingsSlice(context),
      ...createStorageSlice(context),
      ...createToastSlice(context),
    };
  });
}
