/** Android can show the app above the lock screen. On iOS the phone is always unlocked first. */
export interface LockScreen {
  /** Pass true once Ringing has rendered, and await false before rendering any screen but its result. */
  setShowWhenLocked(isEnabled: boolean): Promise<void>;
  /** Asks for the PIN if the phone is locked. Resolves to false if the user declines. */
  requestUnlock(): Promise<boolean>;
}
