import { launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm, buildAlarms, getAlarmPlayback } from '@/test/alarms';
import { createPendingPromise } from '@/test/faultInjection';

describe.each(ALARM_CONFIGURATIONS)('a dismissal on $platform in $mode mode', (configuration) => {
  it('stops the sound while storage is unresponsive', async () => {
    const app = await launchRingingApp(configuration);
    jest.spyOn(app.device.storage, 'getItem').mockImplementation(createPendingPromise);

    void app.completeHold();
    await jest.advanceTimersByTimeAsync(0);

    expect(getAlarmPlayback(app.device)).toBeNull();
  });

  it('disables a one-time alarm', async () => {
    const app = await launchRingingApp({ ...configuration, alarms: [buildAlarm({ repeat: 'once' })] });

    await app.completeHold();

    expect(app.state.alarms).toMatchObject([{ enabled: false }]);
    expect(listFiringTimes(app.device)).toEqual([]);
  });

  it('moves a weekdays alarm from Friday to Monday', async () => {
    const app = await launchAlarmApp({
      ...configuration,
      now: '2027-01-15T06:00',
      alarms: [buildAlarm({ repeat: 'weekdays' })],
    });
    await app.restartApp('2027-01-15T07:00:20');

    await app.completeHold();

    expect(listFiringTimes(app.device)[0]).toBe('2027-01-18T06:00:00Z');
  });

  it.each(['07:05', '09:00'])(
    'with full storage is neither ringing nor missed after a restart at %s',
    async (time) => {
      const app = await launchRingingApp(configuration);
      app.device.storage.isFull = true;

      await app.completeHold();
      await app.restartApp(`2027-01-11T${time}`);

      expect(app.state.recentSessions).toEqual([]);
    },
  );
});

describe('the wake result', () => {
  it('replaces Ringing in one update', async () => {
    const app = await launchRingingApp();

    const dismissal = app.completeHold();

    expect(app.state).toMatchObject({ ringing: null, wakeResult: { status: 'saving' } });
    await dismissal;
  });

  it('holds the saved photo', async () => {
    const app = await launchRingingApp({ alarms: [buildAlarm({ label: 'Gym' })] });

    await app.completeHold();

    expect(app.state.wakeResult).toMatchObject({
      status: 'saved',
      photo: { label: 'Gym', date: '2027-01-11' },
    });
  });

  it('reports a photo that could not be saved', async () => {
    const app = await launchRingingApp();
    app.device.storage.isFull = true;

    await app.completeHold();

    expect(app.state.wakeResult).toEqual({ status: 'failed' });
  });

  it('stays closed if it is closed while the photo is saving', async () => {
    const app = await launchRingingApp();

    await Promise.all([app.completeHold(), app.state.closeWakeResult()]);

    expect(app.state.wakeResult).toBeNull();
  });

  it('stays on screen until the app is behind the lock screen', async () => {
    const app = await launchRingingApp();
    await app.completeHold();
    jest.spyOn(app.device.lockScreen, 'setShowWhenLocked').mockImplementation(createPendingPromise);

    void app.state.closeWakeResult();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.device.lockScreen.setShowWhenLocked).toHaveBeenCalledWith(false);
    expect(app.state.wakeResult).not.toBeNull();
  });
});

describe('overlapping alarms', () => {
  async function ringTwoAlarms() {
    const app = await launchRingingApp({
      alarms: [
        buildAlarm({ label: 'Gym' }),
        buildAlarm({ id: 'alarm-2', minute: 2, label: 'Work', ringtoneId: 2, twoHand: true }),
      ],
      plan: 'lifetimeSvip',
    });
    await app.advanceTimeTo('2027-01-11T07:03');
    return app;
  }

  it('ring as the first alarm, with both labels and the stricter challenge', async () => {
    const app = await ringTwoAlarms();

    expect(app.state.ringing).toMatchObject({
      id: 'alarm-1_20270111T0700',
      ringtoneId: 1,
      labels: ['Gym', 'Work'],
      twoHand: true,
    });
  });

  it('are both dismissed by one V-sign', async () => {
    const app = await ringTwoAlarms();

    await app.completeHold();

    expect(app.listSessionStates()).toEqual(['dismissed', 'dismissed']);
  });

  it('leave one photo, even if the hold is reported twice', async () => {
    const app = await ringTwoAlarms();

    await Promise.all([app.completeHold(), app.completeHold()]);

    expect(app.countPhotos()).toBe(1);
  });

  it('in one minute take the stricter challenge, although they share a trigger', async () => {
    const alarms = [buildAlarm(), buildAlarm({ id: 'alarm-2', twoHand: true })];

    const app = await launchRingingApp({ alarms, plan: 'lifetimeSvip', platform: 'ios' });

    expect(app.state.ringing).toMatchObject({ twoHand: true });
  });

  it('both stay open for as long as their shared trigger rings', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(2, { minute: 0 }) });

    await app.restartApp('2027-01-11T07:30');

    expect(app.listSessionStates()).toEqual(['ringing', 'ringing']);
  });
});

describe('the emergency stop', () => {
  it('records the session as missed', async () => {
    const app = await launchRingingApp();

    await app.state.abandonRinging();

    expect(app.listSessionStates()).toEqual(['missed']);
  });

  it('saves no photo', async () => {
    const app = await launchRingingApp();

    await app.state.abandonRinging();

    expect(app.countPhotos()).toBe(0);
  });

  it('keeps Ringing on screen until the app is behind the lock screen', async () => {
    const app = await launchRingingApp();
    jest.spyOn(app.device.lockScreen, 'setShowWhenLocked').mockImplementation(createPendingPromise);

    void app.state.abandonRinging();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.device.lockScreen.setShowWhenLocked).toHaveBeenCalledWith(false);
    expect(app.state.ringing).not.toBeNull();
  });
});
