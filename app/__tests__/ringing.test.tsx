import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildAlarm, getAlarmPlayback, seedAlarms } from '@/test/alarms';
import { holdVSign, showScene } from '@/test/camera';
import { createDevice } from '@/test/device';
import { seedPlan } from '@/test/membership';
import { listStoredPhotos } from '@/test/photos';
import { advanceTime, changeDevice, pressControl, renderApp } from '@/test/renderApp';
import { createEnrolledDevice, openRinging } from '@/test/ringing';

describe('dismissal', () => {
  it("acceptance 3: the owner's V-sign stops the sound and leaves a photo in the result and the calendar", async () => {
    const device = await openRinging();

    await holdVSign(device);

    expect(getAlarmPlayback(device)).toBeNull();
    expect(screen.getByRole('img', { name: /^Wake-up photo/ })).toBeOnTheScreen();
    await pressControl('Done');
    await pressControl('Calendar', 'tab');
    expect(screen.getByRole('button', { name: 'Monday 11 January, today, 1 photo' })).toBeOnTheScreen();
  });

  it("acceptance 4: another person's V-sign is not recognised, and the alarm keeps ringing", async () => {
    const device = await openRinging();

    await showScene(device, 'stranger', 2000);

    expect(screen.getByText('Not recognised')).toBeOnTheScreen();
    expect(getAlarmPlayback(device)).not.toBeNull();
  });

  it("accepts anybody's V-sign when no face is enrolled", async () => {
    const device = createDevice();
    seedAlarms(device, [buildAlarm()]);
    await openRinging(device);

    await holdVSign(device, 'stranger');

    expect(listStoredPhotos(device)).toHaveLength(1);
  });

  it('ends a test alarm without writing a file', async () => {
    const device = createEnrolledDevice();
    await renderApp(device);
    await pressControl('Settings', 'tab');
    await pressControl('Ring a test alarm');
    await pressControl('Ring it');
    await changeDevice(() => device.scheduler.fireNextTrigger());

    await holdVSign(device);

    expect(screen.getByText('The test alarm worked. Nothing was saved.')).toBeOnTheScreen();
    expect(device.camera.exports).toEqual([]);
  });

  it('acceptance 6: rings again 60 s after a lock-screen stop', async () => {
    const device = await openRinging();
    await changeDevice(() => device.lifecycle.enterBackground());

    await changeDevice(() => device.scheduler.stopFromLockScreen());

    await advanceTime(59_999);
    expect(getAlarmPlayback(device)).toBeNull();
    await advanceTime(1);
    expect(getAlarmPlayback(device)).not.toBeNull();
  });

  it('consumes Android Back', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    await openRinging();

    const backPress = { type: 'hardwareBackPress', timeStamp: 0 };
    const isConsumed = addEventListener.mock.calls.some(([, listener]) => listener(backPress));

    expect(isConsumed).toBe(true);
  });
});

describe('two-hand challenge', () => {
  function openTwoHandRinging() {
    const device = createEnrolledDevice({ twoHand: true });
    seedPlan(device, 'lifetimeSvip');
    return openRinging(device);
  }

  it('acceptance 9: keeps ringing until both hands show a V-sign', async () => {
    const device = await openTwoHandRinging();

    await showScene(device, 'oneVSign', 2000);
    expect(getAlarmPlayback(device)).not.toBeNull();

    await holdVSign(device, 'twoVSigns');
    expect(getAlarmPlayback(device)).toBeNull();
  });

  it('shows an indicator for each hand', async () => {
    const device = await openTwoHandRinging();

    await showScene(device, 'oneVSign');

    expect(screen.getByLabelText('1st V: seen')).toBeOnTheScreen();
    expect(screen.getByLabelText('2nd V: not seen yet')).toBeOnTheScreen();
  });

  it('tells the user to stand the phone up', async () => {
    await openTwoHandRinging();

    expect(screen.getByText(/stand the phone up/)).toBeOnTheScreen();
  });

  it('needs only one hand without SVIP', async () => {
    const device = await openRinging(createEnrolledDevice({ twoHand: true }));

    await holdVSign(device);

    expect(listStoredPhotos(device)).toHaveLength(1);
  });
});

describe('overlapping alarms', () => {
  async function ringTwoAlarms() {
    const device = createEnrolledDevice();
    seedAlarms(device, [
      buildAlarm({ label: 'Work' }),
      buildAlarm({ id: 'alarm-2', minute: 2, label: 'Gym' }),
    ]);
    await openRinging(device);
    await changeDevice(() => device.clock.setTime(new Date('2027-01-11T07:02')));
    return device;
  }

  it('shows both labels', async () => {
    await ringTwoAlarms();

    expect(screen.getByText('Work · Gym')).toBeOnTheScreen();
  });

  it('ends both with one hold and one photo', async () => {
    const device = await ringTwoAlarms();

    await holdVSign(device);

    expect(getAlarmPlayback(device)).toBeNull();
    expect(listStoredPhotos(device)).toHaveLength(1);
  });
});

describe('header', () => {
  it.each([
    { uses24HourClock: true, expected: '19:05' },
    { uses24HourClock: false, expected: '7:05 PM' },
  ])('formats the time for uses24HourClock $uses24HourClock', async ({ uses24HourClock, expected }) => {
    const device = createEnrolledDevice({ hour: 19, minute: 5 });
    device.localization.formats.uses24HourClock = uses24HourClock;

    await openRinging(device);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it.each([`${'起'.repeat(19)}🐼`, '✌🏽'.repeat(20)])('shows the whole label %s', async (label) => {
    await openRinging(createEnrolledDevice({ label }));

    expect(screen.getByText(`${label} · Monday 11 January`)).toBeOnTheScreen();
  });

  it('shows the current time, not the due time', async () => {
    const device = await openRinging();

    await changeDevice(() => device.clock.setTime(new Date('2027-01-11T07:05')));

    expect(screen.getByRole('heading', { name: '07:05' })).toBeOnTheScreen();
  });

  it("shows the alarm's avatar", async () => {
    const device = createEnrolledDevice({ avatarId: 6 });
    seedPlan(device, 'lifetimeVip');

    await openRinging(device);

    expect(screen.getByTestId('avatar-6')).toBeOnTheScreen();
  });
});

describe('quiet period', () => {
  it('keeps the full volume while nobody is in view', async () => {
    const device = await openRinging();

    await showScene(device, 'nobody', 1000);

    expect(getAlarmPlayback(device)?.volume).toBe(1);
  });

  it.each(['android', 'ios'] as const)('lowers the volume when a face appears on %s', async (platform) => {
    const device = await openRinging(createEnrolledDevice({}, { platform }));

    await showScene(device, 'owner');

    expect(getAlarmPlayback(device)?.volume).toBe(0.3);
  });

  it('counts down on screen', async () => {
    const device = await openRinging();
    await showScene(device, 'owner');

    await advanceTime(5000);

    expect(screen.getByText('Quieter for 15 s')).toBeOnTheScreen();
  });
});
