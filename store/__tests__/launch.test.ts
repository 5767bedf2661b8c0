import { AlarmApp, launchAlarmApp } from '@/test/AlarmApp';
import { getAlarmPlayback } from '@/test/alarms';
import { createPendingPromise } from '@/test/faultInjection';

import { SETTINGS_COLLECTION } from '../settingsSlice';

/** Returns the closed app at `time`, after its 07:00 alarm has fired. */
async function fireAlarmWhileClosed(time: string, options?: Parameters<typeof launchAlarmApp>[0]) {
  const app = await launchAlarmApp(options);
  app.quitApp();
  await app.advanceTimeTo(`2027-01-11T${time}`);
  return app;
}

describe('a background launch by the iOS stop intent', () => {
  async function launchByStopIntent() {
    const app = await fireAlarmWhileClosed('07:00:12', { platform: 'ios' });
    await app.stopFromLockScreen();
    await app.launchInBackground();
    return app;
  }

  it('shows no screen, because Home would precede Ringing', async () => {
    const app = await launchByStopIntent();

    expect(app.state.isLoaded).toBe(false);
  });

  it('opens Ringing once the app is in the foreground', async () => {
    const app = await launchByStopIntent();

    app.device.lifecycle.enterForeground();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.state).toMatchObject({ isLoaded: true, ringing: { time: { hour: 7, minute: 0 } } });
  });
});

describe('a native call that never settles', () => {
  it.each(['capabilities', 'getSnapshot', 'schedule'] as const)(
    'to %s delays the first screen by 2 s',
    async (methodName) => {
      const app = new AlarmApp();
      jest.spyOn(app.scheduler, methodName).mockImplementation(createPendingPromise);
      await app.launchApp();

      await jest.advanceTimersByTimeAsync(2000);

      expect(app.state.isLoaded).toBe(true);
    },
  );

  it.each(['capabilities', 'getSnapshot', 'scheduleReRing'] as const)(
    'to %s does not keep Ringing closed',
    async (methodName) => {
      const app = await fireAlarmWhileClosed('07:00:05');
      jest.spyOn(app.scheduler, methodName).mockImplementation(createPendingPromise);
      await app.launchApp();

      await app.advanceTimeTo('2027-01-11T07:00:15');

      expect(app.state).toMatchObject({ isLoaded: true, ringing: expect.anything() });
    },
  );

  it.each(['getItem', 'setItem'] as const)(
    'to %s does not keep a V-sign from stopping the alarm',
    async (methodName) => {
      const app = await fireAlarmWhileClosed('07:00:05');
      jest.spyOn(app.device.storage, methodName).mockImplementation(createPendingPromise);
      await app.launchApp();
      await app.advanceTimeTo('2027-01-11T07:02');

      void app.completeHold();
      await jest.advanceTimersByTimeAsync(0);

      expect(app.state.isLoaded).toBe(true);
      expect(getAlarmPlayback(app.device)).toBeNull();
    },
  );

  it('to completeSessions does not lose the photo', async () => {
    const app = await fireAlarmWhileClosed('07:00:05');
    await app.launchApp();
    jest.spyOn(app.scheduler, 'completeSessions').mockImplementation(createPendingPromise);

    void app.completeHold();
    await app.advanceTimeTo('2027-01-11T07:00:15');

    expect(app.countPhotos()).toBe(1);
  });
});

test('a system alarm that has rung for 20 minutes opens Ringing while notifications cannot be listed', async () => {
  const app = await fireAlarmWhileClosed('07:20');
  jest
    .spyOn(app.scheduler.notifications, 'getAllScheduledNotificationsAsync')
    .mockRejectedValue(new Error('Injected failure'));

  await app.launchApp();

  expect(app.listSessionStates()).toEqual(['ringing']);
});

test('rereading unreadable settings during a reconciliation in notification mode disables no alarm', async () => {
  const app = new AlarmApp({ platform: 'ios', mode: 'notification' });
  app.device.storage.values.set(SETTINGS_COLLECTION.key, '{"version":2}');
  await app.launchApp();
  const snapshot = await app.scheduler.getSnapshot();
  jest.spyOn(app.scheduler, 'getSnapshot').mockImplementationOnce(async () => {
    await app.state.loadSettings();
    return snapshot;
  });

  await app.state.reconcileAlarms();

  expect(app.state.alarms).toMatchObject([{ enabled: true }]);
});
