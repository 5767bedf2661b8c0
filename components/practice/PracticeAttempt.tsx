import type { ReactElement } from 'react';

import { TINTS } from '@/constants/colors';
import { useCamera } from '@/hooks/camera/useCamera';

import { ChallengeScreen } from '../challenge/ChallengeScreen';
import { Footnote } from '../challenge/Footnote';
import { Button } from '../ui/Button';
import { ScreenHeader } from '../ui/ScreenHeader';

interface PracticeAttemptProps {
  isTwoHand: boolean;
  isTwoHandLocked: boolean;
  onToggleTwoHand: () => void;
  onComplete: () => Promise<void>;
  onClose: () => void;
}

export function PracticeAttempt({
  isTwoHand,
  isTwoHandLocked,
  onToggleTwoHand,
  onComplete,
  onClose,
}: PracticeAttemptProps): ReactElement {
  const camera = useCamera();

  return (
    <ChallengeScreen
      camera={camera}
      isTwoHand={isTwoHand}
      permissionMessage="The camera needs to see your V-sign, here and when an alarm rings."
      header={<ScreenHeader title="Practice" exitButton="close" onExit={onClose} />}
      footnote={<Footnote icon="volume-mute" text="No sound, and no photo is kept" tint={TINTS.blue} />}
      footer={
        !camera.fault && (
          <Button
            variant="secondary"
            label={isTwoHand ? 'Try one hand' : 'Try two hands'}
            missingTier={isTwoHandLocked ? 'SVIP' : undefined}
            onPress={onToggleTwoHand}
          />
        )
      }
      onComplete={onComplete}
    />
  );
}
