import type { AlarmMode, AlarmPlatform, Alert, Trigger } from '@/domain/alarms/triggers/trigger';
import type { SessionKey } from '@/domain/ringing/ringSession';
import type { SchedulerSnapshot } from '@/domain/ringing/schedulerSnapshot';

/** One operating-system facility that rings while JavaScript is not running. Every call may reject. */
export interface AlarmFacility {
  /** Scheduling a pending `trigger.id` again leaves one trigger. */
  schedule(trigger: Trigger): Promise<void>;
  /** Ignores unknown ids. */
  cancel(triggerIds: readonly string[]): Promise<void>;
  /** Makes the open `sessions` ring within 60 s, and again until they are completed. Idempotent. */
  scheduleReRing(sessions: readonly SessionKey[], alert: Alert): Promise<void>;
  /** iOS: keeps the facility silent for 60 s, because the app is playing the ringtone itself. */
  postponeReRing(): Promise<void>;
  /**
   * Cancels the triggers that belong to `sessions`; repeating triggers stay. Completing the last open session
   * also stops the sound and cancels the re-ring. Idempotent.
   */
  completeSessions(sessions: readonly SessionKey[]): Promise<void>;
  getSnapshot(): Promise<SchedulerSnapshot>;
  /** Calls `listener` when the snapshot may have changed. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** The system alarm facility and local notifications as one. */
export interface AlarmScheduler extends AlarmFacility {
  readonly platform: AlarmPlatform;
  /** Resolves to `notification` if the system alarm facility is missing or refused. */
  capabilities(): Promise<AlarmMode>;
  /** Checks the alarm stream on Android, and on iOS the media volume at which the app plays. */
  isVolumeLow(): Promise<boolean>;
  /** Android: scales the system's ringtone by `gain`, from 0 to 1, for `durationMs`. */
  lowerVolume(gain: number, durationMs: number): Promise<void>;
  /** Silences the current alerts without completing their sessions. Android's resume after `durationMs`. */
  muteAlerts(durationMs: number): Promise<void>;
}
