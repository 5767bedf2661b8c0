import { millisecondsInDay } from 'date-fns/constants';

import { type LocalDateTime, toInstant } from '@/domain/alarms/localDateTime';
import { getNextDueLocal } from '@/domain/alarms/occurrence';
import type { TriggerSchedule } from '@/domain/alarms/triggers/trigger';

import type { FakeClock } from '../FakeClock';

export type FakeSchedule = TriggerSchedule | { type: 'interval'; intervalMs: number };

export interface QueuedTrigger<Payload> {
  id: string;
  schedule: FakeSchedule;
  payload: Payload;
  /** A wall-clock time, which follows the zone, or epoch milliseconds. */
  nextFiring: LocalDateTime | number;
}

/** A trigger that is later than this, because the phone was off or the clock jumped, is skipped. */
export const MAX_LATENESS_MS = 15 * 60_000;

export type SkipReason = 'clockChanged' | 'poweredOff';

export function getFiringTime({ nextFiring }: QueuedTrigger<unknown>): Date {
  return typeof nextFiring === 'string' ? toInstant(nextFiring) : new Date(nextFiring);
}

/** The operating system's list of pending triggers. They fire by a timer and when the clock jumps. */
export class FakeTriggerQueue<Payload> {
  private triggersById = new Map<string, QueuedTrigger<Payload>>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerDueMs = Infinity;
  private isSuspended = false;

  constructor(
    private readonly clock: FakeClock,
    private readonly handleDueTrigger: (
      trigger: QueuedTrigger<Payload>,
      outcome: 'fired' | SkipReason,
    ) => void,
  ) {
    clock.jumps.subscribe(() => this.fireDueTriggers());
  }

  listTriggers(): QueuedTrigger<Payload>[] {
    return [...this.triggersById.values()];
  }

  hasTrigger(id: string): boolean {
    return this.triggersById.has(id);
  }

  /** Replaces a trigger with the same `id`. */
  addTrigger(id: string, schedule: FakeSchedule, payload: Payload): void {
    const trigger = { id, schedule, payload, nextFiring: getNextFiring(schedule, this.clock.getNow()) };
    this.triggersById.set(id, trigger);
    this.startTimer(trigger);
  }

  removeTrigger(id: string): void {
    this.triggersById.delete(id);
  }

  restoreTriggers(triggers: QueuedTrigger<Payload>[]): void {
    this.triggersById = new Map(triggers.map((trigger) => [trigger.id, trigger]));
    this.fireDueTriggers('poweredOff');
  }

  suspendFiring(): void {
    this.isSuspended = true;
  }

  resumeFiring(maxLatenessMs: number): void {
    this.isSuspended = false;
    this.fireDueTriggers('poweredOff', maxLatenessMs);
  }

  private fireDueTriggers(skipReason: SkipReason = 'clockChanged', maxLatenessMs = MAX_LATENESS_MS): void {
    clearTimeout(this.timer);
    this.timerDueMs = Infinity;
    if (this.isSuspended) return;

    const now = this.clock.getNow();
    for (let due = this.findDueTrigger(now); due; due = this.findDueTrigger(now)) {
      const latenessMs = now.getTime() - getFiringTime(due).getTime();
      this.advanceTrigger(due, now);
      this.handleDueTrigger(due, latenessMs > maxLatenessMs ? skipReason : 'fired');
    }

    for (const trigger of this.listTriggers()) {
      // The clock may have moved back.
      if (trigger.schedule.type === 'weekly') trigger.nextFiring = getNextFiring(trigger.schedule, now);
      this.startTimer(trigger);
    }
  }

  private findDueTrigger(now: Date): QueuedTrigger<Payload> | undefined {
    return this.listTriggers()
      .filter((trigger) => getFiringTime(trigger) <= now)
      .sort((first, second) => getFiringTime(first).getTime() - getFiringTime(second).getTime())
      .at(0);
  }

  private advanceTrigger(trigger: QueuedTrigger<Payload>, now: Date): void {
    const { id, schedule } = trigger;
    if (schedule.type === 'local' || schedule.type === 'instant') return this.removeTrigger(id);

    const nextFiring = getNextFiring(schedule, schedule.type === 'weekly' ? getFiringTime(trigger) : now);
    this.triggersById.set(id, { ...trigger, nextFiring });
  }

  private startTimer(trigger: QueuedTrigger<Payload>): void {
    const dueMs = getFiringTime(trigger).getTime();
    if (dueMs >= this.timerDueMs) return;

    clearTimeout(this.timer);
    this.timerDueMs = dueMs;
    // A delay of more than 24 days overflows setTimeout.
    const delayMs = Math.min(dueMs - this.clock.getNow().getTime(), millisecondsInDay);
    this.timer = setTimeout(() => this.fireDueTriggers(), Math.max(0, delayMs));
  }
}

function getNextFiring(schedule: FakeSchedule, after: Date): LocalDateTime | number {
  switch (schedule.type) {
    case 'weekly':
      return getNextDueLocal({ ...schedule, repeat: 'custom', days: schedule.weekdays }, after);
    case 'local':
      return schedule.dateTime;
    case 'instant':
      return schedule.epochMs;
    case 'interval':
      return after.getTime() + schedule.intervalMs;
  }
}
