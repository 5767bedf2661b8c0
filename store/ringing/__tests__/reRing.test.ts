import { launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm, getAlarmPlayback } from '@/test/alarms';

describe.each(['android', 'ios'] as const)('a lock-screen stop on %s', (platform) => {
  async function stopAlarmWhileClosed(times: string[]) {
    const app = await launchAlarmApp({ platform, alarms: [buildAlarm({ repeat: 'once' })] });
    app.quitApp();
    for (const time of times) {
      await app.advanceTimeTo(`2027-01-11T${time}`);
      await app.stopFromLockScreen();
    }
    return app;
  }

  it.each([
    ['07:01:11.999', null],
    ['07:01:12.000', { ringtoneId: 1, volume: 1 }],
  ])('at 07:00:12 leaves the playback at %s as %j, with the app closed', async (time, expected) => {
    const app = await stopAlarmWhileClosed(['07:00:12']);

    await app.advanceTimeTo(`2027-01-11T${time}`);

    expect(getAlarmPlayback(app.device)).toEqual(expected);
  });

  it('makes the session snoozedBySwipe', async () => {
    const app = await stopAlarmWhileClosed(['07:00:12']);

    await app.launchApp();

    expect(app.listSessionStates()).toEqual(['snoozedBySwipe']);
  });

  it('counts each re-ring in one session', async () => {
    const app = await stopAlarmWhileClosed(['07:00:12', '07:01:20']);

    await app.restartApp('2027-01-11T07:02:20');

    expect(app.state.recentSessions).toMatchObject([{ state: 'ringing', reRingCount: 2 }]);
  });

  it('at 07:01:20, the second, sets the re-ring to 07:02:20', async () => {
    const app = await stopAlarmWhileClosed(['07:00:12', '07:01:20']);

    expect(listFiringTimes(app.device)).toContain('2027-01-11T06:02:20Z');
  });

  it('does not keep a V-sign at 07:02:30 from disabling the one-time alarm', async () => {
    const app = await stopAlarmWhileClosed(['07:00:12', '07:01:20']);
    await app.restartApp('2027-01-11T07:02:30');

    await app.completeHold();

    expect(app.state.alarms).toMatchObject([{ enabled: false, systemAlarmIds: [] }]);
  });

  it('has no cap', async () => {
    const app = await stopAlarmWhileClosed(Array.from({ length: 50 }, (_, index) => `07:${index + 10}:05`));

    await app.launchApp();

    expect(app.state.recentSessions).toMatchObject([{ state: 'snoozedBySwipe', reRingCount: 50 }]);
  });

  it('is ignored after the V-sign', async () => {
    const app = await launchRingingApp({ platform, alarms: [buildAlarm({ repeat: 'once' })] });
    await app.completeHold();

    await app.stopFromLockScreen();

    expect(listFiringTimes(app.device)).toEqual([]);
  });

  it('leaves a one-time alarm enabled', async () => {
    const app = await stopAlarmWhileClosed(['07:00:12']);

    await app.launchApp();

    expect(app.state.alarms).toMatchObject([{ enabled: true }]);
  });
});

describe.each(ALARM_CONFIGURATIONS)('on $platform in $mode mode', (configuration) => {
  it("holds tomorrow's trigger before today's dismissal", async () => {
    const app = await launchRingingApp(configuration);

    expect(listFiringTimes(app.device)).toContain('2027-01-12T06:00:00Z');
  });

  it('does not silence a one-time alarm by opening the app', async () => {
    const app = await launchAlarmApp({ ...configuration, alarms: [buildAlarm({ repeat: 'once' })] });

    await app.restartApp('2027-01-11T07:00:05');

    expect(getAlarmPlayback(app.device)).not.toBeNull();
  });
});

describe('on Android', () => {
  it.each(['notifications', 'camera'] as const)(
    'shows Ringing at launch without the %s permission',
    async (kind) => {
      const app = await launchAlarmApp();
      app.device.permissions.statuses[kind] = 'blocked';

      await app.restartApp('2027-01-11T07:00:05');

      expect(app.state.ringing).not.toBeNull();
    },
  );
});

describe('when iOS skips the stop intent', () => {
  it('alerts again after 2 and 10 minutes', async () => {
    const app = await launchAlarmApp({ platform: 'ios', alarms: [buildAlarm({ repeat: 'once' })] });
    app.quitApp();
    await app.advanceTimeTo('2027-01-11T07:00:10');

    app.scheduler.endAlertUnreported();

    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T06:02:00Z', '2027-01-11T06:10:00Z']);
  });

  it.each([
    ['07:16', 'snoozedBySwipe'],
    ['07:17', 'missed'],
  ])('of the 07:01 re-ring, a launch at %s finds the session %s', async (time, expected) => {
    const app = await launchRingingApp({ platform: 'ios' });
    app.quitApp();
    await app.stopFromLockScreen();
    await app.advanceTimeTo('2027-01-11T07:01');
    app.scheduler.endAlertUnreported();

    await app.restartApp(`2027-01-11T${time}`);

    expect(app.listSessionStates()).toEqual([expected]);
  });
});
