import { type ReactElement, useState } from 'react';

import { useAppContext } from '@/hooks/AppContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';

import { HIDDEN_APP_TIP } from '../settings/ringingTips';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SceneMessage } from '../ui/SceneMessage';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { PermissionNotice } from './PermissionNotice';
import { PERMISSION_STEPS, type PermissionStepContent } from './permissionSteps';
import { StepHeader } from './StepHeader';

interface PermissionStepProps {
  step: PermissionStepContent;
  onBack: () => void;
  onNext: () => void;
}

/** Of the three permissions, only `alarms` can be unsupported. */
const UNSUPPORTED_MESSAGE =
  "This phone doesn't let apps set its alarms, so I'll wake you with notifications.";

export function PermissionStep({ step, onBack, onNext }: PermissionStepProps): ReactElement {
  const { services, store } = useAppContext();
  const systemStatus = useAppStore((state) => state.permissions[step.kind]);
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'settled'>('idle');
  useAnnouncement(step.title);

  // A prompt that closed with no answer counts as a refusal, so that the step can still be skipped.
  const status = requestState === 'settled' && systemStatus === 'undetermined' ? 'denied' : systemStatus;
  const hasHiddenAppTip =
    step.kind === 'alarms' && status !== 'unsupported' && services.scheduler.platform === 'ios';

  async function requestPermission(): Promise<void> {
    setRequestState('pending');
    try {
      await store.getState().requestPermission(step.kind);
    } finally {
      setRequestState('settled');
    }
    if (store.getState().permissions[step.kind] === 'granted') onNext();
  }

  function renderFooter(): ReactElement {
    if (requestState === 'pending') return <Button isBusy label="Continue" onPress={onNext} />;
    if (status === 'granted' || status === 'unsupported') return <Button label="Continue" onPress={onNext} />;
    // App Review rejects a screen that lets the user skip the system prompt that it introduces.
    if (status === 'undetermined')
      return <Button label="Continue" onPress={() => void requestPermission()} />;
    return (
      <>
        <Button
          label={status === 'blocked' ? 'Open Settings' : 'Ask me again'}
          onPress={() => void requestPermission()}
        />
        <TextButton label="Not now" onPress={onNext} />
      </>
    );
  }

  return (
    <Screen
      header={
        <StepHeader
          stepIndex={PERMISSION_STEPS.indexOf(step)}
          stepCount={PERMISSION_STEPS.length}
          onBack={onBack}
        />
      }
      footer={renderFooter()}
    >
      <SceneMessage
        scene={step.scene}
        title={step.title}
        titleVariant="title"
        message={status === 'unsupported' ? UNSUPPORTED_MESSAGE : step.purpose}
      >
        <PermissionNotice step={step} status={status} />
        {hasHiddenAppTip && <Notice {...HIDDEN_APP_TIP} />}
      </SceneMessage>
    </Screen>
  );
}
