import { diffTriggers } from '@/domain/alarms/triggers/diffTriggers';
import { isRequiredTrigger, type PendingTrigger, type Trigger } from '@/domain/alarms/triggers/trigger';
import type { AlarmScheduler } from '@/services/AlarmScheduler';

import { runNativeCall } from '../retry';

interface PlanResult {
  pendingIds: Set<string>;
  /** The alarms that would not ring, because a trigger that they require was refused. */
  failedAlarmIds: Set<string>;
  /** Whether an obsolete trigger could not be cancelled. */
  hasOrphans: boolean;
}

/** Schedules and cancels until the scheduler holds `planned` in place of `pending`. Never rejects. */
export async function applyTriggerPlan(
  scheduler: AlarmScheduler,
  planned: readonly Trigger[],
  pending: readonly PendingTrigger[],
  canCancel: (triggerId: string) => boolean,
): Promise<PlanResult> {
  const { missing, obsoleteIds } = diffTriggers(planned, pending, canCancel);
  const pendingIds = new Set(pending.map(({ id }) => id));
  const listFailures = (): Trigger[] =>
    missing.filter(isRequiredTrigger).filter(({ id }) => !pendingIds.has(id));

  async function scheduleTriggers(triggers: Trigger[]): Promise<void> {
    for (const trigger of triggers.filter(({ id }) => !pendingIds.has(id))) {
      const isScheduled = (await runNativeCall(() => scheduler.schedule(trigger))) !== null;
      if (isScheduled) pendingIds.add(trigger.id);
    }
  }

  async function cancelTriggers(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const areCancelled = (await runNativeCall(() => scheduler.cancel(ids))) !== null;
    if (areCancelled) ids.forEach((id) => pendingIds.delete(id));
  }

  // System triggers are added before obsolete ones are cancelled, so a crash between the two loses no alarm.
  // Notifications are added afterwards, so the request limit is never exceeded.
  await scheduleTriggers(missing.filter(({ mode }) => mode === 'system'));
  await cancelTriggers(obsoleteIds);
  await scheduleTriggers(missing);

  // AlarmKit has an unpublished limit. Cancelling the backups frees capacity for the primaries.
  if (listFailures().length > 0) {
    const backups = planned.filter((trigger) => trigger.mode === 'system' && !isRequiredTrigger(trigger));
    await cancelTriggers(backups.map(({ id }) => id));
    await scheduleTriggers([...listFailures(), ...backups]);
  }

  return {
    pendingIds,
    failedAlarmIds: new Set(listFailures().flatMap(({ requiredBy }) => requiredBy)),
    hasOrphans: obsoleteIds.some((id) => pendingIds.has(id)),
  };
}
