import type { PendingTrigger } from '../alarms/triggers/trigger';
import type { SessionKey } from './ringSession';

/** How long after a lock-screen stop, or after the app is closed, an open session rings again. */
export const RE_RING_DELAY_SECONDS = 60;

/** What the operating system holds. It changes while JavaScript is not running. */
export interface SchedulerSnapshot {
  /** The re-ring is not among them. */
  triggers: PendingTrigger[];
  /** The sessions that the re-ring is for, each with its total of lock-screen stops. */
  openSessions: (SessionKey & { stopCount: number })[];
  /** The latest sessions that the app completed. This record survives a failed write to the app's storage. */
  completedSessions: SessionKey[];
  isAlerting: boolean;
  /** The time of the system re-ring. A past time means that it fired then and no other is pending. */
  reRingAt: Date | null;
  /** Whether a notification repeats for the open sessions. */
  hasRepeatingReRing: boolean;
}
