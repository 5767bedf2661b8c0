import type { LockScreen } from '@/services/LockScreen';

export class FakeLockScreen implements LockScreen {
  isShownWhenLocked = false;
  /** Whether the user cancels the PIN prompt. */
  isUnlockDeclined = false;

  setShowWhenLocked(isEnabled: boolean): Promise<void> {
    this.isShownWhenLocked = isEnabled;
    return Promise.resolve();
  }

  requestUnlock(): Promise<boolean> {
    return Promise.resolve(!this.isUnlockDeclined);
  }
}
