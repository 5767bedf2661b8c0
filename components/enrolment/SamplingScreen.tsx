import type { ReactElement, ReactNode } from 'react';

import { useCamera } from '@/hooks/camera/useCamera';
import { useEnrolment } from '@/hooks/camera/useEnrolment';

import { CameraFaultMessage } from '../camera/CameraFaultMessage';
import { CameraFeed } from '../camera/CameraFeed';
import { CameraPermissionScreen } from '../camera/CameraPermissionScreen';
import { LightScreen } from '../camera/LightScreen';
import { RetryButton } from '../camera/RetryButton';
import { Button } from '../ui/Button';
import { EnrolmentInstruction } from './EnrolmentInstruction';
import { OvalGuide } from './OvalGuide';
import { PrivacyNote } from './PrivacyNote';

interface SamplingScreenProps {
  header: ReactNode;
  skipButton: ReactNode;
  onSaved: () => void;
}

export function SamplingScreen({ header, skipButton, onSaved }: SamplingScreenProps): ReactElement {
  const camera = useCamera();
  const { feedback, consumer, startSampling } = useEnrolment(onSaved);

  if (!camera.hasPermission) {
    return (
      <CameraPermissionScreen
        header={header}
        message="Your panda needs the camera to learn your face."
        secondaryAction={skipButton}
      />
    );
  }

  function renderMainButton(): ReactElement | null {
    if (camera.fault) return <RetryButton camera={camera} />;
    if (!feedback) return <Button label="Start" onPress={startSampling} />;
    if (feedback.refusalReason !== 'personChanged') return null;
    return <Button label="Start again" onPress={startSampling} />;
  }

  const mainButton = renderMainButton();
  const footer = (mainButton ?? skipButton) && (
    <>
      {mainButton}
      {skipButton}
    </>
  );

  return (
    <LightScreen header={header} footer={footer}>
      <CameraFeed camera={camera} consumer={consumer}>
        <OvalGuide sampleCount={feedback?.sampleCount ?? 0} />
      </CameraFeed>
      {camera.fault ? (
        <CameraFaultMessage fault={camera.fault} />
      ) : (
        <EnrolmentInstruction feedback={feedback} />
      )}
      {!camera.fault && <PrivacyNote />}
    </LightScreen>
  );
}
