import { type ReactElement, useState } from 'react';

import { formatDeletionWarning } from '@/domain/photos/photoText';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useAppStore } from '@/hooks/useAppStore';
import { selectStreak, selectStreakWithout } from '@/store/photos/selectors';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { RoundButton } from '../ui/RoundButton';

interface DeletePhotoButtonProps {
  photo: WakePhoto;
}

export function DeletePhotoButton({ photo }: DeletePhotoButtonProps): ReactElement {
  const streak = useAppStore(selectStreak);
  const remainingStreak = useAppStore((state) => selectStreakWithout(state, photo));
  const deletePhoto = useAppStore((state) => state.deletePhoto);
  const showToast = useAppStore((state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    if (await deletePhoto(photo)) showToast('success', 'Photo deleted.');
  }

  return (
    <>
      <RoundButton icon="trash-outline" label="Delete photo" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this photo?"
          message={formatDeletionWarning(streak, remainingStreak)}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={() => void confirmDeletion()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
