import { createMembership, SLOW_RESPONSE_MS } from '@/dev/FakeBilling';
import { FREE_MEMBERSHIP } from '@/domain/membership/entitlement';
import { buildAlarm, buildAlarms, seedAlarms } from '@/test/alarms';
import { createDevice, launchStore } from '@/test/device';
import {
  buildAnnualEntitlement,
  buildEntitlement,
  seedOfflineEntitlement,
  seedPlan,
} from '@/test/membership';

import { selectFeatureAccess } from '../membershipSlice';

test('launch does not wait for a slow store', async () => {
  const device = createDevice();
  device.billing.outcome = 'slow';

  const { getState } = await launchStore(device);

  expect(getState().isLoaded).toBe(true);
});

test('launch applies a plan that was bought on another device', async () => {
  const device = createDevice();
  device.billing.membership = createMembership('lifetimeVip', device.clock.getNow());

  const { getState } = await launchStore(device);

  expect(getState().entitlement).toMatchObject({ tier: 'vip', lastChecked: '2027-01-11T05:00:00.000Z' });
});

test.each(['unreachable', 'refuse'] as const)(
  'the outcome "%s" keeps the cached entitlement',
  async (outcome) => {
    const device = createDevice();
    const cachedEntitlement = buildEntitlement('annualVip');
    seedOfflineEntitlement(device, cachedEntitlement);
    device.billing.outcome = outcome;

    const { getState } = await launchStore(device);

    expect(getState().entitlement).toEqual(cachedEntitlement);
  },
);

test('a refund found on foreground disables the alarms beyond the free limit', async () => {
  const device = createDevice();
  seedPlan(device, 'lifetimeVip');
  seedAlarms(device, buildAlarms(4));
  const { getState } = await launchStore(device);

  device.billing.membership = FREE_MEMBERSHIP;
  device.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().alarms.map(({ enabled }) => enabled)).toEqual([true, true, true, false]);
});

test('a response requested before a purchase does not undo it', async () => {
  const device = createDevice();
  device.billing.outcome = 'slow';
  const { getState } = await launchStore(device);

  device.billing.outcome = 'succeed';
  await getState().buyProduct('lifetimeVip');
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(getState().entitlement.tier).toBe('vip');
});

describe('a launch long after the cached annual plan expired', () => {
  function createExpiredDevice() {
    const device = createDevice('2028-03-01T06:00');
    seedOfflineEntitlement(device, buildEntitlement('annualVip'));
    seedAlarms(device, buildAlarms(4));
    return device;
  }

  function createRenewedDevice() {
    const device = createExpiredDevice();
    device.billing.membership = createMembership('annualVip', new Date('2028-01-01T12:00'));
    device.billing.outcome = 'slow';
    return device;
  }

  it('disables no alarm if the store then reports a renewal', async () => {
    const { getState } = await launchStore(createRenewedDevice());

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(getState().alarms.map(({ enabled }) => enabled)).toEqual([true, true, true, true]);
  });

  it('disables no alarm if a second refresh overlaps the first', async () => {
    const device = createRenewedDevice();
    const { getState } = await launchStore(device);
    await jest.advanceTimersByTimeAsync(1000);

    device.lifecycle.enterForeground();
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(getState().alarms.map(({ enabled }) => enabled)).toEqual([true, true, true, true]);
  });

  it('disables the alarms beyond the free limit if the store confirms the expiry', async () => {
    const device = createExpiredDevice();
    device.billing.outcome = 'slow';
    const { getState } = await launchStore(device);

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(getState().alarms.map(({ enabled }) => enabled)).toEqual([true, true, true, false]);
  });

  it('disables the alarms beyond the free limit if the store is unreachable', async () => {
    const { getState } = await launchStore(createExpiredDevice());

    expect(getState().alarms.map(({ enabled }) => enabled)).toEqual([true, true, true, false]);
  });
});

test('a return to the foreground long after a renewal disables no alarm', async () => {
  const device = createDevice();
  seedPlan(device, 'annualVip');
  seedAlarms(device, buildAlarms(4));
  const { getState } = await launchStore(device);
  device.lifecycle.enterBackground();
  device.clock.setTime(new Date('2028-01-20T12:00'));
  device.billing.membership = createMembership('annualVip', new Date('2028-01-11T06:00'));
  device.billing.outcome = 'slow';

  device.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(getState().alarms.map(({ enabled }) => enabled)).toEqual([true, true, true, true]);
});

describe('an annual plan that expires at 06:00 and has not renewed', () => {
  function createSubscribedDevice(now: string) {
    const device = createDevice(now);
    const entitlement = buildAnnualEntitlement({
      expiresAt: '2027-01-11T06:00',
      lastChecked: '2027-01-10T22:00',
    });
    seedOfflineEntitlement(device, entitlement);
    device.billing.membership = entitlement;
    return device;
  }

  it('reschedules with the default ringtone once the store confirms the expiry', async () => {
    const device = createSubscribedDevice('2027-01-11T06:30');
    device.billing.outcome = 'succeed';
    seedAlarms(device, [buildAlarm({ ringtoneId: 3 })]);

    await launchStore(device);

    expect(device.scheduler.listPendingTriggers()).toMatchObject([{ ringtoneId: 1 }]);
  });

  it('keeps its grace period if the response was requested before the expiry', async () => {
    const device = createSubscribedDevice('2027-01-11T05:59:58');
    device.billing.outcome = 'slow';
    const { getState } = await launchStore(device);

    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(selectFeatureAccess(getState()).tier).toBe('vip');
  });
});
