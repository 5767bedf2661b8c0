import { addMilliseconds } from 'date-fns/addMilliseconds';

import { QUIET_PERIOD_MS, QUIET_VOLUME } from '@/domain/ringing/quietPeriod';
import { mergeOpenSessions } from '@/domain/ringing/ringing';
import { isSessionOpen } from '@/domain/ringing/ringSession';
import { createTestSession, isTestSession } from '@/domain/ringing/testSession';
import { type SessionEvent, transitionSession } from '@/domain/ringing/transition';
import type { CapturedPhoto } from '@/services/CapturedPhoto';
import { waitForResult } from '@/services/timeouts';

import type { AlarmReconciler } from '../alarms/AlarmReconciler';
import { readMissedDates } from '../alarms/sessionArchive';
import { selectCanRing } from '../alarmStatus';
import { runNativeCall } from '../retry';
import type { SliceContext } from '../SliceContext';
import type { RingingSlice, WakeResult } from './RingingSlice';

const PHOTO_SAVE_TIMEOUT_MS = 3000;

export function createRingingSlice(context: SliceContext, reconciler: AlarmReconciler): RingingSlice {
  const { get, set, services } = context;
  const { clock, lockScreen, ringtonePlayer, scheduler } = services;

  /** Ends the sessions in memory at once, and in the scheduler and storage after `precedingWork`. */
  async function endOpenSessions(event: SessionEvent, precedingWork?: Promise<unknown>): Promise<void> {
    const { recentSessions } = get();
    set({ recentSessions: recentSessions.map((session) => transitionSession(session, event)) });
    ringtonePlayer.stopRingtone();

    await precedingWork;
    await runNativeCall(() => scheduler.completeSessions(recentSessions.filter(isSessionOpen)));
    await reconciler.reconcileState();
  }

  async function saveWakePhoto(photo: CapturedPhoto, sessionId: string, label: string): Promise<void> {
    const pendingResult: WakeResult = { status: 'saving' };
    set({ ringing: null, wakeResult: pendingResult, quietPeriodEndsAt: null });

    const savedPhoto = await get().addPhoto({ photo, sessionId, label });
    // The user may have closed the result meanwhile, or another alarm may have replaced it.
    if (get().wakeResult === pendingResult) {
      set({ wakeResult: savedPhoto ? { status: 'saved', photo: savedPhoto } : { status: 'failed' } });
    }
  }

  /** The alarm is only muted while the photo is saved, so if the app dies it rings again for another photo. */
  async function dismissWithPhoto(photo: CapturedPhoto, sessionId: string, label: string): Promise<void> {
    void runNativeCall(() => scheduler.muteAlerts(PHOTO_SAVE_TIMEOUT_MS));
    const photoSave = saveWakePhoto(photo, sessionId, label);
    const photoSaveOrTimeout = waitForResult(photoSave, PHOTO_SAVE_TIMEOUT_MS);

    await endOpenSessions({ type: 'holdCompleted', completedAt: clock.getNow() }, photoSaveOrTimeout);
    await photoSave;
  }

  async function dismissTestAlarm(): Promise<void> {
    await endOpenSessions({ type: 'holdCompleted', completedAt: clock.getNow() });
    get().showToast('success', 'The test alarm worked. Nothing was saved.');
  }

  return {
    recentSessions: [],
    ringing: null,
    wakeResult: null,
    quietPeriodEndsAt: null,

    dismissRinging: async (photo) => {
      const openSessions = get().recentSessions.filter(isSessionOpen);
      const wakeUp = mergeOpenSessions(openSessions.filter((session) => !isTestSession(session)));

      if (wakeUp) await dismissWithPhoto(photo, wakeUp.id, wakeUp.labels.join(', '));
      else if (openSessions.length > 0) await dismissTestAlarm();
    },

    abandonRinging: async () => {
      if (!get().ringing) return;
      await endOpenSessions({ type: 'abandoned' });
    },

    closeWakeResult: async () => {
      if (!get().wakeResult) return;
      await runNativeCall(() => lockScreen.setShowWhenLocked(false));
      set({ wakeResult: null });
    },

    startQuietPeriod: () => {
      if (!get().ringing || get().quietPeriodEndsAt) return;
      set({ quietPeriodEndsAt: addMilliseconds(clock.getNow(), QUIET_PERIOD_MS) });
      void runNativeCall(() => scheduler.lowerVolume(QUIET_VOLUME, QUIET_PERIOD_MS));
    },

    scheduleTestAlarm: async () => {
      // Without the permission, scheduling a notification succeeds but nothing is delivered.
      if (!selectCanRing(get())) return 'schedulingFailed';

      const isAdded = await reconciler.applyChange((now) => {
        if (get().ringing) return false;
        const otherSessions = get().recentSessions.filter((session) => !isTestSession(session));
        set({ recentSessions: [...otherSessions, createTestSession(now)] });
        return true;
      });
      if (!isAdded) return 'ringing';
      return get().recentSessions.some(isTestSession) ? 'scheduled' : 'schedulingFailed';
    },

    requestUnlock: () => lockScreen.requestUnlock().catch(() => false),

    readMissedDates: (month) => readMissedDates(context, month),
  };
}
