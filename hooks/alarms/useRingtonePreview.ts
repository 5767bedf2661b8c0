import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';

interface RingtonePreview {
  playingId: number | null;
  togglePreview: (ringtoneId: number) => void;
}

const PREVIEW_VOLUME = 0.5;

/** Plays one ringtone at a time, until the user leaves the screen or the app. */
export function useRingtonePreview(): RingtonePreview {
  const { lifecycle, ringtonePlayer } = useServices();
  const showToast = useAppStore((state) => state.showToast);
  const [playingId, setPlayingId] = useState<number | null>(null);

  useEffect(() => {
    if (playingId === null) return;

    ringtonePlayer.playRingtone(playingId, PREVIEW_VOLUME).catch(() => {
      setPlayingId(null);
      showToast('error', "That ringtone can't play right now. Try again in a moment.");
    });
    return () => ringtonePlayer.stopRingtone();
  }, [playingId, ringtonePlayer, showToast]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = lifecycle.subscribe(() => setPlayingId(null));
      return () => {
        unsubscribe();
        setPlayingId(null);
      };
    }, [lifecycle]),
  );

  return {
    playingId,
    togglePreview: (ringtoneId) => setPlayingId(ringtoneId === playingId ? null : ringtoneId),
  };
}
