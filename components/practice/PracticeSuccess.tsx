import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from '../ui/Button';
import { SceneMessage } from '../ui/SceneMessage';
import { Screen } from '../ui/Screen';

interface PracticeSuccessProps {
  isTwoHand: boolean;
  onRepeat: () => void;
  onClose: () => void;
}

const TITLE = "You've got it!";

export function PracticeSuccess({ isTwoHand, onRepeat, onClose }: PracticeSuccessProps): ReactElement {
  useAnnouncement(TITLE);

  const footer = (
    <>
      <Button variant="secondary" icon="refresh" label="Try again" onPress={onRepeat} />
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <Screen footer={footer}>
      <SceneMessage
        scene={isTwoHand ? 'twoHand' : 'vSign'}
        title={TITLE}
        titleVariant="title"
        message="That's all it takes to stop an alarm. This was only practice, so no photo was kept."
      />
    </Screen>
  );
}
