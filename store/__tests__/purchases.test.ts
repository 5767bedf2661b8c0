import { UnavailableBilling } from '@/services/device/UnavailableBilling';
import { buildAlarm, seedAlarms } from '@/test/alarms';
import { createDevice, launchStore } from '@/test/device';
import { buildEntitlement, seedOfflineEntitlement, seedPlan, seedUnrestoredPlan } from '@/test/membership';

describe('buyProduct', () => {
  it('keeps the plan across an offline restart', async () => {
    const device = createDevice();
    const firstLaunch = await launchStore(device);
    await firstLaunch.getState().buyProduct('annualVip');
    await jest.advanceTimersByTimeAsync(0);

    firstLaunch.quitApp();
    device.billing.outcome = 'unreachable';
    const { getState } = await launchStore(device);

    expect(getState().entitlement).toMatchObject({ tier: 'vip', expiresAt: '2028-01-11T05:00:00.000Z' });
  });

  it('buys once when two calls overlap', async () => {
    const device = createDevice();
    const { getState } = await launchStore(device);

    await Promise.all([getState().buyProduct('lifetimeVip'), getState().buyProduct('lifetimeVip')]);

    expect(device.billing.purchasedProductIds).toEqual(['lifetimeVip']);
  });

  it.each([
    ['annualVip', 'annualVip'],
    ['svipUpgrade', 'annualVip'],
    ['lifetimeSvip', 'lifetimeVip'],
    ['lifetimeVip', 'lifetimeSvip'],
  ] as const)('does not sell %s to an owner of %s', async (productId, ownedId) => {
    const device = createDevice();
    seedPlan(device, ownedId);
    const { getState } = await launchStore(device);

    expect(await getState().buyProduct(productId)).toBe('ignored');
  });

  it('reschedules alarms with their saved ringtone', async () => {
    const device = createDevice();
    seedAlarms(device, [buildAlarm({ ringtoneId: 3 })]);
    const { getState } = await launchStore(device);

    await getState().buyProduct('annualVip');
    await jest.advanceTimersByTimeAsync(0);

    expect(device.scheduler.listPendingTriggers()).toMatchObject([{ ringtoneId: 3 }]);
  });

  it.each(['cancel', 'unreachable', 'refuse'] as const)(
    'keeps the entitlement after "%s"',
    async (outcome) => {
      const device = createDevice();
      const cachedEntitlement = buildEntitlement('annualVip');
      seedOfflineEntitlement(device, cachedEntitlement);
      const { getState } = await launchStore(device);
      device.billing.outcome = outcome;

      await getState().buyProduct('lifetimeSvip');

      expect(getState().entitlement).toEqual(cachedEntitlement);
    },
  );
});

describe('a purchase with storage full', () => {
  async function buyWithFullStorage() {
    const device = createDevice();
    const { getState } = await launchStore(device);
    device.storage.isFull = true;
    await getState().buyProduct('lifetimeSvip');
    return getState;
  }

  it('takes effect', async () => {
    const getState = await buyWithFullStorage();

    expect(getState().entitlement.tier).toBe('svip');
  });

  it('is not undone by rereading the older cache', async () => {
    const getState = await buyWithFullStorage();

    await getState().loadEntitlement();

    expect(getState().entitlement.tier).toBe('svip');
  });
});

describe('restorePurchases', () => {
  it('finds nothing to restore in an expired subscription', async () => {
    const device = createDevice('2025-06-01T12:00');
    seedUnrestoredPlan(device, 'annualVip');
    device.clock.setTime(new Date('2027-01-11T06:00'));
    const { getState } = await launchStore(device);

    expect(await getState().restorePurchases()).toBe('nothingToRestore');
  });

  it.each(['unreachable', 'refuse'] as const)('keeps the entitlement after "%s"', async (outcome) => {
    const device = createDevice();
    const cachedEntitlement = buildEntitlement('lifetimeVip');
    seedOfflineEntitlement(device, cachedEntitlement);
    const { getState } = await launchStore(device);
    device.billing.outcome = outcome;

    await getState().restorePurchases();

    expect(getState().entitlement).toEqual(cachedEntitlement);
  });
});

test('a build with no store grants no tier', async () => {
  const device = Object.assign(createDevice(), { billing: new UnavailableBilling() });
  const { getState } = await launchStore(device);

  await getState().buyProduct('lifetimeSvip');
  await getState().restorePurchases();

  expect(getState().entitlement.tier).toBe('free');
});
