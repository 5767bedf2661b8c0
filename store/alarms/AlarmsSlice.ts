import type { Alarm, AlarmDraft, DisabledReason } from '@/domain/alarms/alarm';
import type { AlarmRejection } from '@/domain/alarms/alarmChanges';

/** Only `saved` and `schedulingFailed` change anything. */
export type AlarmOutcome =
  | { status: 'saved' }
  /** `invalid`, `limitReached` or `featureLocked`. */
  | AlarmRejection
  | { status: 'ringing' }
  /** The alarm is stored disabled, with `disabledReason: 'schedulingFailed'`. */
  | { status: 'schedulingFailed' }
  /** The store has shown the error toast. */
  | { status: 'storageFailed' };

export type AlarmNoticeKind = DisabledReason | 'missed' | 'droppedAlerts';

/** Actions run one at a time, in call order, and never reject. */
export interface AlarmsSlice {
  /** Ordered by time of day. An unchanged alarm keeps its identity. */
  alarms: Alarm[];
  /** Notification mode: the request limit left a later occurrence without its first notification. */
  hasDroppedAlerts: boolean;
  /** Lasts until the next launch, because the condition remains. */
  areDroppedAlertsAcknowledged: boolean;
  /** Android: the alarm volume is too low to wake someone. */
  isAlarmVolumeLow: boolean;
  /** Reads the alarms and the recent sessions. The settings and the entitlement must be loaded first. */
  loadAlarms: () => Promise<void>;
  /** Creates or replaces the alarm with `draft.id`, enables it and schedules it. */
  saveAlarm: (draft: AlarmDraft) => Promise<AlarmOutcome>;
  setAlarmEnabled: (alarmId: string, isEnabled: boolean) => Promise<AlarmOutcome>;
  deleteAlarm: (alarmId: string) => Promise<AlarmOutcome>;
  acknowledgeAlarmNotice: (kind: AlarmNoticeKind) => Promise<void>;
  /**
   * Brings sessions, alarms and triggers into agreement with the clock, the scheduler and the entitlement.
   * It is idempotent, and does nothing before `loadAlarms` or while the app is in the background.
   */
  reconcileAlarms: () => Promise<void>;
  /** Reconciles on every scheduler event and every minute. Returns the function that unsubscribes. */
  watchAlarms: () => () => void;
}
