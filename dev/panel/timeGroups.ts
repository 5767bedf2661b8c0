import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { BrowserServices } from '../browser/BrowserServices';
import type { PanelGroup } from './PanelGroup';

const TIME_FORMAT = 'EEE d MMM, HH:mm:ss';
/** Longer than the 15 minutes for which a late alarm still rings. */
const POWER_OFF_MINUTES = 20;

export function createAlarmGroup(device: BrowserServices): PanelGroup {
  const { scheduler } = device;
  const nextTrigger = scheduler.listPendingTriggers().at(0);

  return {
    title: nextTrigger ? `Next trigger: ${format(nextTrigger.firesAt, TIME_FORMAT)}` : 'No alarm is set',
    shouldClosePanel: true,
    controls: [
      { label: 'Fire next alarm', isDisabled: !nextTrigger, applyChange: () => scheduler.fireNextTrigger() },
      {
        label: 'Stop on lock screen',
        isDisabled: !scheduler.getPlayback(),
        applyChange: () => scheduler.stopFromLockScreen(),
      },
      { label: 'Miss next alarm', isDisabled: !nextTrigger, applyChange: () => missNextAlarm(device) },
    ],
  };
}

export function createClockGroup(device: BrowserServices): PanelGroup {
  const minutesByLabel = {
    '+1 minute': 1,
    '+10 minutes': 10,
    '+1 hour': minutesInHour,
    '+1 day': minutesInDay,
  };

  return {
    title: `Clock: ${format(device.clock.getNow(), TIME_FORMAT)}`,
    shouldClosePanel: true,
    controls: Object.entries(minutesByLabel).map(([label, minuteCount]) => ({
      label,
      applyChange: () => advanceClock(device, minuteCount),
    })),
  };
}

/** Stops at the first trigger on the way, which a longer jump would skip as if the phone had been off. */
function advanceClock({ clock, scheduler }: BrowserServices, minuteCount: number): void {
  const targetTime = addMinutes(clock.getNow(), minuteCount);
  const trigger = scheduler.listPendingTriggers().find(({ firesAt }) => firesAt <= targetTime);
  clock.setTime(trigger?.firesAt ?? targetTime);
}

function missNextAlarm({ clock, scheduler }: BrowserServices): void {
  const [trigger] = scheduler.listPendingTriggers();
  scheduler.powerOff();
  clock.setTime(addMinutes(trigger.firesAt, POWER_OFF_MINUTES));
  scheduler.powerOn();
}
