import isEqual from 'fast-deep-equal';

import { formatAlertTitle } from '@/domain/alarms/triggers/trigger';
import { advanceAlarms } from '@/domain/ringing/dueOccurrences';
import { reconcileSessions } from '@/domain/ringing/reconcileSessions';
import { mergeOpenSessions } from '@/domain/ringing/ringing';
import { includesSession, isSessionOpen, type SessionKey } from '@/domain/ringing/ringSession';

import { runNativeCall } from '../retry';
import type { SliceContext } from '../SliceContext';
import { getRingingAccess } from './alarmAccess';
import type { AlarmStorage } from './AlarmStorage';
import { setAlarms, setSessions } from './stateUpdates';

/** Opens and ends sessions by the clock and the scheduler, then updates the alarms that they belong to. */
export async function syncSessions(context: SliceContext, storage: AlarmStorage, now: Date): Promise<void> {
  const { get, services } = context;
  const snapshot = await runNativeCall(() => services.scheduler.getSnapshot());

  // A dismissal does not wait for reconciliation, so no await may separate this read from the write.
  const { alarms, recentSessions, ringing } = get();
  const access = getRingingAccess(get(), now);
  const { areAlarmsComplete } = storage;
  const sessions = reconcileSessions({
    alarms,
    areAlarmsComplete,
    sessions: recentSessions,
    snapshot,
    isRingingShown: ringing !== null,
    access,
    now,
  });
  setSessions(context, sessions);
  setAlarms(context, advanceAlarms(alarms, sessions, now));

  await publishRinging(context);
  await storage.writeState();
  await syncReRing(context, snapshot?.openSessions ?? []);
}

async function publishRinging({ get, set, services }: SliceContext): Promise<void> {
  // The next screen must not render above the lock screen.
  if (get().ringing && !get().recentSessions.some(isSessionOpen)) {
    await runNativeCall(() => services.lockScreen.setShowWhenLocked(false));
  }

  const ringing = mergeOpenSessions(get().recentSessions);
  if (isEqual(ringing, get().ringing)) return;

  const isSameRing = ringing?.id === get().ringing?.id;
  set(isSameRing ? { ringing } : { ringing, wakeResult: null, quietPeriodEndsAt: null });
}

/** Makes the scheduler ring for the open sessions and for no others. */
async function syncReRing(
  { get, services: { scheduler } }: SliceContext,
  schedulerSessions: SessionKey[],
): Promise<void> {
  const { ringing, recentSessions, formats } = get();
  const openSessions = recentSessions.filter(isSessionOpen);

  if (ringing) {
    const title = formatAlertTitle(ringing.time, ringing.labels.join(', '), formats.uses24HourClock);
    await runNativeCall(() =>
      scheduler.scheduleReRing(openSessions, { title, ringtoneId: ringing.ringtoneId }),
    );
  }

  const staleSessions = schedulerSessions.filter((key) => !includesSession(openSessions, key));
  if (staleSessions.length > 0) await runNativeCall(() => scheduler.completeSessions(staleSessions));
}
