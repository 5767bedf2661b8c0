import isEqual from 'fast-deep-equal';

import { type Alarm, sortAlarms } from '@/domain/alarms/alarm';
import type { RingSession } from '@/domain/ringing/ringSession';

import type { AppState } from '../AppState';
import type { SliceContext } from '../SliceContext';

// Reconciliation runs every minute and rarely changes anything. These updates keep it from causing renders.

export function setIfChanged<Key extends keyof AppState>(
  { get, set }: SliceContext,
  key: Key,
  value: AppState[Key],
): void {
  if (!isEqual(get()[key], value)) set({ [key]: value });
}

export function setAlarms(context: SliceContext, alarms: Alarm[]): void {
  setIfChanged(context, 'alarms', reuseEqualRecords(context.get().alarms, sortAlarms(alarms)));
}

export function setSessions(context: SliceContext, sessions: RingSession[]): void {
  setIfChanged(context, 'recentSessions', reuseEqualRecords(context.get().recentSessions, sessions));
}

function reuseEqualRecords<T extends { id: string }>(previous: T[], next: T[]): T[] {
  const previousById = new Map(previous.map((record) => [record.id, record]));
  return next.map((record) => {
    const previousRecord = previousById.get(record.id);
    return previousRecord && isEqual(previousRecord, record) ? previousRecord : record;
  });
}
