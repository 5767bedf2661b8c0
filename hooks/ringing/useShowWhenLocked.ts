import { useEffect } from 'react';

import { runNativeCall } from '@/store/retry';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';

/**
 * Reveals the Ringing screen above Android's lock screen once it has rendered. The store hides the app again
 * before any other screen renders.
 */
export function useShowWhenLocked(): void {
  const { lockScreen } = useServices();
  const ringingId = useAppStore((state) => state.ringing?.id);
  const isForeground = useAppStore((state) => state.isForeground);

  useEffect(() => {
    if (ringingId && isForeground) void runNativeCall(() => lockScreen.setShowWhenLocked(true));
  }, [isForeground, lockScreen, ringingId]);
}
