import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogCard } from '../ui/DialogCard';
import { Scene } from '../ui/Scene';
import type { TransactionProblem } from './transactionProblems';

interface TransactionProblemDialogProps extends TransactionProblem {
  onDismiss: () => void;
}

export function TransactionProblemDialog({
  title,
  message,
  onDismiss,
}: TransactionProblemDialogProps): ReactElement {
  return (
    <Dialog onDismiss={onDismiss}>
      <DialogCard title={title} actions={<Button label="OK" onPress={onDismiss} />}>
        <Scene name="error" height={120} />
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </DialogCard>
    </Dialog>
  );
}
