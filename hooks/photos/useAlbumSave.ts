import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PaidFeature } from '@/domain/membership/featureAccess';
import { selectFeatureAccess } from '@/store/membershipSlice';
import type { AlbumOutcome } from '@/store/photos/albumSlice';

import { useAppStore } from '../useAppStore';

interface AlbumSave {
  status: 'idle' | 'saving' | AlbumOutcome;
  isLocked: boolean;
  /** Asks to unlock the phone, then saves, or opens Membership if `feature` is locked. */
  startSave: () => Promise<void>;
  resetStatus: () => void;
}

/** Runs `saveImage` on request, and reports its outcome even if the user has left the screen. */
export function useAlbumSave(feature: PaidFeature, saveImage: () => Promise<AlbumOutcome>): AlbumSave {
  const navigation = useNavigation();
  const isLocked = useAppStore((state) => !selectFeatureAccess(state)[feature]);
  const requestUnlock = useAppStore((state) => state.requestUnlock);
  const showToast = useAppStore((state) => state.showToast);
  const [status, setStatus] = useState<AlbumSave['status']>('idle');

  async function startSave(): Promise<void> {
    if (isLocked) {
      if (await requestUnlock()) navigation.navigate('Membership', { feature });
      return;
    }

    setStatus('saving');
    const outcome = (await requestUnlock()) ? await saveImage() : 'idle';
    setStatus(outcome);
    if (outcome === 'saved') showToast('success', 'Saved to your album.');
    if (outcome === 'failed') showToast('error', "That couldn't be saved to your album. Please try again.");
    // The screen shows a dialog for this outcome while it is open.
    if (outcome === 'denied' && !navigation.isFocused()) {
      showToast('error', "Not saved. Allow Pandawn to add photos in your phone's settings.");
    }
  }

  return { status, isLocked, startSave, resetStatus: () => setStatus('idle') };
}
