import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PaidFeature } from '@/domain/membership/featureAccess';
import { selectFeatureAccess } from '@/store/membershipSlice';
import type { AlbumImage, AlbumOutcome } from '@/store/photos/albumSlice';

import { useAppStore } from './useAppStore';

interface AlbumSave {
  /** While it is `preparing`, the caller must produce the image and pass it to `finishSave`. */
  status: 'idle' | 'preparing' | 'saving' | AlbumOutcome;
  isLocked: boolean;
  /** Asks to unlock the phone, then saves, or opens Membership if `feature` is locked. */
  startSave: () => Promise<void>;
  /** Null reports that the image could not be produced. */
  finishSave: (image: AlbumImage | null) => Promise<void>;
  resetStatus: () => void;
}

/** `readyImage` is null for an image that has to be rendered first. */
export function useAlbumSave(feature: PaidFeature, readyImage: AlbumImage | null): AlbumSave {
  const navigation = useNavigation();
  const isLocked = useAppStore((state) => !selectFeatureAccess(state)[feature]);
  const requestUnlock = useAppStore((state) => state.requestUnlock);
  const saveToAlbum = useAppStore((state) => state.saveToAlbum);
  const showToast = useAppStore((state) => state.showToast);
  const [status, setStatus] = useState<AlbumSave['status']>('idle');

  async function startSave(): Promise<void> {
    if (isLocked) {
      if (await requestUnlock()) navigation.navigate('Membership', { feature });
      return;
    }

    setStatus('saving');
    if (!(await requestUnlock())) setStatus('idle');
    else if (readyImage) await finishSave(readyImage);
    else setStatus('preparing');
  }

  async function finishSave(image: AlbumImage | null): Promise<void> {
    const outcome = image ? await saveToAlbum(image) : 'failed';
    setStatus(outcome);
    if (outcome === 'saved') showToast('success', 'Saved to your album.');
    if (outcome === 'failed') showToast('error', "That couldn't be saved to your album. Please try again.");
  }

  return { status, isLocked, startSave, finishSave, resetStatus: () => setStatus('idle') };
}
