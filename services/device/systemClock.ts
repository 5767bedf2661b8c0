import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '../Clock';

/** Calls `listener` each time `getNow()` enters a new minute. Returns the function that stops the timer. */
export function startMinuteTimer(getNow: () => Date, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = millisecondsInMinute - (getNow().getTime() % millisecondsInMinute);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timer);
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  subscribeToMinutes: (listener) => startMinuteTimer(() => new Date(), listener),
};
