export interface AppLifecycle {
  /** False while the app is in the background, as it is when a system alarm action launches it. */
  isForeground(): boolean;
  /** Calls `listener` when `isForeground()` may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
