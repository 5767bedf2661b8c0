import { addMinutes } from 'date-fns/addMinutes';

import type { FakeServices } from '../FakeServices';

type ClockDevice = Pick<FakeServices, 'clock' | 'scheduler'>;

/** Longer than the 15 minutes for which a late alarm still rings. */
const POWER_OFF_MINUTES = 20;

/** Stops at the first trigger on the way, which a longer jump would skip as if the phone had been off. */
export function advanceClock({ clock, scheduler }: ClockDevice, minuteCount: number): void {
  const targetTime = addMinutes(clock.getNow(), minuteCount);
  const trigger = scheduler.listPendingTriggers().find(({ firesAt }) => firesAt <= targetTime);
  clock.setTime(trigger?.firesAt ?? targetTime);
}

export function missNextAlarm({ clock, scheduler }: ClockDevice): void {
  const [trigger] = scheduler.listPendingTriggers();
  scheduler.powerOff();
  clock.setTime(addMinutes(trigger.firesAt, POWER_OFF_MINUTES));
  scheduler.powerOn();
}
