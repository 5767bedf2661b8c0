import type { TriggerDefinition, UpcomingAlarm } from './trigger';

/** Returns a notification `delayMs` after the next occurrence. It does not repeat, so it can be cancelled alone. */
export function createFollowUp(
  { alarmId, dueLocal, dueAt, alert }: UpcomingAlarm,
  delayMs: number,
): TriggerDefinition {
  const schedule = { type: 'instant', epochMs: dueAt.getTime() + delayMs } as const;
  return { mode: 'notification', alarmId, dueLocal, schedule, alert, requiredBy: [] };
}

/** Returns the first alarm of each due time, soonest first. */
export function listDistinctOccurrences(alarms: readonly UpcomingAlarm[]): UpcomingAlarm[] {
  return [...alarms]
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime())
    .filter(({ dueLocal }, index, sorted) => index === 0 || dueLocal !== sorted[index - 1].dueLocal);
}
