import { addLocalDays } from '@/domain/localDate';
import { launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm, buildSession, getAlarmPlayback } from '@/test/alarms';

import { selectMissedSessions } from '../selectors';

describe.each(ALARM_CONFIGURATIONS)('a phone that was off, on $platform in $mode mode', (configuration) => {
  it('records one missed session over two launches', async () => {
    const app = await launchAlarmApp({
      ...configuration,
      alarms: [buildAlarm({ label: 'Gym' })],
      now: '2027-01-11T06:30',
    });

    await app.restartPhone('2027-01-11T09:00');
    await app.restartApp();

    expect(selectMissedSessions(app.state)).toMatchObject([{ label: 'Gym', dueLocal: '2027-01-11T07:00' }]);
  });

  it('next rings on the following day', async () => {
    const app = await launchAlarmApp(configuration);

    await app.restartPhone('2027-01-11T09:00');

    expect(listFiringTimes(app.device)[0]).toBe('2027-01-12T06:00:00Z');
  });

  it('does not ring two hours late', async () => {
    const app = await launchAlarmApp(configuration);

    await app.restartPhone('2027-01-11T09:00');

    expect(getAlarmPlayback(app.device)).toBeNull();
  });

  it.each([
    ['07:15:00', 'ringing'],
    ['07:15:01', 'missed'],
  ])('finds the 07:00 alarm at %s %s', async (time, expected) => {
    const app = await launchAlarmApp(configuration);

    await app.restartPhone(`2027-01-11T${time}`);

    expect(app.listSessionStates()).toEqual([expected]);
  });
});

describe('a missed alarm', () => {
  it('is disabled if it was a one-time alarm', async () => {
    const app = await launchAlarmApp({ alarms: [buildAlarm({ repeat: 'once' })] });

    await app.restartPhone('2027-01-11T09:00');

    expect(app.state.alarms).toMatchObject([{ enabled: false }]);
  });

  it('follows from a force stop that removed the re-ring', async () => {
    const app = await launchRingingApp();

    await app.restartPhone('2027-01-11T09:00');

    expect(app.listSessionStates()).toEqual(['missed']);
  });

  it('is not named again once acknowledged', async () => {
    const app = await launchAlarmApp();
    await app.restartPhone('2027-01-11T09:00');

    await app.state.acknowledgeAlarmNotice('missed');
    await app.restartApp();

    expect(selectMissedSessions(app.state)).toEqual([]);
  });

  it('marks each day on which it was due, and no day off', async () => {
    const app = await launchAlarmApp({
      now: '2027-01-15T06:00',
      alarms: [buildAlarm({ repeat: 'weekdays' })],
    });

    await app.restartPhone('2027-01-18T09:00');

    expect(await app.state.readMissedDates('2027-01')).toEqual(['2027-01-15', '2027-01-18']);
  });

  it('is recorded for the last 31 days of a longer absence', async () => {
    const app = await launchAlarmApp();

    await app.restartPhone('2027-06-11T09:00');

    expect(selectMissedSessions(app.state)).toHaveLength(31);
  });

  it('rings after all if iOS fires it late', async () => {
    const app = await launchAlarmApp({ platform: 'ios' });
    await app.restartPhone('2027-01-11T07:20');
    const [{ alarmId, dueLocal }] = selectMissedSessions(app.state);
    const schedule = { type: 'local', dateTime: '2027-01-11T07:21' } as const;
    const alert = { title: 'Late', ringtoneId: 1 };
    app.quitApp();
    await app.scheduler.schedule({
      id: 'late',
      mode: 'system',
      alarmId,
      dueLocal,
      schedule,
      alert,
      requiredBy: [],
    });

    await app.restartApp('2027-01-11T07:21');

    expect(app.listSessionStates()).toEqual(['ringing']);
  });
});

describe("a session that is still open at its alarm's next occurrence", () => {
  it('is missed if iOS ended its re-ring unreported the day before', async () => {
    const app = await launchAlarmApp({ platform: 'ios' });
    app.quitApp();
    await app.advanceTimeTo('2027-01-11T07:00:12');
    await app.stopFromLockScreen();
    await app.advanceTimeTo('2027-01-11T07:01:20');
    app.scheduler.endAlertUnreported();

    await app.restartApp('2027-01-12T07:00:10');

    expect(app.listSessionStates()).toEqual(['missed', 'ringing']);
  });

  describe('because a notification repeated for two days', () => {
    async function dismissOnWednesday() {
      const app = await launchRingingApp({ platform: 'ios', mode: 'notification' });
      app.quitApp();
      await app.setClock('2027-01-13T07:00:10');
      await app.launchApp();
      await app.completeHold();
      return app;
    }

    it('marks the days that have no V-sign as missed', async () => {
      const app = await dismissOnWednesday();

      expect(await app.state.readMissedDates('2027-01')).toEqual(['2027-01-11', '2027-01-12']);
    });

    it('ends the repetition with one V-sign', async () => {
      const app = await dismissOnWednesday();

      expect(listFiringTimes(app.device)[0]).toBe('2027-01-14T06:00:00Z');
    });
  });
});

describe('a long history', () => {
  const sessions = Array.from({ length: 365 }, (_, dayIndex) =>
    buildSession({
      dueLocal: `${addLocalDays('2026-01-01', dayIndex)}T07:00`,
      state: dayIndex === 40 ? 'missed' : 'dismissed',
    }),
  );

  it('keeps the missed dates of an old month', async () => {
    const app = await launchAlarmApp({ sessions });

    await app.restartApp();

    expect(await app.state.readMissedDates('2026-02')).toEqual(['2026-02-10']);
  });

  it('leaves a launch only the latest 100 sessions to read', async () => {
    const app = await launchAlarmApp({ sessions });
    const getItem = jest.spyOn(app.device.storage, 'getItem');

    await app.restartApp();

    expect(app.state.recentSessions).toHaveLength(100);
    expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining('sessions/'));
  });
});
