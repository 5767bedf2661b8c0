import { type ReactElement, useEffect, useState } from 'react';

import { ChallengeScreen } from '@/components/challenge/ChallengeScreen';
import { EmergencyStopDialog } from '@/components/ringing/EmergencyStopDialog';
import { QuietCountdown } from '@/components/ringing/QuietCountdown';
import { RingingHeader } from '@/components/ringing/RingingHeader';
import { LightTheme } from '@/components/ui/LightTheme';
import { TextButton } from '@/components/ui/TextButton';
import { useCamera } from '@/hooks/camera/useCamera';
import { useAlarmSound } from '@/hooks/ringing/useAlarmSound';
import { useEmergencyStop } from '@/hooks/ringing/useEmergencyStop';
import { useShowWhenLocked } from '@/hooks/ringing/useShowWhenLocked';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import type { Verdict } from '@/recognition/challenge/verdict';

export function RingingScreen(): ReactElement | null {
  const ringing = useAppStore((state) => state.ringing);
  const dismissRinging = useAppStore((state) => state.dismissRinging);
  const abandonRinging = useAppStore((state) => state.abandonRinging);
  const startQuietPeriod = useAppStore((state) => state.startQuietPeriod);
  const hideToast = useAppStore((state) => state.hideToast);
  const camera = useCamera();
  const emergencyStop = useEmergencyStop(camera.failureCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  useAlarmSound();
  useShowWhenLocked();
  // Android Back would otherwise leave the app.
  useAndroidBack(() => undefined);
  useAnnouncement(emergencyStop.isAvailable ? 'Emergency stop is at the bottom of the screen.' : null);

  // A toast from the interrupted screen would cover the time.
  useEffect(() => hideToast(), [hideToast]);

  function handleVerdict({ hasFace }: Verdict, capturedAtMs: number): void {
    if (hasFace) startQuietPeriod();
    emergencyStop.recordFrame(hasFace, capturedAtMs);
  }

  if (!ringing) return null;

  return (
    <LightTheme>
      <ChallengeScreen
        camera={camera}
        isTwoHand={ringing.twoHand}
        permissionMessage="The alarm keeps ringing until the camera can see your V-sign."
        footnote={<QuietCountdown />}
        footer={
          emergencyStop.isAvailable && (
            <TextButton label="Emergency stop" color="errorText" onPress={() => setIsDialogOpen(true)} />
          )
        }
        onVerdict={handleVerdict}
        onComplete={dismissRinging}
      >
        <RingingHeader ringing={ringing} />
      </ChallengeScreen>
      {isDialogOpen && (
        <EmergencyStopDialog
          onConfirm={() => void abandonRinging()}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </LightTheme>
  );
}
