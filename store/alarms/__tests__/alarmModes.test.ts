import { DeviceScheduler } from '@/services/device/scheduler/DeviceScheduler';
import { createAppStore } from '@/store/createAppStore';
import { AlarmApp, launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { listFiringTimes, setAlarmMode } from '@/test/alarmDevice';
import { buildAlarm, buildAlarms, buildDraft, getAlarmPlayback } from '@/test/alarms';

import { selectHasDroppedAlertsNotice } from '../selectors';

function listRequests(app: AlarmApp) {
  return app.scheduler.notifications.queue.listTriggers().map(({ payload }) => payload);
}

/** Lists `alertCount` UTC times, 30 s apart. */
function listSeriesTimes(firstTime: string, alertCount: number) {
  return Array.from({ length: alertCount }, (_, index) =>
    new Date(Date.parse(firstTime) + index * 30_000).toISOString().replace('.000', ''),
  );
}

describe.each(['android', 'ios'] as const)('notification mode on %s', (platform) => {
  const configuration = { platform, mode: 'notification' } as const;

  it('alerts every 30 s for 10 minutes', async () => {
    const app = await launchAlarmApp(configuration);

    expect(listFiringTimes(app.device)).toEqual(listSeriesTimes('2027-01-11T06:00:00Z', 20));
  });

  it('opens Ringing when the last alert launches the app', async () => {
    const app = await launchAlarmApp(configuration);

    await app.restartApp('2027-01-11T07:09:45');

    expect(app.state.ringing).toMatchObject({ time: { hour: 7, minute: 0 } });
  });

  it('ends an unanswered series as missed', async () => {
    const app = await launchAlarmApp(configuration);

    await app.restartApp('2027-01-11T09:00');

    expect(app.listSessionStates()).toEqual(['missed']);
  });

  it('opens Ringing from a notification that is tapped after the series has ended', async () => {
    const app = await launchAlarmApp(configuration);

    await app.restartApp('2027-01-11T07:12');

    expect(app.listSessionStates()).toEqual(['ringing']);
  });

  it("plans the next day's whole series after an unanswered one", async () => {
    const app = await launchAlarmApp(configuration);

    await app.restartApp('2027-01-11T09:00');

    expect(listFiringTimes(app.device)).toEqual(listSeriesTimes('2027-01-12T06:00:00Z', 20));
  });

  it('keeps the remaining 18 alerts while Ringing is open at 07:00:42', async () => {
    const app = await launchAlarmApp(configuration);

    await app.restartApp('2027-01-11T07:00:42');

    expect(listFiringTimes(app.device)).toEqual(
      expect.arrayContaining(listSeriesTimes('2027-01-11T06:01:00Z', 18)),
    );
  });

  it('cancels the rest of the series at the dismissal', async () => {
    const app = await launchAlarmApp(configuration);
    await app.restartApp('2027-01-11T07:00:42');

    await app.completeHold();

    expect(listFiringTimes(app.device)[0]).toBe('2027-01-12T06:00:00Z');
  });

  it('alerts beyond the series once Ringing has been seen', async () => {
    const app = await launchRingingApp(configuration);
    app.quitApp();

    await app.advanceTimeTo('2027-01-11T08:00');

    expect(getAlarmPlayback(app.device)).not.toBeNull();
  });

  it.each([
    [4, 5],
    [7, 1],
  ])('passes ISO weekday %i to expo-notifications as %i', async (isoWeekday, expected) => {
    const app = await launchAlarmApp({
      ...configuration,
      alarms: [buildAlarm({ repeat: 'custom', days: [isoWeekday] })],
    });

    expect(listRequests(app).map(({ trigger }) => trigger)).toContainEqual(
      expect.objectContaining({ type: 'weekly', weekday: expected, hour: 7, minute: 0 }),
    );
  });

  it('makes its notifications time-sensitive, with the ringtone as their sound', async () => {
    const app = await launchAlarmApp(configuration);

    expect(listRequests(app)[0].content).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'ringtone_1.wav',
    });
  });

  it('leaves a notice when a first notification does not fit', async () => {
    const alarms = buildAlarms(9, { repeat: 'weekdays' });

    const app = await launchAlarmApp({ ...configuration, alarms, plan: 'lifetimeVip' });

    expect(selectHasDroppedAlertsNotice(app.state)).toBe(true);
  });
});

describe.each([
  { from: 'system', to: 'notification' },
  { from: 'notification', to: 'system' },
] as const)('a permission change from $from to $to mode', ({ from, to }) => {
  it.each(['android', 'ios'] as const)('leaves one trigger at the due time on %s', async (platform) => {
    const app = await launchAlarmApp({ platform, mode: from });

    setAlarmMode(app.device, to);
    await app.state.refreshApp();

    const dueTriggers = app.scheduler
      .listPendingTriggers()
      .filter(({ firesAt }) => firesAt.getTime() === Date.parse('2027-01-11T07:00'));
    expect(dueTriggers).toMatchObject([{ mode: to }]);
  });

  it.each(['android', 'ios'] as const)('keeps an open session ringing on %s', async (platform) => {
    const app = await launchRingingApp({ platform, mode: from });
    await app.advanceTimeTo('2027-01-11T07:12');
    await app.stopFromLockScreen();

    setAlarmMode(app.device, to);
    await app.state.refreshApp();
    app.quitApp();
    await app.advanceTimeTo('2027-01-11T07:13');

    expect(getAlarmPlayback(app.device)).not.toBeNull();
  });
});

describe('Android', () => {
  it('plays notifications on the alarm stream', async () => {
    const app = await launchAlarmApp({ mode: 'notification' });
    const { channels, AndroidAudioUsage } = app.scheduler.notifications;

    expect(listRequests(app)[0].trigger).toMatchObject({ channelId: 'ringtone-1' });
    expect(channels.get('ringtone-1')).toMatchObject({
      sound: 'ringtone_1.wav',
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    });
  });

  it.each([
    [0.24, true],
    [0.25, false],
  ])('reports whether an alarm volume of %d is low: %s', async (volume, expected) => {
    const app = new AlarmApp();
    app.scheduler.systemAlarm.volume = volume;

    await app.launchApp();

    expect(app.state.isAlarmVolumeLow).toBe(expected);
  });
});

describe("AlarmKit's limit", () => {
  it.each([
    [2, 'saved'],
    [1, 'schedulingFailed'],
  ])('of %i triggers gives a second alarm the outcome %s', async (triggerLimit, status) => {
    const app = await launchAlarmApp({ platform: 'ios' });
    app.scheduler.systemAlarm.triggerLimit = triggerLimit;

    expect(await app.state.saveAlarm(buildDraft({ id: 'alarm-2', hour: 9 }))).toEqual({ status });
  });
});

test('a new process on Android schedules the listed notifications again, in case of a Force stop', async () => {
  const app = await launchAlarmApp({ platform: 'android', mode: 'notification' });
  const { systemAlarm, notifications } = app.scheduler;
  const scheduler = new DeviceScheduler('android', systemAlarm, notifications, app.device.clock);
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotificationAsync');

  await createAppStore({ ...app.device, scheduler })
    .getState()
    .loadApp();

  expect(scheduleNotification).toHaveBeenCalledTimes(20);
});
