import { useEffect } from 'react';
import { Vibration } from 'react-native';

import { FULL_VOLUME, QUIET_VOLUME } from '@/domain/ringing/quietPeriod';
import { isSessionOpen } from '@/domain/ringing/ringSession';
import type { AppState } from '@/store/AppState';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useQuietSeconds } from './useQuietSeconds';

/** Half of the re-ring delay, so the re-ring fires only if the app stops playing. */
const WATCHDOG_INTERVAL_MS = 30_000;
const VIBRATION_PATTERN_MS = [0, 800, 800];

/** Plays and vibrates while Ringing is on screen, unless Android's alarm service is doing so. */
export function useAlarmSound(): void {
  const { ringtonePlayer, scheduler } = useServices();
  const isPlayedBySystem = useAppStore(
    (state) => scheduler.platform === 'android' && state.settings.alarmMode === 'system',
  );
  const ringtoneId = useAppStore((state) =>
    isPlayedBySystem ? undefined : selectForegroundRingtoneId(state),
  );
  const isQuiet = useQuietSeconds() > 0;

  useEffect(() => {
    if (ringtoneId === undefined) return;

    // Playing again resumes after an interruption. If it fails, the system's re-ring stays due.
    const keepPlaying = (): void => {
      ringtonePlayer
        .playRingtone(ringtoneId, isQuiet ? QUIET_VOLUME : FULL_VOLUME)
        .then(() => scheduler.postponeReRing())
        .catch(() => undefined);
    };
    keepPlaying();
    const timer = setInterval(keepPlaying, WATCHDOG_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isQuiet, ringtoneId, ringtonePlayer, scheduler]);

  // A separate effect, so that a change of volume does not restart the ringtone.
  useEffect(() => {
    if (ringtoneId !== undefined) return () => ringtonePlayer.stopRingtone();
  }, [ringtoneId, ringtonePlayer]);

  useEffect(() => {
    if (ringtoneId === undefined || isQuiet) return;

    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, [isQuiet, ringtoneId]);
}

/** Reads the sessions and not `ringing`, which outlasts them until the app is behind the lock screen. */
function selectForegroundRingtoneId({ isForeground, recentSessions }: AppState): number | undefined {
  return isForeground ? recentSessions.find(isSessionOpen)?.ringtoneId : undefined;
}
