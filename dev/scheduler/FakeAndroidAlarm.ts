import type { AlertContent, SessionKey } from '@/modules/system-alarm/SystemAlarm.types';

import { type FakeAlert, FakeSystemAlarm, RE_RING_ID } from './FakeSystemAlarm';
import type { SkipReason } from './FakeTriggerQueue';

/** Android runs the app's native code when a trigger fires, and a service plays the ringtone. */
export class FakeAndroidAlarm extends FakeSystemAlarm {
  openSession(key: SessionKey, content: AlertContent): Promise<void> {
    this.startAlert({ triggerId: RE_RING_ID, key, content });
    // Granting exact-alarm access again restores a re-ring that the system deleted.
    if (!this.queue.hasTrigger(RE_RING_ID)) this.scheduleReRing();
    return Promise.resolve();
  }

  postponeReRing(): Promise<void> {
    return Promise.resolve();
  }

  lowerVolume(gain: number, durationMs: number): Promise<void> {
    const endsAtMs = this.clock.getNow().getTime() + durationMs;
    if (this.state.alerts.length > 0) this.state.quietPeriod = { gain, endsAtMs };
    return Promise.resolve();
  }

  protected startAlert(alert: FakeAlert): void {
    if (alert.key && !this.addSession(alert.key, alert.content)) return;

    this.state.alerts = [{ ...alert, content: this.state.sessions[0].content }];
    this.scheduleReRing();
  }

  protected override skipTrigger(triggerId: string, reason: SkipReason): void {
    if (triggerId !== RE_RING_ID) return;

    if (reason === 'poweredOff') this.closeSessions();
    else this.startAlert({ triggerId, key: null, content: this.state.sessions[0].content });
  }
}
