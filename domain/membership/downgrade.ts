import { type Alarm, compareCreationTimes, disableAlarm } from '../alarms/alarm';

/**
 * Disables and locks the alarms beyond `alarmLimit`, keeping enabled alarms first and then the oldest. An
 * alarm within the limit stays within it when it is switched off.
 */
export function applyAlarmLimit(alarms: readonly Alarm[], alarmLimit: number): Alarm[] {
  const allowedAlarms = new Set([...alarms].sort(comparePriorities).slice(0, alarmLimit));

  return alarms.map((alarm) => {
    if (allowedAlarms.has(alarm)) return { ...alarm, isOverLimit: false };
    return { ...(alarm.enabled ? disableAlarm(alarm, 'downgrade') : alarm), isOverLimit: true };
  });
}

function comparePriorities(first: Alarm, second: Alarm): number {
  return (
    Number(first.isOverLimit) - Number(second.isOverLimit) ||
    Number(second.enabled) - Number(first.enabled) ||
    compareCreationTimes(first, second)
  );
}
