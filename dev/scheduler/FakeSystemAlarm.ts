import { includesSession } from '@/domain/ringing/ringSession';
import type {
  AlarmAuthorization,
  AlertContent,
  SessionKey,
  SystemAlarmSnapshot,
  SystemAlarmStatus,
  SystemSession,
  SystemTrigger,
} from '@/modules/system-alarm/SystemAlarm.types';
import type { SchedulingBinding } from '@/services/device/scheduler/SystemAlarmFacility';

import { Emitter } from '../Emitter';
import type { FakeClock } from '../FakeClock';
import type { FakePermissions } from '../FakePermissions';
import { FakeTriggerQueue, type QueuedTrigger, type SkipReason } from './FakeTriggerQueue';

/** The re-ring has only `content`. */
type Payload = Partial<SystemTrigger> & { content: AlertContent };

export interface FakeAlert {
  triggerId: string;
  /** Null for the re-ring. */
  key: SessionKey | null;
  content: AlertContent;
}

interface FakeSystemAlarmState {
  alerts: FakeAlert[];
  sessions: (SystemSession & { content: AlertContent })[];
  completedSessions: SessionKey[];
  reRingAtMs: number | null;
  /** Android only. */
  quietPeriod: { gain: number; endsAtMs: number } | null;
}

export const RE_RING_ID = 're-ring';
const RE_RING_DELAY_MS = 60_000;
const COMPLETED_SESSION_COUNT = 200;

/** What the native alarm code of both platforms has in common. */
export abstract class FakeSystemAlarm implements SchedulingBinding {
  state: FakeSystemAlarmState = {
    alerts: [],
    sessions: [],
    completedSessions: [],
    reRingAtMs: null,
    quietPeriod: null,
  };
  volume = 1;
  triggerLimit = Infinity;
  readonly queue: FakeTriggerQueue<Payload>;
  private readonly changes = new Emitter();

  constructor(
    protected readonly clock: FakeClock,
    private readonly permissions: FakePermissions,
  ) {
    this.queue = new FakeTriggerQueue(clock, (trigger, outcome) => {
      if (outcome !== 'fired') this.skipTrigger?.(trigger.id, outcome);
      else if (this.getAuthorization() === 'granted') this.startAlert(toAlert(trigger));
      this.changes.notifyListeners();
    });
  }

  abstract openSession(key: SessionKey, content: AlertContent): Promise<void>;
  abstract postponeReRing(): Promise<void>;
  abstract lowerVolume(gain: number, durationMs: number): Promise<void>;
  protected abstract startAlert(alert: FakeAlert): void;
  protected skipTrigger?(triggerId: string, reason: SkipReason): void;

  getStatus(): Promise<Pick<SystemAlarmStatus, 'authorization' | 'volume'>> {
    return Promise.resolve({ authorization: this.getAuthorization(), volume: this.volume });
  }

  scheduleTrigger(trigger: SystemTrigger): Promise<void> {
    if (this.getAuthorization() !== 'granted') return Promise.reject(new Error('ERR_NOT_AUTHORIZED'));
    if (this.queue.hasTrigger(trigger.id)) return Promise.resolve();
    if (this.queue.listTriggers().length >= this.triggerLimit)
      return Promise.reject(new Error('ERR_TRIGGER_LIMIT'));

    this.queue.addTrigger(trigger.id, trigger.schedule, trigger);
    return Promise.resolve();
  }

  cancelTrigger(id: string): Promise<void> {
    this.queue.removeTrigger(id);
    return Promise.resolve();
  }

  getSnapshot(): Promise<SystemAlarmSnapshot> {
    const { alerts, sessions, completedSessions, reRingAtMs } = this.state;
    return Promise.resolve({
      triggerIds: this.queue.listTriggers().flatMap(({ id }) => (id === RE_RING_ID ? [] : [id])),
      sessions: sessions.map(({ alarmId, dueLocal, stopCount }) => ({ alarmId, dueLocal, stopCount })),
      completedSessions,
      isAlerting: sessions.length > 0 && alerts.length > 0,
      reRingAtMs,
    });
  }

  completeSession(key: SessionKey): Promise<void> {
    const { state } = this;
    if (!includesSession(state.completedSessions, key)) {
      state.completedSessions = [...state.completedSessions, key].slice(-COMPLETED_SESSION_COUNT);
    }
    this.cancelSessionTriggers([key]);
    state.sessions = state.sessions.filter((session) => !includesSession([key], session));
    if (state.sessions.length === 0) this.closeSessions();
    return Promise.resolve();
  }

  addListener(_eventName: 'onChange', listener: () => void): { remove(): void } {
    return { remove: this.changes.subscribe(listener) };
  }

  pressStop(): void {
    if (this.state.alerts.length === 0) return;

    this.silenceAlerts();
    this.state.sessions.forEach((session) => (session.stopCount += 1));
    this.changes.notifyListeners();
  }

  protected getAuthorization(): AlarmAuthorization {
    const status = this.permissions.statuses.alarms;
    return status === 'blocked' ? 'denied' : status;
  }

  /** Returns whether the session is new. */
  protected addSession(key: SessionKey, content: AlertContent): boolean {
    const { sessions, completedSessions } = this.state;
    const isNew = !includesSession(sessions, key) && !includesSession(completedSessions, key);
    if (isNew) sessions.push({ ...key, stopCount: 0, content });
    return isNew;
  }

  protected silenceAlerts(): void {
    this.state.alerts = [];
    this.state.quietPeriod = null;
    this.cancelSessionTriggers(this.state.sessions);
    this.scheduleReRing();
  }

  protected scheduleReRing(): void {
    const firstSession = this.state.sessions.at(0);
    if (!firstSession) return;

    const epochMs = this.clock.getNow().getTime() + RE_RING_DELAY_MS;
    this.state.reRingAtMs = epochMs;
    this.queue.addTrigger(RE_RING_ID, { type: 'instant', epochMs }, { content: firstSession.content });
  }

  protected closeSessions(): void {
    this.queue.removeTrigger(RE_RING_ID);
    Object.assign(this.state, { alerts: [], sessions: [], reRingAtMs: null, quietPeriod: null });
  }

  private cancelSessionTriggers(keys: SessionKey[]): void {
    for (const { id, payload } of this.queue.listTriggers()) {
      const { alarmId, dueLocal } = payload;
      if (alarmId && dueLocal && includesSession(keys, { alarmId, dueLocal })) this.queue.removeTrigger(id);
    }
  }
}

function toAlert({ id, payload, nextFiring }: QueuedTrigger<Payload>): FakeAlert {
  const { alarmId, dueLocal, content } = payload;
  return {
    triggerId: id,
    key: alarmId ? { alarmId, dueLocal: dueLocal ?? String(nextFiring) } : null,
    content,
  };
}
