import { launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { getAlarmPlayback } from '@/test/alarms';

describe.each(ALARM_CONFIGURATIONS)('on $platform in $mode mode', (configuration) => {
  it('rings at 07:00 after a reboot at 03:00, with the app closed', async () => {
    const app = await launchAlarmApp({ ...configuration, now: '2027-01-11T03:00' });
    app.quitApp();
    app.scheduler.powerOff();
    app.scheduler.powerOn();

    await app.advanceTimeTo('2027-01-11T07:00');

    expect(getAlarmPlayback(app.device)).not.toBeNull();
  });

  it('rings by 07:01:08 after the app is quit on Ringing at 07:00:08', async () => {
    const app = await launchAlarmApp(configuration);
    await app.restartApp('2027-01-11T07:00:05');
    await app.scheduler.postponeReRing();
    await app.advanceTimeTo('2027-01-11T07:00:08');

    app.quitApp();
    app.scheduler.endAlertUnreported();
    await app.advanceTimeTo('2027-01-11T07:01:08');

    expect(getAlarmPlayback(app.device)).not.toBeNull();
  });

  it('rings by 07:01:15 after the alert is stopped or cleared at 07:00:15', async () => {
    const app = await launchAlarmApp(configuration);
    app.quitApp();
    await app.advanceTimeTo('2027-01-11T07:00:15');

    await app.stopFromLockScreen();
    await app.advanceTimeTo('2027-01-11T07:01:15');

    expect(getAlarmPlayback(app.device)).not.toBeNull();
  });

  it('reopens Ringing when a camera permission change terminates the app 20 minutes later', async () => {
    const app = await launchAlarmApp(configuration);
    app.device.permissions.statuses.camera = 'blocked';
    await app.restartApp('2027-01-11T07:00:05');
    await app.scheduler.postponeReRing();
    app.device.lifecycle.enterBackground();
    await app.advanceTimeTo('2027-01-11T07:20');

    app.device.permissions.statuses.camera = 'granted';
    await app.restartApp();

    expect(app.listSessionStates()).toEqual(['ringing']);
  });
});

describe('a reboot while ringing', () => {
  it('resumes the sound on Android, with the app closed', async () => {
    const app = await launchRingingApp();
    app.quitApp();
    app.scheduler.powerOff();
    await app.advanceTimeTo('2027-01-11T07:03');

    app.scheduler.powerOn();

    expect(getAlarmPlayback(app.device)).not.toBeNull();
  });

  it('leaves the 07:10 backup pending on iOS', async () => {
    const app = await launchAlarmApp({ platform: 'ios' });
    app.quitApp();
    await app.advanceTimeTo('2027-01-11T07:00:10');
    app.scheduler.powerOff();
    await app.advanceTimeTo('2027-01-11T07:03');

    app.scheduler.powerOn();

    expect(listFiringTimes(app.device)[0]).toBe('2027-01-11T06:10:00Z');
  });
});
