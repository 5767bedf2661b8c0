import { type ReactElement, useState } from 'react';

import { isTestSession, TEST_ALARM_DELAY_SECONDS } from '@/domain/ringing/testSession';
import { useAppStore } from '@/hooks/useAppStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Row } from '../ui/Row';

const CONFIRMATION_TEXT = {
  title: 'Ring a test alarm?',
  message: `It rings in ${TEST_ALARM_DELAY_SECONDS} seconds.\nOnly your V-sign stops it, and no photo is kept.`,
  confirmLabel: 'Ring it',
};

const CAMERA_REQUIRED_TEXT = {
  title: 'Allow the camera first',
  message: 'The test alarm stops only when the camera sees your V-sign.',
  confirmLabel: 'Allow the camera',
};

export function TestAlarmRow(): ReactElement {
  const hasCamera = useAppStore((state) => state.permissions.camera === 'granted');
  const isScheduled = useAppStore((state) => state.recentSessions.some(isTestSession));
  const scheduleTestAlarm = useAppStore((state) => state.scheduleTestAlarm);
  const requestPermission = useAppStore((state) => state.requestPermission);
  const showToast = useAppStore((state) => state.showToast);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function handleConfirm(): Promise<void> {
    setIsDialogOpen(false);
    if (!hasCamera) return requestPermission('camera');

    const outcome = await scheduleTestAlarm();
    if (outcome === 'scheduled') showToast('success', 'Test alarm set. Lock your phone and listen.');
    if (outcome === 'schedulingFailed') {
      showToast('error', "The test alarm couldn't be set. Check that alarms and notifications are allowed.");
    }
  }

  return (
    <>
      <Row
        icon="play-circle-outline"
        title="Ring a test alarm"
        detail={isScheduled ? 'Ringing in a few seconds…' : undefined}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          {...(hasCamera ? CONFIRMATION_TEXT : CAMERA_REQUIRED_TEXT)}
          confirmVariant="primary"
          cancelLabel="Not now"
          onConfirm={() => void handleConfirm()}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
