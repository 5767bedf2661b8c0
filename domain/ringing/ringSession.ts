import { z } from 'zod';

import { type PaidChoices, paidChoicesSchema } from '../alarms/alarm';
import { localDateTimeSchema, toInstant } from '../alarms/localDateTime';

/** One occurrence of one alarm. */
export const sessionKeySchema = z.object({ alarmId: z.string(), dueLocal: localDateTimeSchema });

/** The part of a session that the monthly history keeps. */
export const archivedSessionSchema = sessionKeySchema.extend({
  id: z.string(),
  firedAt: z.iso.datetime(),
  state: z.enum(['scheduled', 'ringing', 'snoozedBySwipe', 'dismissed', 'missed']),
  /** How many lock-screen stops scheduled a re-ring. */
  reRingCount: z.int().nonnegative(),
  dismissedAt: z.iso.datetime().nullable(),
});

/** The label and choices are fixed when the session opens, so an expiring membership cannot change them. */
export const ringSessionSchema = archivedSessionSchema.extend({
  ...paidChoicesSchema.shape,
  label: z.string(),
  /** When the app last found the session open. Null if it never has. */
  lastActiveAt: z.iso.datetime().nullable(),
  /** Whether the user has closed the notice of a missed session. */
  isAcknowledged: z.boolean(),
});

export type SessionKey = z.infer<typeof sessionKeySchema>;
export type ArchivedSession = z.infer<typeof archivedSessionSchema>;
export type RingSession = z.infer<typeof ringSessionSchema>;

/** The id depends only on the key, so a duplicate trigger finds the existing session. */
export function getSessionId({ alarmId, dueLocal }: SessionKey): string {
  return `${alarmId}_${dueLocal.replace(/[-:]/g, '')}`;
}

export function toSessionKey({ alarmId, dueLocal }: SessionKey): SessionKey {
  return { alarmId, dueLocal };
}

export function includesSession(keys: readonly SessionKey[], key: SessionKey): boolean {
  return keys.some(({ alarmId, dueLocal }) => alarmId === key.alarmId && dueLocal === key.dueLocal);
}

export function createSession(key: SessionKey, label: string, choices: PaidChoices): RingSession {
  return {
    id: getSessionId(key),
    ...toSessionKey(key),
    firedAt: toInstant(key.dueLocal).toISOString(),
    state: 'scheduled',
    reRingCount: 0,
    dismissedAt: null,
    label,
    ...choices,
    lastActiveAt: null,
    isAcknowledged: false,
  };
}

export function isSessionOpen({ state }: RingSession): boolean {
  return state === 'ringing' || state === 'snoozedBySwipe';
}

export function hasSessionEnded({ state }: RingSession): boolean {
  return state === 'dismissed' || state === 'missed';
}
