import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { getQuietSeconds } from '@/domain/ringing/quietPeriod';

import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';

/** Returns the seconds left in the quiet period, or 0 outside it. */
export function useQuietSeconds(): number {
  const { clock } = useServices();
  const endsAt = useAppStore((state) => state.quietPeriodEndsAt);

  const subscribeToSeconds = useCallback(
    (listener: () => void) => {
      const timer = setInterval(() => {
        listener();
        if (getQuietSeconds(endsAt, clock.getNow()) === 0) clearInterval(timer);
      }, millisecondsInSecond);
      return () => clearInterval(timer);
    },
    [clock, endsAt],
  );

  return useSyncExternalStore(subscribeToSeconds, () => getQuietSeconds(endsAt, clock.getNow()));
}
