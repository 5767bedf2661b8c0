import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import type { AppState } from './AppState';
import { createLifecycleSlice } from './lifecycleSlice';
import { createMembershipSlice } from './membershipSlice';
import { createPermissionsSlice } from './permissionsSlice';
import { Repository } from './persistence/Repository';
import { createSettingsSlice } from './settingsSlice';
import { createStorageSlice } from './storageSlice';
import { createToastSlice } from './toastSlice';

export type AppStore = StoreApi<AppState>;

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>((set, get) => {
    const repository = new Repository(services.storage, (collection, problem) =>
      get().setStorageProblem(collection, problem),
    );
    const context = { get, set, services, repository };

    return {
      ...createLifecycleSlice(context),
      ...createMembershipSlice(context),
      ...createPermissionsSlice(context),
      ...createSettingsSlice(context),
      ...createStorageSlice(context),
      ...createToastSlice(context),
    };
  });
}
