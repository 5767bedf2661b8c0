import { useRef, useState } from 'react';

import {
  advanceAttemptTimer,
  hasExhaustedAttempts,
  hasExhaustedRetries,
  INITIAL_ATTEMPT_TIMER,
} from '@/domain/ringing/emergencyStop';

interface EmergencyStopState {
  isAvailable: boolean;
  recordFrame: (hasFace: boolean, capturedAtMs: number) => void;
}

export function useEmergencyStop(failureCount: number): EmergencyStopState {
  const timerRef = useRef(INITIAL_ATTEMPT_TIMER);
  const [areAttemptsExhausted, setAreAttemptsExhausted] = useState(false);

  function recordFrame(hasFace: boolean, capturedAtMs: number): void {
    timerRef.current = advanceAttemptTimer(timerRef.current, hasFace, capturedAtMs);
    if (hasExhaustedAttempts(timerRef.current)) setAreAttemptsExhausted(true);
  }

  return { isAvailable: areAttemptsExhausted || hasExhaustedRetries(failureCount), recordFrame };
}
