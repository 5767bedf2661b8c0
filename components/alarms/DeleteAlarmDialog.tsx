import type { ReactElement } from 'react';

import type { AlarmDraft } from '@/domain/alarms/alarm';
import { useAppStore } from '@/hooks/useAppStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { describeAlarm } from './describeAlarm';

interface DeleteAlarmDialogProps {
  alarm: AlarmDraft;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAlarmDialog({ alarm, onConfirm, onCancel }: DeleteAlarmDialogProps): ReactElement {
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);

  return (
    <ConfirmDialog
      title="Delete this alarm?"
      message={`${describeAlarm(alarm, uses24HourClock)} won't ring again. Your photos stay on the calendar.`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
