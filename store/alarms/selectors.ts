import type { Alarm, DisabledReason } from '@/domain/alarms/alarm';
import type { RingSession } from '@/domain/ringing/ringSession';

import type { RingingSlice } from '../ringing/RingingSlice';
import type { AlarmsSlice } from './AlarmsSlice';

// A selector that returns a list builds a new array on each call, so a component wraps it in `useShallow`.

export function selectDisabledAlarms({ alarms }: AlarmsSlice, reason: DisabledReason): Alarm[] {
  return alarms.filter(({ disabledReason }) => disabledReason === reason);
}

/** Returns the missed sessions that the user has not acknowledged, latest first. */
export function selectMissedSessions({ recentSessions }: RingingSlice): RingSession[] {
  return recentSessions
    .filter(({ state, isAcknowledged }) => state === 'missed' && !isAcknowledged)
    .reverse();
}

export function selectHasDroppedAlertsNotice(state: AlarmsSlice): boolean {
  return state.hasDroppedAlerts && !state.areDroppedAlertsAcknowledged;
}
