import type { RingtonePlayer } from '@/services/RingtonePlayer';

export class FakeRingtonePlayer implements RingtonePlayer {
  playback: { ringtoneId: number; volume: number } | null = null;
  /** How many times a ringtone has started from its beginning. */
  startCount = 0;

  playRingtone(ringtoneId: number, volume: number): Promise<void> {
    if (this.playback?.ringtoneId !== ringtoneId) this.startCount += 1;
    this.playback = { ringtoneId, volume };
    return Promise.resolve();
  }

  stopRingtone(): void {
    this.playback = null;
  }
}
