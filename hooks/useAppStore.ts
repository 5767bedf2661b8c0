import { useStore } from 'zustand';

import type { AppState } from '@/store/AppState';

import { useAppContext } from './AppContext';

/** Re-renders when the selected value changes identity, so `selector` must not build a new object. */
export function useAppStore<T>(selector: (state: AppState) => T): T {
  return useStore(useAppContext().store, selector);
}
