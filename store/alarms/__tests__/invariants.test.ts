import fc from 'fast-check';

import { isSessionOpen } from '@/domain/ringing/ringSession';
import { type AlarmApp, launchAlarmApp } from '@/test/AlarmApp';
import { setAlarmMode } from '@/test/alarmDevice';
import { findInvariantViolations } from '@/test/alarmInvariants';
import { buildAlarm, buildDraft } from '@/test/alarms';

jest.setTimeout(180_000);

const alarmIds = fc.constantFrom('alarm-1', 'alarm-2', 'alarm-3');

// Few distinct times, so that alarms often coincide, overlap and meet the daylight-saving changes.
const timings = fc.record({
  hour: fc.constantFrom(2, 7, 23),
  minute: fc.constantFrom(0, 2, 55),
  repeat: fc.constantFrom('once', 'daily', 'weekdays', 'weekends', 'custom'),
  days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});

const steps = fc.oneof(
  { weight: 2, arbitrary: fc.record({ type: fc.constant('save'), alarmId: alarmIds, timing: timings }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom('enable', 'disable', 'delete'), alarmId: alarmIds }),
  },
  { weight: 6, arbitrary: fc.record({ type: fc.constantFrom('fire', 'fireWhileClosed', 'hold') }) },
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constantFrom('stop', 'stopWhileClosed', 'restart', 'abandon', 'test') }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('moveClock'),
      minutes: fc.constantFrom(-1500, -20, 1, 14, 90, 3000),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('changeZone'),
      zone: fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Kathmandu'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('changeMode'),
      mode: fc.constantFrom('system', 'notification'),
    }),
  },
);

type Step = typeof steps extends fc.Arbitrary<infer T> ? T : never;

async function applyStep(app: AlarmApp, step: Step) {
  switch (step.type) {
    case 'save':
      return app.state.saveAlarm(buildDraft({ id: step.alarmId, ...step.timing }));
    case 'enable':
    case 'disable':
      return app.state.setAlarmEnabled(step.alarmId, step.type === 'enable');
    case 'delete':
      return app.state.deleteAlarm(step.alarmId);
    case 'fire':
      app.scheduler.fireNextTrigger();
      return jest.advanceTimersByTimeAsync(0);
    case 'fireWhileClosed':
      app.quitApp();
      app.scheduler.fireNextTrigger();
      return app.launchApp();
    case 'stop':
      return app.stopFromLockScreen();
    case 'stopWhileClosed':
      app.quitApp();
      app.scheduler.fireNextTrigger();
      app.scheduler.stopFromLockScreen();
      return app.launchApp();
    case 'hold':
      return app.completeHold();
    case 'abandon':
      return app.state.abandonRinging();
    case 'test':
      return app.state.scheduleTestAlarm();
    case 'restart':
      return app.restartApp();
    case 'moveClock':
      return app.setClock(new Date(app.device.clock.getNow().getTime() + step.minutes * 60_000));
    case 'changeZone':
      return app.changeTimeZone(step.zone);
    case 'changeMode':
      setAlarmMode(app.device, step.mode);
      return app.state.refreshApp();
  }
}

it('holds the alarm invariants after every step of 1,000 random sequences', async () => {
  const setups = fc.record({
    configuration: fc.record({
      platform: fc.constantFrom('android', 'ios'),
      mode: fc.constantFrom('system', 'system', 'notification'),
    }),
    now: fc.constantFrom('2027-01-11T06:00', '2027-03-27T22:00', '2027-10-30T22:00'),
    initialTimings: fc.array(timings, { minLength: 1, maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(setups, fc.array(steps, { minLength: 3, maxLength: 8 }), async (setup, sequence) => {
      setTimeZone('Europe/Berlin');
      const alarms = setup.initialTimings.map((timing, index) =>
        buildAlarm({ id: `alarm-${index + 1}`, ...timing }),
      );
      const app = await launchAlarmApp({ ...setup.configuration, now: setup.now, alarms });
      const expectedDismissedIds: string[] = [];

      for (const step of sequence) {
        if (step.type === 'hold')
          expectedDismissedIds.push(...app.state.recentSessions.filter(isSessionOpen).map(({ id }) => id));
        await applyStep(app, step);

        expect(findInvariantViolations(app, expectedDismissedIds)).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
