/** Plays one ringtone at a time while the app is in the foreground. */
export interface RingtonePlayer {
  /**
   * Loops the ringtone, also in silent mode, at `volume` from 0 to 1. Calling it again with the current
   * `ringtoneId` keeps the position, applies `volume` and resumes playback that the system interrupted.
   */
  playRingtone(ringtoneId: number, volume: number): Promise<void>;
  /** Stops playback for good: the end of a phone call does not resume it. */
  stopRingtone(): void;
}
