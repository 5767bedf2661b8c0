import type { ReactElement } from 'react';

import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useAlbumSave } from '@/hooks/useAlbumSave';
import { useServices } from '@/hooks/useServices';
import { REQUIRED_FEATURES } from '@/store/photos/albumSlice';

import { ExportCanvas } from './ExportCanvas';
import { Button, type ButtonVariant } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Tag } from '../ui/Tag';

interface SaveToAlbumButtonProps {
  source:
    | { kind: 'original'; photo: WakePhoto }
    | { kind: 'framedPhoto' | 'collage'; renderContent: (width: number) => ReactElement };
  variant?: ButtonVariant;
}

export function SaveToAlbumButton({ source, variant }: SaveToAlbumButtonProps): ReactElement {
  const { album } = useServices();
  const { status, isLocked, startSave, finishSave, resetStatus } = useAlbumSave(
    REQUIRED_FEATURES[source.kind],
    source.kind === 'original' ? source : null,
  );
  const isBusy = status === 'preparing' || status === 'saving';
  const isSaved = status === 'saved';
  const idleLabel = isSaved ? 'Saved' : 'Save to album';

  function openSettings(): void {
    resetStatus();
    void album.openSettings();
  }

  return (
    <>
      <Button
        variant={isSaved ? 'secondary' : variant}
        label={isBusy ? 'Saving…' : idleLabel}
        icon={isSaved ? 'checkmark-circle' : 'download-outline'}
        accessory={isLocked && <Tag icon="lock-closed" label="VIP" />}
        accessibilityHint={isLocked ? 'Needs VIP. Opens Membership.' : undefined}
        isBusy={isBusy}
        disabled={isSaved}
        onPress={() => void startSave()}
      />
      {status === 'preparing' && source.kind !== 'original' && (
        <ExportCanvas
          renderContent={source.renderContent}
          onSettled={(viewRef) => void finishSave(viewRef && { kind: source.kind, viewRef })}
        />
      )}
      {status === 'denied' && (
        <ConfirmDialog
          title="Allow saving to your album"
          message="Pandawn needs your permission to add pictures. It never looks at your other photos."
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
