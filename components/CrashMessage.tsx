import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from './ui/Button';
import { SceneMessage } from './ui/SceneMessage';
import { Screen } from './ui/Screen';

/** What the root error boundary shows after a screen throws while rendering. */
export function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={resetErrorBoundary} />}>
      <SceneMessage
        scene="error"
        title="Something went wrong"
        message="Your alarms will still ring, and your photos are safe."
      />
    </Screen>
  );
}
