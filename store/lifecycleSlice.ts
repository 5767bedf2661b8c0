import type { DeviceFormats } from '@/services/Localization';

import type { SliceContext } from './SliceContext';

export interface LifecycleSlice {
  /** True once stored data is loaded and reconciled, so the first screen shown is the right one. */
  isLoaded: boolean;
  isForeground: boolean;
  /** For display. It advances once a minute and on foreground; actions read `services.clock`. */
  now: Date;
  formats: DeviceFormats;
  /** Loads the app and keeps it in step with the device. Returns the function that unsubscribes. */
  startApp: () => () => void;
  /** Reads all stored data, then refreshes. */
  loadApp: () => Promise<void>;
  /** Reads everything that can change while the app is in the background. */
  refreshApp: () => Promise<void>;
}

export function createLifecycleSlice({ get, set, services }: SliceContext): LifecycleSlice {
  const { clock, lifecycle, localization } = services;

  function handleLifecycleChange(): void {
    set({ isForeground: lifecycle.isForeground() });
    if (!get().isForeground) return;

    const shouldRetryReads = get().unreadableCollections.length > 0;
    void (shouldRetryReads ? get().loadApp() : get().refreshApp());
  }

  function handleMinuteChange(): void {
    set({ now: clock.getNow() });
  }

  return {
    isLoaded: false,
    isForeground: lifecycle.isForeground(),
    now: clock.getNow(),
    formats: localization.getFormats(),

    startApp: () => {
      const subscriptions = [
        lifecycle.subscribe(handleLifecycleChange),
        clock.subscribeToMinutes(handleMinuteChange),
        get().watchAlarms(),
      ];
      void get().loadApp();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    loadApp: async () => {
      await Promise.all([
        get().loadSettings(),
        get().loadEntitlement(),
        get().loadFaceProfile(),
        get().loadPhotos(),
      ]);
      // Loading the alarms enables reconciliation, which must never see an unloaded entitlement.
      await get().loadAlarms();
      await get().refreshApp();
      set({ isLoaded: true });
    },

    refreshApp: async () => {
      set({
        now: clock.getNow(),
        formats: localization.getFormats(),
        isForeground: lifecycle.isForeground(),
      });
      await get().loadPermissions();
      await get().reconcileAlarms();
      // Not awaited: the store can take seconds to answer.
      void get().refreshEntitlement();
    },
  };
}
