import type { DeviceFormats } from '@/services/Localization';
import { waitForDelay } from '@/services/timeouts';

import type { SliceContext } from './SliceContext';

/** How long the first screen waits for the refresh, which then continues behind it. */
const LAUNCH_REFRESH_TIMEOUT_MS = 2000;

export interface LifecycleSlice {
  /** True once stored data is loaded and reconciled, so the first screen shown is the right one. */
  isLoaded: boolean;
  isForeground: boolean;
  /** For display. It advances once a minute and on foreground; actions read `services.clock`. */
  now: Date;
  formats: DeviceFormats;
  /** Subscribes to the device, and loads once in the foreground. Returns the function that unsubscribes. */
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
    // A stop intent launches the app in the background, where it cannot tell which screen comes first.
    if (!get().isForeground) return;

    const shouldLoad = !get().isLoaded || get().unreadableCollections.length > 0;
    void (shouldLoad ? get().loadApp() : get().refreshApp());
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
      handleLifecycleChange();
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
      try {
        await Promise.race([get().refreshApp(), waitForDelay(LAUNCH_REFRESH_TIMEOUT_MS)]);
      } finally {
        set({ isLoaded: true });
      }
    },

    refreshApp: async () => {
      set({
        now: clock.getNow(),
        formats: localization.getFormats(),
        isForeground: lifecycle.isForeground(),
      });
      // Not awaited, because Billing can take seconds. It starts first, so that a downgrade waits for it.
      void get().refreshEntitlement();
      await get().loadPermissions();
      await get().reconcileAlarms();
      await get().retrySettingsWrite();
    },
  };
}
