import type { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

interface LifecycleBindings {
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>;
  /** The operating system's current zone. */
  getTimeZone: () => string | null;
  reloadApp: (reason: string) => Promise<void>;
}

/**
 * Hermes caches the UTC offset for the life of its runtime, so after a time-zone change `Date` disagrees with
 * the native scheduler. A stale runtime therefore never counts as foreground, and reloads once it is visible.
 */
export class DeviceLifecycle implements AppLifecycle {
  private readonly launchTimeZone: string | null;
  private pendingReload: Promise<void> | null = null;

  constructor(private readonly bindings: LifecycleBindings) {
    this.launchTimeZone = bindings.getTimeZone();
  }

  isForeground(): boolean {
    const { appState, getTimeZone, reloadApp } = this.bindings;
    // iOS reports `inactive` while Control Center or a system prompt covers the app, which keeps running.
    if (appState.currentState !== 'active' && appState.currentState !== 'inactive') return false;

    const timeZone = getTimeZone();
    if (timeZone === this.launchTimeZone) return true;

    this.pendingReload ??= reloadApp(`Time zone changed from ${this.launchTimeZone} to ${timeZone}`);
    return false;
  }

  subscribe(listener: () => void): () => void {
    const subscription = this.bindings.appState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener();
    });
    return () => subscription.remove();
  }
}
