import { type Alarm, sortAlarms } from '@/domain/alarms/alarm';
import type { RingSession } from '@/domain/ringing/ringSession';

import type { SliceContext } from '../SliceContext';
import { ALARMS_COLLECTION, RECENT_SESSIONS_COLLECTION } from './collections';
import { setAlarms, setSessions } from './stateUpdates';
import { StoredList } from './StoredList';

/** Moves the alarms and the recent sessions between the store and storage. No method rejects. */
export class AlarmStorage {
  private readonly alarms: StoredList<Alarm>;
  private readonly sessions: StoredList<RingSession>;

  constructor(private readonly context: SliceContext) {
    this.alarms = new StoredList(context.repository, ALARMS_COLLECTION);
    this.sessions = new StoredList(context.repository, RECENT_SESSIONS_COLLECTION);
  }

  get areAlarmsComplete(): boolean {
    return this.alarms.isComplete;
  }

  get isComplete(): boolean {
    return this.alarms.isComplete && this.sessions.isComplete;
  }

  async loadState(): Promise<void> {
    const [alarms, storedSessions] = await Promise.all([
      this.alarms.readRecords(),
      this.sessions.readRecords(),
    ]);
    setAlarms(this.context, alarms);

    // A session in memory is newer than its stored copy if a write has failed.
    const sessions = [...storedSessions, ...this.context.get().recentSessions];
    const sessionsById = new Map(sessions.map((session) => [session.id, session]));
    setSessions(this.context, [...sessionsById.values()]);
  }

  /** Applies a user's change only if it is stored, and tells the user otherwise. */
  async commitAlarms(alarms: Alarm[]): Promise<boolean> {
    const isStored = await this.context
      .get()
      .attemptWrite(() => this.alarms.writeRecords(sortAlarms(alarms)));
    if (isStored) setAlarms(this.context, alarms);
    return isStored;
  }

  /** Stores what reconciliation derived. */
  async writeState(): Promise<void> {
    const { alarms, recentSessions } = this.context.get();
    try {
      // Sessions go first: an alarm that has moved on to its next occurrence cannot recreate them.
      await this.sessions.writeRecords(recentSessions);
      await this.alarms.writeRecords(alarms);
    } catch {
      // The next reconciliation writes again, and after a restart it derives the same state.
    }
  }
}
