import { type ReactElement, useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from '../ui/Button';
import { SceneMessage } from '../ui/SceneMessage';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextButton } from '../ui/TextButton';
import { SamplingScreen } from './SamplingScreen';

interface FaceEnrolmentProps {
  /** Called when the user leaves the success state. The profile is already saved. */
  onComplete: () => void;
  /** Without it there is no skip button. */
  onSkip?: () => void;
  onBack: () => void;
  /** Opens on the success state. */
  isInitiallySaved?: boolean;
}

const SUCCESS_TITLE = 'Nice to meet you!';

/** A whole screen, which Onboarding and the Face Enrolment route both show. */
export function FaceEnrolment({
  onComplete,
  onSkip,
  onBack,
  isInitiallySaved = false,
}: FaceEnrolmentProps): ReactElement {
  const [isSaved, setIsSaved] = useState(isInitiallySaved);
  useAnnouncement(isSaved ? SUCCESS_TITLE : null);

  if (isSaved) {
    return (
      <Screen footer={<Button label="Done" onPress={onComplete} />}>
        <SceneMessage
          scene="vSign"
          title={SUCCESS_TITLE}
          titleVariant="title"
          message="I know your face now, and I'll look for it whenever an alarm rings."
        />
      </Screen>
    );
  }

  return (
    <SamplingScreen
      header={<ScreenHeader title="Meet your panda" onExit={onBack} />}
      skipButton={onSkip && <TextButton label="Skip for now" onPress={onSkip} />}
      onSaved={() => setIsSaved(true)}
    />
  );
}
