import { Mutex } from 'async-mutex';

import { listTriggerIds } from '@/domain/alarms/triggers/pendingTriggers';
import type { AlarmMode } from '@/domain/alarms/triggers/trigger';

import { runNativeCall } from '../retry';
import type { SliceContext } from '../SliceContext';
import { syncAlarmLimit } from './alarmAccess';
import { AlarmStorage } from './AlarmStorage';
import { archiveOldSessions } from './sessionArchive';
import { setIfChanged } from './stateUpdates';
import { syncSessions } from './syncSessions';
import { syncTriggers } from './syncTriggers';

/** Runs one reconciliation at a time. Every change to alarms and triggers happens inside one. */
export class AlarmReconciler {
  readonly storage: AlarmStorage;
  isLoaded = false;
  private readonly mutex = new Mutex();

  constructor(private readonly context: SliceContext) {
    this.storage = new AlarmStorage(context);
  }

  async loadState(): Promise<void> {
    await this.mutex.runExclusive(() => this.storage.loadState());
    this.isLoaded = true;
  }

  reconcileState(): Promise<void> {
    return this.applyChange(() => undefined);
  }

  /** Runs `change` once the sessions are current, so it sees an alarm that has just begun to ring. */
  applyChange<T>(change: (now: Date) => T | Promise<T>): Promise<T> {
    const { context, storage } = this;

    return this.mutex.runExclusive(async () => {
      if (!storage.isComplete) await storage.loadState();
      const [alarmMode] = await Promise.all([this.syncAlarmMode(), this.syncVolumeWarning()]);

      // Read once: an alarm that came due between two readings would get no session and lose its trigger.
      const now = context.services.clock.getNow();
      await syncSessions(context, storage, now);
      syncAlarmLimit(context, now);

      const knownIds = new Set(listTriggerIds(context.get().alarms));
      const result = await change(now);
      // A deletion can bring another alarm within the limit.
      syncAlarmLimit(context, now);
      await syncTriggers(context, { alarmMode, areAlarmsComplete: storage.areAlarmsComplete, knownIds, now });

      await archiveOldSessions(context);
      await storage.writeState();
      return result;
    });
  }

  private async syncAlarmMode(): Promise<AlarmMode> {
    const { get, services } = this.context;
    const alarmMode =
      (await runNativeCall(() => services.scheduler.capabilities())) ?? get().settings.alarmMode;
    if (alarmMode !== get().settings.alarmMode) await get().updateSettings({ alarmMode });
    return alarmMode;
  }

  private async syncVolumeWarning(): Promise<void> {
    const { scheduler } = this.context.services;
    // iOS reports the media volume, which its system alarm does not use.
    if (scheduler.platform === 'ios') return;

    const isVolumeLow = await runNativeCall(() => scheduler.isVolumeLow());
    setIfChanged(this.context, 'isAlarmVolumeLow', isVolumeLow ?? false);
  }
}
