import type { WakePhoto } from '@/domain/photos/wakePhoto';
import type { Ringing } from '@/domain/ringing/ringing';
import type { RingSession } from '@/domain/ringing/ringSession';
import type { CapturedPhoto } from '@/services/CapturedPhoto';

export type WakeResult = { status: 'saving' } | { status: 'saved'; photo: WakePhoto } | { status: 'failed' };

/** No action rejects. */
export interface RingingSlice {
  /** The unfinished sessions and the latest ended ones, in opening order. */
  recentSessions: RingSession[];
  /** While it is not null the app shows only Ringing. It keeps its identity until its content changes. */
  ringing: Ringing | null;
  /** Set in the update that clears `ringing`, so no other screen renders between the two. */
  wakeResult: WakeResult | null;
  /** When this ring's quiet period ends or ended. Null until it starts. */
  quietPeriodEndsAt: Date | null;
  /**
   * Ends every open session after a completed hold: stops the sound, then saves `photo`, which must stay
   * valid until the promise resolves. A test alarm ends with a toast instead of a `wakeResult`.
   */
  dismissRinging: (photo: CapturedPhoto) => Promise<void>;
  /** The emergency stop: ends every open session as missed, with no photo. */
  abandonRinging: () => Promise<void>;
  closeWakeResult: () => Promise<void>;
  /** Lowers the volume. Only the first call of a ring has an effect. */
  startQuietPeriod: () => void;
  /** Rings through the scheduler after `TEST_ALARM_DELAY_SECONDS`, replacing a pending test alarm. */
  scheduleTestAlarm: () => Promise<'scheduled' | 'ringing' | 'schedulingFailed'>;
  /** Asks for the PIN if the app is above the lock screen. Resolves to whether the phone is unlocked. */
  requestUnlock: () => Promise<boolean>;
  /** Resolves to the `YYYY-MM-DD` dates in `month` (`YYYY-MM`) that have a missed session. */
  readMissedDates: (month: string) => Promise<string[]>;
}
