import type { ReactElement, ReactNode } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

import { Button } from '../ui/Button';
import { SceneMessage } from '../ui/SceneMessage';
import { LightScreen } from './LightScreen';

interface CameraPermissionScreenProps {
  /** Says what the camera is needed for. */
  message: string;
  header?: ReactNode;
  /** Shown below the main button. */
  secondaryAction?: ReactNode;
  /** Shown above the illustration. */
  children?: ReactNode;
}

export function CameraPermissionScreen({
  message,
  header,
  secondaryAction,
  children,
}: CameraPermissionScreenProps): ReactElement {
  const status = useAppStore((state) => state.permissions.camera);
  const isRinging = useAppStore((state) => state.ringing !== null);
  const requestPermission = useAppStore((state) => state.requestPermission);
  const requestUnlock = useAppStore((state) => state.requestUnlock);
  // A ringing alarm shows one fixed message after any refusal, even if the app can still prompt.
  const showsRefusal = status === 'blocked' || (status === 'denied' && isRinging);

  async function requestCamera(): Promise<void> {
    // Android shows neither the prompt nor system settings above the lock screen.
    if (await requestUnlock()) await requestPermission('camera');
  }

  const footer = (
    <>
      <Button
        label={status === 'blocked' ? 'Open Settings' : 'Allow camera'}
        onPress={() => void requestCamera()}
      />
      {secondaryAction}
    </>
  );

  return (
    <LightScreen header={header} footer={footer}>
      {children}
      {showsRefusal ? (
        <SceneMessage scene="error" title="Enable camera in Settings" message={message} />
      ) : (
        <SceneMessage scene="camera" title="Let me see you" message={message} />
      )}
    </LightScreen>
  );
}
