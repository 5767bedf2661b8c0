export interface Display {
  /**
   * Keeps the screen awake and raises its brightness gradually, so that it lights the user's face. Returns
   * the function that restores both settings.
   */
  startFillLight(): () => void;
}
