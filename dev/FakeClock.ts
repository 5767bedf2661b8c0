import type { Clock } from '@/services/Clock';
import { startMinuteTimer } from '@/services/device/systemClock';

import { Emitter } from './Emitter';

/** Runs at an adjustable offset from `Date.now()`, so under Jest's fake timers it moves only with them. */
export class FakeClock implements Clock {
  /** Notifies after each `setTime`. */
  readonly jumps = new Emitter();
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
    this.jumps.notifyListeners();
  }

  subscribeToMinutes(listener: () => void): () => void {
    const startTimer = (): (() => void) => startMinuteTimer(() => this.getNow(), listener);
    let stopTimer = startTimer();
    const unsubscribe = this.jumps.subscribe(() => {
      stopTimer();
      stopTimer = startTimer();
      listener();
    });

    return () => {
      stopTimer();
      unsubscribe();
    };
  }
}
