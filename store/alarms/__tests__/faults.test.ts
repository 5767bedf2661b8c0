import { type AlarmApp, launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { findInvariantViolations } from '@/test/alarmInvariants';
import { buildAlarm, buildDraft, getAlarmPlayback } from '@/test/alarms';
import { FAULT_KINDS, forEachFault, getSchedulerTarget, getStorageTarget } from '@/test/faultInjection';

import type { AlarmOutcome } from '../AlarmsSlice';

// Both platforms make the same scheduler calls in notification mode.
const CASES = ALARM_CONFIGURATIONS.filter(
  ({ platform, mode }) => platform === 'ios' || mode === 'system',
).flatMap((configuration) => FAULT_KINDS.map((kind) => ({ ...configuration, kind })));

const ALARMS = [buildAlarm(), buildAlarm({ id: 'alarm-2', hour: 8, enabled: false })];
const INITIAL_SUMMARY = '7 on, 8 off';

const EDITS: [string, (app: AlarmApp) => Promise<AlarmOutcome>, string][] = [
  ['creating', (app) => app.state.saveAlarm(buildDraft({ id: 'alarm-3', hour: 9 })), '7 on, 8 off, 9 on'],
  ['editing', (app) => app.state.saveAlarm(buildDraft({ hour: 9 })), '8 off, 9 on'],
  ['enabling', (app) => app.state.setAlarmEnabled('alarm-2', true), '7 on, 8 on'],
  ['disabling', (app) => app.state.setAlarmEnabled('alarm-1', false), '7 off, 8 off'],
  ['deleting', (app) => app.state.deleteAlarm('alarm-1'), '8 off'],
];

function listTargets({ device }: AlarmApp) {
  return [getStorageTarget(device), getSchedulerTarget(device)];
}

/** An alarm that is off behind a scheduling notice counts as on: the user has been told. */
function summarizeAlarms(app: AlarmApp) {
  return app.state.alarms
    .map(({ hour, enabled, disabledReason }) => `${hour} ${enabled || disabledReason ? 'on' : 'off'}`)
    .join(', ');
}

describe.each(CASES)('a $kind at each call, on $platform in $mode mode', ({ kind, ...configuration }) => {
  it.each(EDITS)(
    'applies %s an alarm wholly, or not at all and says so',
    async (_title, editAlarms, expectedSummary) => {
      await forEachFault(kind, async (runWithFault) => {
        const app = await launchAlarmApp({ ...configuration, alarms: ALARMS });

        const outcome = await runWithFault(listTargets(app), () => editAlarms(app));
        const isReportedAsDone = outcome?.status === 'saved' && app.state.toast === null;
        const violations = isReportedAsDone ? findInvariantViolations(app) : [];
        await app.restartApp();

        expect(isReportedAsDone ? [expectedSummary] : [expectedSummary, INITIAL_SUMMARY]).toContain(
          summarizeAlarms(app),
        );
        expect([...violations, ...findInvariantViolations(app)]).toEqual([]);
      });
    },
  );

  it('opens Ringing at launch', async () => {
    await forEachFault(kind, async (runWithFault) => {
      const app = await launchAlarmApp(configuration);
      app.quitApp();
      await app.advanceTimeTo('2027-01-11T07:00:05');

      await runWithFault(listTargets(app), () => app.launchApp());
      await (kind === 'restart' ? app.restartApp() : app.state.reconcileAlarms());

      expect(app.listSessionStates()).toEqual(['ringing']);
      expect(findInvariantViolations(app)).toEqual([]);
    });
  });

  it.each([
    ['a V-sign', (app: AlarmApp) => app.completeHold()],
    ['the emergency stop', (app: AlarmApp) => app.state.abandonRinging()],
  ])('lets %s end the ring and keeps the next one', async (_title, endRinging) => {
    await forEachFault(kind, async (runWithFault) => {
      const app = await launchRingingApp(configuration);

      await runWithFault(listTargets(app), () => endRinging(app));
      await app.restartApp();
      // A restart before anything was recorded is the only fault that needs a second attempt.
      if (kind === 'restart') await endRinging(app);

      expect(app.state.ringing).toBeNull();
      expect(getAlarmPlayback(app.device)).toBeNull();
      expect(listFiringTimes(app.device)[0]).toBe('2027-01-12T06:00:00Z');
    });
  });

  it('records a missed alarm exactly once', async () => {
    await forEachFault(kind, async (runWithFault) => {
      const app = await launchAlarmApp({ ...configuration, alarms: [buildAlarm({ repeat: 'once' })] });
      app.quitApp();
      await app.setClock('2027-01-11T09:00');

      await runWithFault(listTargets(app), () => app.launchApp());
      await app.restartApp();

      expect(app.listSessionStates()).toEqual(['missed']);
    });
  });

  it('leaves nothing of a test alarm behind', async () => {
    await forEachFault(kind, async (runWithFault) => {
      const app = await launchAlarmApp({ ...configuration, alarms: [] });

      await runWithFault(listTargets(app), () => app.state.scheduleTestAlarm());
      app.quitApp();
      await app.setClock('2027-01-11T06:00:15');
      await app.launchApp();
      await app.completeHold();

      expect(app.state.recentSessions).toEqual([]);
      expect(listFiringTimes(app.device)).toEqual([]);
    });
  });
});
