import { act, renderHook } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { createAppStore } from '@/store/createAppStore';
import { advanceTimeTo, type AlarmDeviceOptions, createAlarmDevice } from '@/test/alarmDevice';
import { buildAlarm, getAlarmPlayback, seedAlarms } from '@/test/alarms';

import { AppContext } from '../../AppContext';
import { useAlarmSound } from '../useAlarmSound';
import { useQuietSeconds } from '../useQuietSeconds';
import { useShowWhenLocked } from '../useShowWhenLocked';

function useRingingHooks() {
  useAlarmSound();
  useShowWhenLocked();
  return useQuietSeconds();
}

/** Mounts the hooks at 07:00:05, while the 07:00 alarm rings. */
async function openRinging(options: AlarmDeviceOptions) {
  const device = createAlarmDevice({ now: '2027-01-11T06:59', ...options });
  seedAlarms(device, [buildAlarm()]);
  const store = createAppStore(device);
  store.getState().startApp();
  await advanceTimeTo(device, '2027-01-11T07:00:05');

  const { result } = renderHook(useRingingHooks, {
    wrapper: ({ children }) => <AppContext value={{ services: device, store }}>{children}</AppContext>,
  });
  const waitUntil = (time: string) => act(() => advanceTimeTo(device, `2027-01-11T${time}`));
  await waitUntil('07:00:05');

  return {
    device,
    store,
    waitUntil,
    getQuietSeconds: () => result.current,
    reportFace: () => act(() => store.getState().startQuietPeriod()),
  };
}

describe('on Android', () => {
  it('leaves the sound to the alarm service', async () => {
    const { device } = await openRinging({ platform: 'android' });

    expect(device.ringtonePlayer.startCount).toBe(0);
  });

  it('shows Ringing above the lock screen', async () => {
    const { device } = await openRinging({ platform: 'android' });

    expect(device.lockScreen.isShownWhenLocked).toBe(true);
  });
});

describe.each(['system', 'notification'] as const)('on iOS in %s mode', (mode) => {
  it('plays in the app and keeps the system silent', async () => {
    const { device, waitUntil } = await openRinging({ platform: 'ios', mode });

    await waitUntil('07:03:04');

    expect(device.ringtonePlayer.playback).toEqual({ ringtoneId: 1, volume: 1 });
    expect(device.scheduler.getPlayback()).toBeNull();
  });

  it('lets the system ring within 60 s of leaving the app', async () => {
    const { device, waitUntil } = await openRinging({ platform: 'ios', mode });

    act(() => device.lifecycle.enterBackground());
    await waitUntil('07:01:05');

    expect(device.ringtonePlayer.playback).toBeNull();
    expect(device.scheduler.getPlayback()).not.toBeNull();
  });
});

describe('on iOS', () => {
  it('lets the system ring within 60 s of the media volume being turned down', async () => {
    const { device, waitUntil } = await openRinging({ platform: 'ios' });

    device.scheduler.systemAlarm.volume = 0;
    await waitUntil('07:01:05');

    expect(device.scheduler.getPlayback()).not.toBeNull();
  });

  it('lets the system ring within 60 s of playback failing', async () => {
    const { device, waitUntil } = await openRinging({ platform: 'ios' });

    jest.spyOn(device.ringtonePlayer, 'playRingtone').mockRejectedValue(new Error('playRingtone failed'));
    await waitUntil('07:01:05');

    expect(device.scheduler.getPlayback()).not.toBeNull();
  });

  it('resumes playback that the system interrupted', async () => {
    const { device, waitUntil } = await openRinging({ platform: 'ios' });

    device.ringtonePlayer.playback = null;
    await waitUntil('07:00:35');

    expect(device.ringtonePlayer.playback).not.toBeNull();
  });

  it('stays silent after the ring has ended', async () => {
    const { device, store, waitUntil } = await openRinging({ platform: 'ios' });

    await act(() => store.getState().abandonRinging());
    await waitUntil('07:12');

    expect(getAlarmPlayback(device)).toBeNull();
  });

  it('vibrates until the ring ends', async () => {
    jest.clearAllMocks();
    const { store } = await openRinging({ platform: 'ios' });

    await act(() => store.getState().abandonRinging());

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  });

  it('does not restart the ringtone for the quiet period', async () => {
    const { device, reportFace, waitUntil } = await openRinging({ platform: 'ios' });

    reportFace();
    await waitUntil('07:00:30');

    expect(device.ringtonePlayer.startCount).toBe(1);
  });
});

describe.each(['android', 'ios'] as const)('after a first face at 07:00:05 on %s', (platform) => {
  it.each([
    ['07:00:10', 0.3, 15],
    ['07:00:24.999', 0.3, 1],
    ['07:00:25', 1, 0],
  ])('at %s the volume is %d with %i quiet seconds left', async (time, volume, quietSeconds) => {
    const { device, getQuietSeconds, reportFace, waitUntil } = await openRinging({ platform });

    reportFace();
    await waitUntil(time);

    expect(getAlarmPlayback(device)?.volume).toBe(volume);
    expect(getQuietSeconds()).toBe(quietSeconds);
  });

  it('a later face does not lower the volume again', async () => {
    const { device, reportFace, waitUntil } = await openRinging({ platform });
    reportFace();
    await waitUntil('07:00:30');

    reportFace();

    expect(getAlarmPlayback(device)?.volume).toBe(1);
  });
});
