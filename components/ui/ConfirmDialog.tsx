import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Dialog } from './Dialog';
import { DialogCard } from './DialogCard';
import { TextButton } from './TextButton';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog onDismiss={onCancel}>
      <DialogCard
        title={title}
        actions={
          <>
            <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
            <TextButton label={cancelLabel} onPress={onCancel} />
          </>
        }
      >
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </DialogCard>
    </Dialog>
  );
}
