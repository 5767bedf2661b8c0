import type { AudioMode, AudioPlayer } from 'expo-audio';

import { getRingtone } from '@/constants/ringtones';

import type { RingtonePlayer } from '../RingtonePlayer';

type Player = Pick<AudioPlayer, 'loop' | 'volume' | 'play' | 'pause' | 'remove' | 'release'>;

/** The parts of expo-audio that this class calls. */
interface AudioBinding {
  createAudioPlayer(source: number): Player;
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
}

export class DeviceRingtonePlayer implements RingtonePlayer {
  private playback: { ringtoneId: number; player: Player } | null = null;

  constructor(private readonly audio: AudioBinding) {}

  async playRingtone(ringtoneId: number, volume: number): Promise<void> {
    const player = this.loadPlayer(ringtoneId);
    player.volume = volume;
    await this.audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });

    // The ringtone may have been stopped or replaced while the audio mode was being set.
    if (this.playback?.player === player) player.play();
  }

  stopRingtone(): void {
    if (this.playback === null) return;

    const { player } = this.playback;
    this.playback = null;
    // `pause` gives up the audio focus, `remove` prevents resumption after a call, and `release` frees memory.
    player.pause();
    player.remove();
    player.release();
  }

  private loadPlayer(ringtoneId: number): Player {
    if (this.playback?.ringtoneId === ringtoneId) return this.playback.player;

    this.stopRingtone();
    const player = this.audio.createAudioPlayer(getRingtone(ringtoneId).sound);
    player.loop = true;
    this.playback = { ringtoneId, player };
    return player;
  }
}
