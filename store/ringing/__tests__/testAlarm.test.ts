import { launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { getAlarmPlayback } from '@/test/alarms';

describe.each(ALARM_CONFIGURATIONS)('a test alarm on $platform in $mode mode', (configuration) => {
  async function ringTestAlarm() {
    const app = await launchAlarmApp(configuration);
    await app.state.scheduleTestAlarm();
    await app.restartApp('2027-01-11T06:00:10');
    return app;
  }

  it('rings through the scheduler after 10 s, also if the app was closed', async () => {
    const app = await ringTestAlarm();

    expect(getAlarmPlayback(app.device)).not.toBeNull();
    expect(app.state.ringing).toMatchObject({ isTest: true });
  });

  it('records nothing', async () => {
    const app = await ringTestAlarm();

    await app.completeHold();

    expect(app.state).toMatchObject({ ringing: null, wakeResult: null, recentSessions: [] });
    expect(app.countPhotos()).toBe(0);
  });

  it('can ring again in the same minute', async () => {
    const app = await ringTestAlarm();
    await app.completeHold();

    await app.state.scheduleTestAlarm();
    await app.advanceTimeTo('2027-01-11T06:00:20');

    expect(app.state.ringing).toMatchObject({ isTest: true });
  });
});

describe('scheduleTestAlarm', () => {
  it('replaces a pending test alarm', async () => {
    const app = await launchAlarmApp({ alarms: [] });
    await app.state.scheduleTestAlarm();
    await app.advanceTimeTo('2027-01-11T06:00:02');

    await app.state.scheduleTestAlarm();

    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T05:00:12Z']);
  });

  it('reports a scheduling failure', async () => {
    const app = await launchAlarmApp();
    app.scheduler.isSchedulingFailing = true;

    expect(await app.state.scheduleTestAlarm()).toBe('schedulingFailed');
  });

  it('reports a failure when neither alarms nor notifications are permitted', async () => {
    const app = await launchAlarmApp({ mode: 'notification' });
    app.device.permissions.statuses.notifications = 'blocked';
    await app.state.refreshApp();

    expect(await app.state.scheduleTestAlarm()).toBe('schedulingFailed');
  });

  it('is refused while an alarm rings', async () => {
    const app = await launchRingingApp();

    expect(await app.state.scheduleTestAlarm()).toBe('ringing');
  });

  it('gives the photo to a real alarm that joins it', async () => {
    const app = await launchAlarmApp({ now: '2027-01-11T06:59:30' });
    await app.state.scheduleTestAlarm();
    await app.advanceTimeTo('2027-01-11T07:00');

    await app.completeHold();

    expect(app.state.wakeResult).toMatchObject({ photo: { sessionId: 'alarm-1_20270111T0700', label: '' } });
  });
});
