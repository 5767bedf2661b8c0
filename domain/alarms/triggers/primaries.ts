import { getDueWeekdays, getMinuteOfWeek } from './minuteOfWeek';
import type { AlarmMode, TriggerDefinition, UpcomingAlarm } from './trigger';

/**
 * Plans the triggers that start each ring. They repeat by themselves, so tomorrow's alarm does not depend on
 * today's dismissal. Alarms in the same minute share one trigger, because iOS can leave two of them silent.
 */
export function planPrimaries(alarms: readonly UpcomingAlarm[], mode: AlarmMode): TriggerDefinition[] {
  const triggersByMinute = new Map<number, TriggerDefinition>();
  // A repeating trigger can serve a one-time alarm, but not the reverse.
  const repeatingFirst = [
    ...alarms.filter(({ repeat }) => repeat !== 'once'),
    ...alarms.filter(({ repeat }) => repeat === 'once'),
  ];

  for (const alarm of repeatingFirst) {
    const ownWeekdays: number[] = [];
    for (const weekday of getDueWeekdays(alarm)) {
      const shared = triggersByMinute.get(getMinuteOfWeek(weekday, alarm));
      if (!shared) ownWeekdays.push(weekday);
      else if (!shared.requiredBy.includes(alarm.alarmId)) shared.requiredBy.push(alarm.alarmId);
    }
    const trigger = createPrimary(alarm, ownWeekdays, mode);
    ownWeekdays.forEach((weekday) => triggersByMinute.set(getMinuteOfWeek(weekday, alarm), trigger));
  }
  return [...new Set(triggersByMinute.values())];
}

function createPrimary(alarm: UpcomingAlarm, weekdays: number[], mode: AlarmMode): TriggerDefinition {
  const { alarmId, dueLocal, hour, minute, alert } = alarm;
  const common = { mode, alarmId, alert, requiredBy: [alarmId] };
  return alarm.repeat === 'once'
    ? { ...common, dueLocal, schedule: { type: 'local', dateTime: dueLocal } }
    : { ...common, dueLocal: null, schedule: { type: 'weekly', hour, minute, weekdays } };
}
