import { launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm } from '@/test/alarms';

describe.each(ALARM_CONFIGURATIONS)('on $platform in $mode mode', (configuration) => {
  it('rings at 03:30 when the clocks skip 02:30', async () => {
    const alarms = [buildAlarm({ hour: 2, minute: 30 })];
    const app = await launchAlarmApp({ ...configuration, now: '2027-03-27T23:00', alarms });

    await app.restartApp('2027-03-28T03:30');

    expect(app.state.recentSessions).toMatchObject([
      { state: 'ringing', firedAt: '2027-03-28T01:30:00.000Z' },
    ]);
  });

  it('rings once when the clocks repeat 02:30', async () => {
    const alarms = [buildAlarm({ hour: 2, minute: 30 })];
    const app = await launchAlarmApp({ ...configuration, now: '2027-10-30T23:00', alarms });
    await app.restartApp('2027-10-31T00:31Z');

    await app.completeHold();

    expect(listFiringTimes(app.device)[0]).toBe('2027-11-01T01:30:00Z');
  });

  it('rings by a clock that was set forward', async () => {
    const app = await launchAlarmApp({
      ...configuration,
      now: '2027-01-11T08:00',
      alarms: [buildAlarm({ hour: 10 })],
    });

    await app.setClock('2027-01-11T09:58');
    await jest.advanceTimersByTimeAsync(120_000);

    expect(app.listSessionStates()).toEqual(['ringing']);
  });

  it.each(['daily', 'once'] as const)('keeps the local time of a %s alarm in a new zone', async (repeat) => {
    const app = await launchAlarmApp({ ...configuration, alarms: [buildAlarm({ repeat })] });

    await app.changeTimeZone('America/New_York');

    expect(listFiringTimes(app.device)[0]).toBe('2027-01-11T12:00:00Z');
  });

  it('keeps ringing when the clock is set back', async () => {
    const app = await launchRingingApp(configuration);

    await app.setClock('2027-01-11T05:00');

    expect(app.listSessionStates()).toEqual(['ringing']);
  });

  it('keeps ringing when the clock is set forward after a lock-screen stop', async () => {
    const app = await launchRingingApp(configuration);
    await app.stopFromLockScreen();

    await app.setClock('2027-01-11T08:00');

    expect(app.state.ringing).not.toBeNull();
  });

  it('withdraws the missed sessions of a clock that was wrongly ahead', async () => {
    const app = await launchAlarmApp(configuration);
    await app.setClock('2027-01-14T12:00');

    await app.setClock('2027-01-11T06:01');

    expect(app.state.recentSessions).toEqual([]);
    expect(listFiringTimes(app.device)[0]).toBe('2027-01-11T06:00:00Z');
  });

  it('asks for no second V-sign when the clock returns to a dismissed occurrence', async () => {
    const app = await launchRingingApp(configuration);
    await app.completeHold();

    await app.setClock('2027-01-11T06:59');
    await app.advanceTimeTo('2027-01-11T07:00:30');

    expect(app.listSessionStates()).toEqual(['dismissed']);
  });

  it('dismisses a 23:59 alarm after midnight in the same session', async () => {
    const app = await launchAlarmApp({ ...configuration, alarms: [buildAlarm({ hour: 23, minute: 59 })] });
    await app.restartApp('2027-01-12T00:01');

    await app.completeHold();

    expect(app.state.wakeResult).toMatchObject({
      photo: { sessionId: 'alarm-1_20270111T2359', date: '2027-01-12' },
    });
  });
});
