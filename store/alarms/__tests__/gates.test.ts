import { AlarmApp, launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { buildAlarm, buildAlarms, buildDraft } from '@/test/alarms';
import { buildAnnualEntitlement, seedPlan } from '@/test/membership';

import { ENTITLEMENT_COLLECTION } from '../../membershipSlice';
import { selectDisabledAlarms } from '../selectors';

/** The store has confirmed the expiry, so no grace period follows it. */
function buildExpiringVip(expiresAt: string) {
  return buildAnnualEntitlement({ expiresAt, lastChecked: expiresAt });
}

async function renewMembership(app: AlarmApp) {
  seedPlan(app.device, 'annualVip');
  await app.restartApp();
}

function listEnabledIds(app: AlarmApp) {
  return app.state.alarms.filter(({ enabled }) => enabled).map(({ id }) => id);
}

describe('the free tier', () => {
  it('accepts a third alarm and refuses an overlapping fourth', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(2) });

    const outcomes = await Promise.all(
      ['third', 'fourth'].map((id) => app.state.saveAlarm(buildDraft({ id }))),
    );

    expect(outcomes).toEqual([{ status: 'saved' }, { status: 'limitReached' }]);
  });

  it('accepts an edit at the limit', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(3) });

    expect(await app.state.saveAlarm(buildDraft({ hour: 9 }))).toEqual({ status: 'saved' });
  });

  it.each([
    [{ avatarId: 2 }, 'avatars'],
    [{ ringtoneId: 2 }, 'ringtones'],
    [{ twoHand: true }, 'twoHand'],
  ])('refuses %j', async (choice, feature) => {
    const app = await launchAlarmApp();

    expect(await app.state.saveAlarm(buildDraft(choice))).toEqual({ status: 'featureLocked', feature });
  });

  it('keeps the expired choices of an edited alarm', async () => {
    const choices = { avatarId: 5, ringtoneId: 3, twoHand: true };
    const app = await launchAlarmApp({ alarms: [buildAlarm(choices)] });

    await app.state.saveAlarm(buildDraft({ ...choices, hour: 9 }));

    expect(app.state.alarms).toMatchObject([{ ...choices, hour: 9 }]);
  });

  it('rings with the defaults in place of expired choices', async () => {
    const app = await launchRingingApp({
      alarms: [buildAlarm({ avatarId: 5, ringtoneId: 3, twoHand: true })],
    });

    expect(app.state.ringing).toMatchObject({ avatarId: 1, ringtoneId: 1, twoHand: false });
  });
});

describe('a downgrade', () => {
  it('keeps enabled alarms first, then the oldest', async () => {
    const [oldest, ...others] = buildAlarms(5);

    const app = await launchAlarmApp({ alarms: [{ ...oldest, enabled: false }, ...others] });

    expect(listEnabledIds(app)).toEqual(['alarm-2', 'alarm-3', 'alarm-4']);
  });

  it('names the alarms that it switched off, also after a restart', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(4) });

    await app.restartApp();

    expect(selectDisabledAlarms(app.state, 'downgrade')).toMatchObject([{ id: 'alarm-4' }]);
  });

  it('does not repeat an acknowledged notice', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(4) });

    await app.state.acknowledgeAlarmNotice('downgrade');
    await app.restartApp();

    expect(selectDisabledAlarms(app.state, 'downgrade')).toEqual([]);
  });

  it('keeps an alarm beyond the limit locked when another is switched off', async () => {
    const [oldest, ...others] = buildAlarms(4);
    const app = await launchAlarmApp({ alarms: [{ ...oldest, enabled: false }, ...others] });

    await app.state.setAlarmEnabled('alarm-4', false);

    expect(await app.state.setAlarmEnabled('alarm-1', true)).toEqual({ status: 'limitReached' });
  });

  it('unlocks an alarm when another is deleted', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(4) });

    await app.state.deleteAlarm('alarm-1');

    expect(app.state.alarms.map(({ isOverLimit }) => isOverLimit)).toEqual([false, false, false]);
  });

  it('reschedules with the default ringtone at expiry', async () => {
    const app = await launchAlarmApp({
      alarms: [buildAlarm({ ringtoneId: 3 })],
      offlineEntitlement: buildExpiringVip('2027-01-11T06:01'),
    });

    await app.advanceTimeTo('2027-01-11T06:01');

    expect(app.scheduler.listPendingTriggers()).toMatchObject([{ ringtoneId: 1 }]);
  });

  it('does not follow from an unreadable entitlement', async () => {
    const app = new AlarmApp({ alarms: buildAlarms(4, { ringtoneId: 3 }) });
    app.device.billing.outcome = 'unreachable';
    app.device.storage.values.set(ENTITLEMENT_COLLECTION.key, '{"version":1,"rec');

    await app.launchApp();

    expect(app.scheduler.listPendingTriggers().map(({ ringtoneId }) => ringtoneId)).toEqual([3, 3, 3, 3]);
  });
});

describe('an expiry while the app is closed', () => {
  async function ringFourthAlarm() {
    const alarms = [
      ...buildAlarms(3, { hour: 9 }),
      buildAlarm({ id: 'newest', createdAt: '2027-01-05T12:00:00.000Z' }),
    ];
    const app = await launchAlarmApp({ alarms, offlineEntitlement: buildExpiringVip('2027-01-11T06:30') });
    await app.restartApp('2027-01-11T07:00:10');
    return app;
  }

  it('switches nothing off while an alarm rings', async () => {
    const app = await ringFourthAlarm();

    expect(app.listSessionStates()).toEqual(['ringing']);
    expect(listEnabledIds(app)).toHaveLength(4);
  });

  it('downgrades after the dismissal', async () => {
    const app = await ringFourthAlarm();

    await app.completeHold();

    expect(listEnabledIds(app)).toEqual(['alarm-1', 'alarm-2', 'alarm-3']);
  });
});

describe('a renewal', () => {
  it('restores the saved ringtone', async () => {
    const app = await launchAlarmApp({ alarms: [buildAlarm({ ringtoneId: 3 })] });

    await renewMembership(app);

    expect(app.scheduler.listPendingTriggers()).toMatchObject([{ ringtoneId: 3 }]);
  });

  it('unlocks the alarms beyond the limit', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(4) });

    await renewMembership(app);

    expect(await app.state.setAlarmEnabled('alarm-4', true)).toEqual({ status: 'saved' });
  });
});
