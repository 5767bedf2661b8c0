import { limitNotifications, MAX_NOTIFICATION_TRIGGERS } from './notificationLimit';
import { isRequiredTrigger, type PendingTrigger, type Trigger } from './trigger';

interface TriggerDiff {
  /** Required triggers come first. */
  missing: Trigger[];
  obsoleteIds: string[];
}

/**
 * Returns the changes that turn `pending` into `planned`. An unplanned trigger that `canCancel` refuses
 * stays, and counts against the notification limit.
 */
export function diffTriggers(
  planned: readonly Trigger[],
  pending: readonly PendingTrigger[],
  canCancel: (triggerId: string) => boolean,
): TriggerDiff {
  const plannedIds = new Set(planned.map(({ id }) => id));
  const pendingIds = new Set(pending.map(({ id }) => id));
  const isObsolete = (trigger: PendingTrigger): boolean =>
    !plannedIds.has(trigger.id) && canCancel(trigger.id);

  const remainingNotifications = pending.filter(
    (trigger) => trigger.mode === 'notification' && !isObsolete(trigger),
  );
  const missing = planned
    .filter(({ id }) => !pendingIds.has(id))
    .sort((first, second) => Number(isRequiredTrigger(second)) - Number(isRequiredTrigger(first)));

  return {
    missing: limitNotifications(
      missing,
      Math.max(0, MAX_NOTIFICATION_TRIGGERS - remainingNotifications.length),
    ),
    obsoleteIds: pending.filter(isObsolete).map(({ id }) => id),
  };
}
