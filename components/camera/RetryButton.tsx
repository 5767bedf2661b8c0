import type { ReactElement } from 'react';

import type { CameraSession } from '@/hooks/camera/useCamera';

import { Button } from '../ui/Button';

interface RetryButtonProps {
  camera: CameraSession;
}

/** Skips the delay before the next automatic retry, and shows a spinner during each one. */
export function RetryButton({ camera }: RetryButtonProps): ReactElement {
  return <Button label="Try again" icon="refresh" isBusy={camera.isOpen} onPress={camera.retryNow} />;
}
