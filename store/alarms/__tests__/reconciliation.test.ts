import { AlarmApp, launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm, getAlarmPlayback, seedAlarms } from '@/test/alarms';

describe('reconciliation', () => {
  describe.each([
    { change: 'deleted', alarms: [] },
    { change: 'disabled', alarms: [buildAlarm({ enabled: false })] },
    { change: 'moved to 09:00', alarms: [buildAlarm({ hour: 9 })] },
  ])('with a stale 07:00 trigger of an alarm that was $change', ({ alarms }) => {
    async function fireStaleTrigger() {
      const app = await launchAlarmApp();
      seedAlarms(app.device, alarms);
      await app.restartApp('2027-01-11T07:00:05');
      return app;
    }

    it('stops the sound', async () => {
      const app = await fireStaleTrigger();

      expect(getAlarmPlayback(app.device)).toBeNull();
    });

    it('starts no session', async () => {
      const app = await fireStaleTrigger();

      expect(app.state.recentSessions).toEqual([]);
    });
  });

  it('changes nothing in a background launch', async () => {
    const app = new AlarmApp();

    await app.launchInBackground();

    expect(listFiringTimes(app.device)).toEqual([]);
  });

  it.each(ALARM_CONFIGURATIONS)(
    'writes and schedules nothing on a second run on $platform in $mode mode',
    async (configuration) => {
      const app = await launchRingingApp(configuration);
      const spies = [
        jest.spyOn(app.device.storage, 'setItem'),
        jest.spyOn(app.scheduler, 'schedule'),
        jest.spyOn(app.scheduler, 'cancel'),
      ];

      await app.state.reconcileAlarms();

      spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
    },
  );
});
