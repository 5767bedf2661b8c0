import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '@/dev/FakeBilling';
import type { FakeServices } from '@/dev/FakeServices';
import { createDevice } from '@/test/device';
import {
  buildAnnualEntitlement,
  seedOfflineEntitlement,
  seedPlan,
  seedUnrestoredPlan,
} from '@/test/membership';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

async function openMembership(device: FakeServices) {
  await renderApp(device);
  await pressControl('Settings', 'tab');
  await pressControl(/^Membership/);
}

function listPlanLabels() {
  return screen.queryAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

test('acceptance 10: a lifetime VIP is offered only the upgrade, at the difference price', async () => {
  const device = createDevice();
  seedPlan(device, 'lifetimeVip');

  await openMembership(device);

  expect(listPlanLabels()).toEqual(['Upgrade to SVIP, pay only the difference, £6.00']);
});

test('acceptance 11: Restore returns the prior tier after a reinstall', async () => {
  const device = createDevice();
  seedUnrestoredPlan(device, 'lifetimeSvip');
  await openMembership(device);

  await pressControl('Restore purchases');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: /^Membership: Lifetime SVIP/ })).toBeOnTheScreen();
});

describe('the plans', () => {
  it('show the prices that the store reports', async () => {
    await openMembership(createDevice());

    expect(listPlanLabels()).toEqual([
      'VIP, per year, £5.99',
      'VIP, lifetime, £11.99',
      'SVIP, lifetime, £17.99',
    ]);
  });

  it('are not offered to an owner of SVIP', async () => {
    const device = createDevice();
    seedPlan(device, 'lifetimeSvip');

    await openMembership(device);

    expect(screen.getByText('You have it all')).toBeOnTheScreen();
    expect(listPlanLabels()).toEqual([]);
  });

  it('load on a retry after the store was unreachable', async () => {
    const device = createDevice();
    device.billing.outcome = 'unreachable';
    await openMembership(device);

    device.billing.outcome = 'succeed';
    await pressControl('Try again');

    expect(listPlanLabels()).toHaveLength(3);
  });

  it('open with the one that unlocks the tapped feature selected', async () => {
    await renderApp(createDevice());
    await pressControl('Calendar', 'tab');

    await pressControl(/^Monthly collage/);

    expect(screen.getByRole('radio', { name: /^SVIP/ })).toBeChecked();
  });
});

test.each([
  ['Paid until 20 Jan 2027', '2027-01-20T12:00', '2027-01-09T12:00'],
  ['Go online by 17 Jan 2027', '2027-01-10T12:00', '2027-01-09T12:00'],
  ['VIP ended on 10 Jan 2027', '2027-01-10T12:00', '2027-01-10T13:00'],
])('an annual plan reads "%s"', async (expectedText, expiresAt, lastChecked) => {
  const device = createDevice();
  seedOfflineEntitlement(device, buildAnnualEntitlement({ expiresAt, lastChecked }));

  await openMembership(device);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a transaction', () => {
  it.each([
    [/^Buy/, 'succeed', 'Welcome to VIP!'],
    [/^Buy/, 'unreachable', "The store didn't answer"],
    [/^Buy/, 'refuse', "The purchase didn't go through"],
    [/^Restore/, 'succeed', 'Nothing to restore'],
    [/^Restore/, 'refuse', "Your purchases couldn't be restored"],
  ] as const)('started by %s with the outcome "%s" shows "%s"', async (buttonName, outcome, expectedText) => {
    const device = createDevice();
    await openMembership(device);
    device.billing.outcome = outcome;

    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns silently to the plans when cancelled', async () => {
    const device = createDevice();
    device.billing.outcome = 'cancel';
    await openMembership(device);

    await pressControl(/^Buy/);

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
    expect(screen.queryByText('OK')).not.toBeOnTheScreen();
  });

  it('shows progress and disables the buttons while the store is slow', async () => {
    const device = createDevice();
    await openMembership(device);
    device.billing.outcome = 'slow';

    await pressControl(/^Buy/);

    expect(screen.getByRole('button', { name: 'Buying…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  it('reports its outcome in a toast if the screen was closed first', async () => {
    const device = createDevice();
    await openMembership(device);
    device.billing.outcome = 'slow';
    await pressControl(/^Buy/);

    await pressControl('Close');
    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText('Your plan is ready. Enjoy!')).toBeOnTheScreen();
  });

  it('reminds a subscriber who buys a lifetime plan to cancel the subscription', async () => {
    const device = createDevice();
    seedPlan(device, 'annualVip');
    await openMembership(device);

    await pressControl(/^Buy/);

    expect(screen.getByText(/^Cancel your yearly VIP/)).toBeOnTheScreen();
  });
});
