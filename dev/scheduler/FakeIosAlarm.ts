import { includesSession } from '@/domain/ringing/ringSession';
import type { AlertContent, SessionKey, SystemAlarmSnapshot } from '@/modules/system-alarm/SystemAlarm.types';

import { type FakeAlert, FakeSystemAlarm, RE_RING_ID } from './FakeSystemAlarm';

/** AlarmKit alerts without running the app's code, so a session opens only at Stop or at the next call. */
export class FakeIosAlarm extends FakeSystemAlarm {
  override cancelTrigger(id: string): Promise<void> {
    this.state.alerts = this.state.alerts.filter(({ triggerId }) => triggerId !== id);
    return super.cancelTrigger(id);
  }

  override async getSnapshot(): Promise<SystemAlarmSnapshot> {
    const { alerts, completedSessions } = this.state;
    if (this.getAuthorization() !== 'granted') {
      return { triggerIds: [], sessions: [], completedSessions, isAlerting: false, reRingAtMs: null };
    }

    this.openAlertingSessions();
    const snapshot = await super.getSnapshot();
    const alertingIds = alerts.filter(({ key }) => key !== null).map(({ triggerId }) => triggerId);
    return { ...snapshot, triggerIds: [...new Set([...snapshot.triggerIds, ...alertingIds])] };
  }

  openSession(key: SessionKey, content: AlertContent): Promise<void> {
    this.openAlertingSessions();
    this.addSession(key, content);
    this.ensureReRing();
    return Promise.resolve();
  }

  postponeReRing(): Promise<void> {
    this.openAlertingSessions();
    if (this.state.sessions.length > 0) this.silenceAlerts();
    return Promise.resolve();
  }

  override async completeSession(key: SessionKey): Promise<void> {
    this.openAlertingSessions();
    this.state.alerts = this.state.alerts.filter(
      (alert) => !(alert.key && includesSession([key], alert.key)),
    );
    await super.completeSession(key);
    this.ensureReRing();
  }

  lowerVolume(): Promise<void> {
    return Promise.resolve();
  }

  protected startAlert(alert: FakeAlert): void {
    this.state.alerts = [
      ...this.state.alerts.filter(({ triggerId }) => triggerId !== alert.triggerId),
      alert,
    ];
  }

  protected override silenceAlerts(): void {
    this.openAlertingSessions();
    super.silenceAlerts();
  }

  private openAlertingSessions(): void {
    for (const { key, content } of this.state.alerts) {
      if (key) this.addSession(key, content);
    }
  }

  private ensureReRing(): void {
    if (this.state.alerts.length === 0 && !this.queue.hasTrigger(RE_RING_ID)) this.scheduleReRing();
  }
}
