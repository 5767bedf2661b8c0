import { DeviceRingtonePlayer } from '../DeviceRingtonePlayer';

class FakeAudioPlayer {
  loop = false;
  volume = 1;
  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();
  release = jest.fn();
}

function createRingtonePlayer() {
  const players: FakeAudioPlayer[] = [];
  const audio = {
    setAudioModeAsync: jest.fn().mockResolvedValue(undefined),
    createAudioPlayer: () => {
      const player = new FakeAudioPlayer();
      players.push(player);
      return player;
    },
  };
  return { ringtonePlayer: new DeviceRingtonePlayer(audio), audio, players };
}

it('loops the ringtone at the given volume', async () => {
  const { ringtonePlayer, players } = createRingtonePlayer();

  await ringtonePlayer.playRingtone(1, 0.5);

  expect(players).toMatchObject([{ loop: true, volume: 0.5 }]);
  expect(players[0].play).toHaveBeenCalled();
});

it('plays in silent mode with exclusive audio focus', async () => {
  const { ringtonePlayer, audio } = createRingtonePlayer();

  await ringtonePlayer.playRingtone(1, 1);

  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

it('resumes the same player at the new volume when the ringtone is unchanged', async () => {
  const { ringtonePlayer, players } = createRingtonePlayer();
  await ringtonePlayer.playRingtone(1, 1);

  await ringtonePlayer.playRingtone(1, 0.3);

  expect(players).toMatchObject([{ volume: 0.3 }]);
  expect(players[0].play).toHaveBeenCalledTimes(2);
});

it('stops the previous ringtone when another starts', async () => {
  const { ringtonePlayer, players } = createRingtonePlayer();
  await ringtonePlayer.playRingtone(1, 1);

  await ringtonePlayer.playRingtone(2, 1);

  expect(players.map(({ pause }) => pause.mock.calls.length)).toEqual([1, 0]);
});

it('removes and releases a stopped player once', async () => {
  const { ringtonePlayer, players } = createRingtonePlayer();
  await ringtonePlayer.playRingtone(1, 1);

  ringtonePlayer.stopRingtone();
  ringtonePlayer.stopRingtone();

  expect(players[0].remove).toHaveBeenCalledTimes(1);
  expect(players[0].release).toHaveBeenCalledTimes(1);
});

it('stays silent when stopped before the audio mode is set', async () => {
  const { ringtonePlayer, players } = createRingtonePlayer();

  const pendingPlayback = ringtonePlayer.playRingtone(1, 1);
  ringtonePlayer.stopRingtone();
  await pendingPlayback;

  expect(players[0].play).not.toHaveBeenCalled();
});
