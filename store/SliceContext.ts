import type { StoreApi } from 'zustand';

import type { CoreServices } from '@/services/Services';

import type { AppState } from './AppState';
import type { Repository } from './persistence/Repository';

/** What every slice factory receives. */
export interface SliceContext {
  get: StoreApi<AppState>['getState'];
  set: StoreApi<AppState>['setState'];
  services: CoreServices;
  repository: Repository;
}
