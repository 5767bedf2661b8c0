import { type ReactElement, use } from 'react';

import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useAlbumSave } from '@/hooks/photos/useAlbumSave';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { REQUIRED_FEATURES } from '@/store/photos/albumSlice';

import { Button, type ButtonVariant } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { type Artwork, ExportHostContext } from './ExportHost';

interface SaveToAlbumButtonProps {
  source: { kind: 'original'; photo: WakePhoto } | Artwork;
  variant?: ButtonVariant;
}

export function SaveToAlbumButton({ source, variant }: SaveToAlbumButtonProps): ReactElement {
  const { album } = useServices();
  const saveToAlbum = useAppStore((state) => state.saveToAlbum);
  const saveArtwork = use(ExportHostContext);
  const { status, isLocked, startSave, resetStatus } = useAlbumSave(REQUIRED_FEATURES[source.kind], () =>
    source.kind === 'original' ? saveToAlbum(source) : saveArtwork(source),
  );
  const isBusy = status === 'saving';
  const isSaved = status === 'saved';
  const idleLabel = isSaved ? 'Saved' : 'Save to album';

  function openSettings(): void {
    resetStatus();
    void album.openSettings();
  }

  return (
    <>
      <Button
        variant={isSaved ? 'success' : variant}
        label={isBusy ? 'Saving…' : idleLabel}
        icon={isSaved ? 'checkmark-circle' : 'download-outline'}
        missingTier={isLocked ? 'VIP' : undefined}
        isBusy={isBusy}
        disabled={isSaved}
        onPress={() => void startSave()}
      />
      {status === 'denied' && (
        <ConfirmDialog
          title="Allow saving to your album"
          message="Pandawn needs your permission to add photos. It never looks at your other ones."
          confirmLabel="Open Settings"
          confirmVariant="primary"
          cancelLabel="Not now"
          onConfirm={openSettings}
          onCancel={resetStatus}
        />
      )}
    </>
  );
}
