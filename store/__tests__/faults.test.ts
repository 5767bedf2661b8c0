import type { FakeServices } from '@/dev/FakeServices';
import { AlarmApp } from '@/test/AlarmApp';
import { findInvariantViolations } from '@/test/alarmInvariants';
import { buildAlarm, buildSession, seedAlarms, seedSessions } from '@/test/alarms';
import { buildSignatures, seedFaceProfile } from '@/test/faces';
import { FAULT_KINDS, forEachFault, getSchedulerTarget, getStorageTarget } from '@/test/faultInjection';
import { seedPlan, seedUnrestoredPlan } from '@/test/membership';
import { seedOnboarding } from '@/test/onboarding';

import type { AppState } from '../AppState';

// The actions on alarms and photos have their own fault tests, beside their slices.

interface UserAction {
  name: string;
  prepareDevice?: (device: FakeServices) => void;
  runAction: (state: AppState) => Promise<unknown>;
  selectValue: (state: AppState) => unknown;
  expectedValue: unknown;
}

const ACTIONS: UserAction[] = [
  {
    name: 'enrolling another face',
    prepareDevice: seedFaceProfile,
    runAction: (state) => state.saveFaceProfile(buildSignatures('stranger')),
    selectValue: (state) => state.faceProfile?.signatures,
    expectedValue: buildSignatures('stranger'),
  },
  {
    name: 'erasing the face',
    prepareDevice: seedFaceProfile,
    runAction: (state) => state.eraseFaceProfile(),
    selectValue: (state) => state.faceProfile,
    expectedValue: null,
  },
  {
    name: 'choosing a frame',
    prepareDevice: (device) => seedPlan(device, 'lifetimeSvip'),
    runAction: (state) => state.chooseFrame(2),
    selectValue: (state) => state.settings.frameId,
    expectedValue: 2,
  },
  {
    name: 'buying a plan',
    runAction: (state) => state.buyProduct('lifetimeVip'),
    selectValue: (state) => state.entitlement.tier,
    expectedValue: 'vip',
  },
  {
    name: 'restoring a plan',
    prepareDevice: (device) => seedUnrestoredPlan(device, 'lifetimeSvip'),
    runAction: (state) => state.restorePurchases(),
    selectValue: (state) => state.entitlement.tier,
    expectedValue: 'svip',
  },
  {
    name: 'granting the alarm permission',
    prepareDevice: (device) => seedOnboarding(device, 'alarms'),
    runAction: (state) => state.requestPermission('alarms'),
    selectValue: (state) => state.settings.alarmMode,
    expectedValue: 'system',
  },
  {
    name: 'finishing onboarding',
    prepareDevice: (device) => seedOnboarding(device, 'enrolment'),
    runAction: (state) => state.updateSettings({ onboardingDone: true }),
    selectValue: (state) => state.settings.onboardingDone,
    expectedValue: true,
  },
  {
    name: 'continuing without an invalid alarm',
    prepareDevice: (device) => seedAlarms(device, [buildAlarm(), buildAlarm({ id: 'invalid', hour: 24 })]),
    runAction: (state) => state.quarantineInvalidRecords(),
    selectValue: (state) => state.unreadableCollections.length,
    expectedValue: 0,
  },
];

/** The alarm has a paid ringtone, so a change of plan reschedules it. */
async function launchPreparedApp(prepareDevice: UserAction['prepareDevice']) {
  const app = new AlarmApp({ alarms: [buildAlarm({ ringtoneId: 3 })] });
  prepareDevice?.(app.device);
  await app.launchApp();
  return { app, targets: [getStorageTarget(app.device), getSchedulerTarget(app.device)] };
}

describe.each(FAULT_KINDS)('with one %s at any call', (kind) => {
  describe.each(ACTIONS)('$name', ({ prepareDevice, runAction, selectValue, expectedValue }) => {
    it('applies wholly, or not at all and says so', () =>
      forEachFault(kind, async (runWithFault) => {
        const { app, targets } = await launchPreparedApp(prepareDevice);
        const initialValue = selectValue(app.state);

        await runWithFault(targets, () => runAction(app.state));
        const isReportedAsDone = kind !== 'restart' && app.state.toast === null;
        await app.restartApp();

        const allowedValues = isReportedAsDone ? [expectedValue] : [expectedValue, initialValue];
        expect(allowedValues).toContainEqual(selectValue(app.state));
      }));

    it('keeps the alarm and its triggers consistent', () =>
      forEachFault(kind, async (runWithFault) => {
        const { app, targets } = await launchPreparedApp(prepareDevice);

        await runWithFault(targets, () => runAction(app.state));
        await app.restartApp();

        expect(app.state.alarms).toMatchObject([{ id: 'alarm-1' }]);
        expect(findInvariantViolations(app)).toEqual([]);
      }));
  });

  it('acknowledging a missed alarm keeps its date on the calendar', () =>
    forEachFault(kind, async (runWithFault) => {
      const session = buildSession({ dueLocal: '2027-01-10T07:00', state: 'missed' });
      const { app, targets } = await launchPreparedApp((device) => seedSessions(device, [session]));

      await runWithFault(targets, () => app.state.acknowledgeAlarmNotice('missed'));
      await app.restartApp();

      expect(await app.state.readMissedDates('2027-01')).toEqual(['2027-01-10']);
    }));
});
