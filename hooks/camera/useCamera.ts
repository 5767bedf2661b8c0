import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { CaptureFault } from '@/services/captureLoop';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';

export const RETRY_DELAY_MS = 2000;
/** Long enough for a hold, so that a camera which fails after every few frames still counts as failing. */
export const RECOVERY_DURATION_MS = 10_000;

export type CameraFault = CaptureFault | 'cameraBusy';

export interface CameraSession {
  hasPermission: boolean;
  /** Whether the preview should be mounted. */
  isOpen: boolean;
  /** Stays set during a retry, until a frame arrives. */
  fault: CameraFault | null;
  /** Faults since the camera last ran for RECOVERY_DURATION_MS. */
  failureCount: number;
  reportFault: (fault: CameraFault) => void;
  clearFault: () => void;
  retryNow: () => void;
}

/**
 * Runs the camera and the fill light while the screen is focused in the foreground, and reopens the camera
 * after each fault.
 */
export function useCamera(): CameraSession {
  const { display } = useServices();
  const hasPermission = useAppStore((state) => state.permissions.camera === 'granted');
  const isForeground = useAppStore((state) => state.isForeground);
  const isActive = useIsFocused() && isForeground && hasPermission;
  const [fault, setFault] = useState<CameraFault | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const [isAwaitingRetry, setIsAwaitingRetry] = useState(false);

  useEffect(() => {
    if (isActive) return display.startFillLight();
  }, [display, isActive]);

  useEffect(() => {
    if (!isAwaitingRetry) return;
    const timer = setTimeout(() => setIsAwaitingRetry(false), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingRetry]);

  useEffect(() => {
    if (fault || failureCount === 0) return;
    const timer = setTimeout(() => setFailureCount(0), RECOVERY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [failureCount, fault]);

  return {
    hasPermission,
    isOpen: isActive && !isAwaitingRetry,
    fault,
    failureCount,
    reportFault: (newFault) => {
      setFault(newFault);
      setFailureCount(failureCount + 1);
      setIsAwaitingRetry(true);
    },
    clearFault: () => setFault(null),
    retryNow: () => setIsAwaitingRetry(false),
  };
}
