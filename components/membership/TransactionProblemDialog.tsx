import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Scene } from '../ui/Scene';

interface TransactionProblemDialogProps {
  title: string;
  message: string;
  onDismiss: () => void;
}

export function TransactionProblemDialog({
  title,
  message,
  onDismiss,
}: TransactionProblemDialogProps): ReactElement {
  useAnnouncement(title);

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <Scene name="error" height={120} />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <Button label="OK" onPress={onDismiss} />
    </Dialog>
  );
}
