import type { PaidChoices } from '../alarms/alarm';
import { getTimePart } from '../alarms/localDateTime';
import type { ClockTime } from '../clockTime';
import { isSessionOpen, type RingSession } from './ringSession';
import { isTestSession } from './testSession';

/** All open sessions as one ring: one sound, and one challenge at the strictest setting. */
export interface Ringing extends PaidChoices {
  /** The id of the first session, so it stays the same when another alarm joins. */
  id: string;
  /** The due time of the first alarm. */
  time: ClockTime;
  /** The distinct non-empty labels, in firing order. */
  labels: string[];
  /** True while only a test alarm rings. Its dismissal records nothing. */
  isTest: boolean;
}

/** Returns null if no session is open. `sessions` must be in opening order. */
export function mergeOpenSessions(sessions: readonly RingSession[]): Ringing | null {
  const openSessions = sessions.filter(isSessionOpen);
  const first = openSessions.at(0);
  if (!first) return null;

  return {
    id: first.id,
    time: getTimePart(first.dueLocal),
    labels: [...new Set(openSessions.map(({ label }) => label))].filter((label) => label !== ''),
    avatarId: first.avatarId,
    ringtoneId: first.ringtoneId,
    twoHand: openSessions.some(({ twoHand }) => twoHand),
    isTest: openSessions.every(isTestSession),
  };
}
