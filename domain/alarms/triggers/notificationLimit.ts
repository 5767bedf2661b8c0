import type { TriggerDefinition } from './trigger';

/** iOS holds 64 pending notification requests, and one is reserved for the re-ring. */
export const MAX_NOTIFICATION_TRIGGERS = 63;

/** Keeps every system trigger and the first `capacity` notifications. */
export function limitNotifications<T extends TriggerDefinition>(
  triggers: readonly T[],
  capacity: number,
): T[] {
  return [
    ...triggers.filter(({ mode }) => mode === 'system'),
    ...triggers.filter(({ mode }) => mode === 'notification').slice(0, capacity),
  ];
}
