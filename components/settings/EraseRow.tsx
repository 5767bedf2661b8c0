import { type ReactElement, useState } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Row } from '../ui/Row';

export function EraseRow(): ReactElement {
  const eraseFaceProfile = useAppStore((state) => state.eraseFaceProfile);
  const eraseAllPhotos = useAppStore((state) => state.eraseAllPhotos);
  const showToast = useAppStore((state) => state.showToast);
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'erasing'>('idle');

  /** Each action shows its own error. */
  async function eraseFaceAndPhotos(): Promise<void> {
    setPhase('erasing');
    const [faceOutcome, arePhotosErased] = await Promise.all([eraseFaceProfile(), eraseAllPhotos()]);
    setPhase('idle');
    if (faceOutcome === 'erased' && arePhotosErased) showToast('success', 'Your face and photos are erased.');
  }

  return (
    <>
      <Row
        icon="trash-outline"
        title="Erase my face and photos"
        detail={phase === 'erasing' ? 'Erasing…' : undefined}
        color="errorText"
        onPress={() => setPhase('confirming')}
      />
      {phase === 'confirming' && (
        <ConfirmDialog
          title="Erase your face and photos?"
          message="They go for good, along with your streak. Anyone can stop your alarm until you enrol again."
          confirmLabel="Erase them"
          cancelLabel="Keep them"
          onConfirm={() => void eraseFaceAndPhotos()}
          onCancel={() => setPhase('idle')}
        />
      )}
    </>
  );
}
