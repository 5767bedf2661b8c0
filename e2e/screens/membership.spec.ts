import { expect, type Page } from '@playwright/test';

import type { BillingOutcome } from '@/dev/FakeBilling';
import type { FakeServices } from '@/dev/FakeServices';
import { buildAlarms, seedAlarms } from '@/test/alarms';
import {
  buildAnnualEntitlement,
  seedOfflineEntitlement,
  seedPlan,
  seedUnrestoredPlan,
} from '@/test/membership';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';
import { openSettings } from '../support/openSettings';

async function openMembership(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openSettings(page, prepareDevice);
  await pressControl(page, /^Membership/);
}

function setBillingOutcome(page: Page, outcome: BillingOutcome) {
  return page.evaluate((value) => (window.device.billing.outcome = value), outcome);
}

/** An inspection outlasts the `slow` outcome, so these calls never settle. */
function suspendBilling(page: Page) {
  return page.evaluate(() => {
    const { billing } = window.device;
    billing.buy = billing.getProducts = () => new Promise<never>(() => undefined);
  });
}

test('membership: free', async ({ page }) => {
  await openMembership(page);

  await expect(page.getByText('Buy VIP · £5.99 a year')).toBeVisible();
  await inspectScreen(page, 'membership-free');
});

test('membership: opened from a locked feature', async ({ page }) => {
  await openApp(page, (device) => seedAlarms(device, buildAlarms(3)));

  await pressControl(page, 'Add alarm');

  await expect(page.getByText('Unlimited alarms, with VIP')).toBeVisible();
  await inspectScreen(page, 'membership-locked-feature');
});

for (const [productId, stateName, expectedText] of [
  ['annualVip', 'annual', 'It renews each year'],
  ['lifetimeVip', 'upgrade', 'Upgrade · £6.00'],
  ['lifetimeSvip', 'svip', 'You have it all'],
] as const) {
  test(`membership: ${stateName}`, async ({ page }) => {
    await openMembership(page, (device) => seedPlan(device, productId));

    await expect(page.getByText(expectedText)).toBeVisible();
    await inspectScreen(page, `membership-${stateName}`);
  });
}

for (const [lastChecked, stateName, expectedText] of [
  ['2027-01-19T12:00', 'grace-period', "The store hasn't confirmed your renewal"],
  ['2027-01-21T12:00', 'expired', 'come back when you join again'],
]) {
  test(`membership: ${stateName}`, async ({ page }) => {
    const entitlement = buildAnnualEntitlement({ expiresAt: '2027-01-20T12:00', lastChecked });
    await openMembership(page, (device) => seedOfflineEntitlement(device, entitlement));

    await expect(page.getByText(expectedText)).toBeVisible();
    await inspectScreen(page, `membership-${stateName}`);
  });
}

test('membership: loading prices', async ({ page }) => {
  await openSettings(page);
  await suspendBilling(page);

  await pressControl(page, /^Membership/);

  await expect(page.getByText('Loading prices…')).toBeVisible();
  await inspectScreen(page, 'membership-loading');
});

test('membership: store unreachable', async ({ page }) => {
  await openMembership(page, (device) => (device.billing.outcome = 'unreachable'));

  await expect(page.getByText("Can't reach the store")).toBeVisible();
  await inspectScreen(page, 'membership-unreachable');
});

test('membership: purchase pending', async ({ page }) => {
  await openMembership(page);
  await pressControl(page, /^SVIP/, 'radio');
  await suspendBilling(page);

  await pressControl(page, /^Buy/);

  await expect(page.getByText('Buying…')).toBeVisible();
  await inspectScreen(page, 'membership-purchase-pending');
});

for (const [outcome, stateName, expectedText] of [
  ['succeed', 'purchase-succeeded', 'Welcome to VIP!'],
  ['refuse', 'purchase-refused', "The purchase didn't go through"],
  ['unreachable', 'purchase-unreachable', "The store didn't answer"],
] as const) {
  test(`membership: ${stateName}`, async ({ page }) => {
    await openMembership(page);
    await pressControl(page, /^VIP, lifetime/, 'radio');
    await setBillingOutcome(page, outcome);

    await pressControl(page, /^Buy/);

    await expect(page.getByText(expectedText)).toBeVisible();
    await inspectScreen(page, `membership-${stateName}`);
  });
}

test('membership: subscription replaced', async ({ page }) => {
  await openMembership(page, (device) => seedPlan(device, 'annualVip'));

  await pressControl(page, /^SVIP/, 'radio');
  await pressControl(page, /^Buy/);

  await expect(page.getByText('One last thing')).toBeVisible();
  await inspectScreen(page, 'membership-subscription-replaced');
});

test('membership: restored', async ({ page }) => {
  await openMembership(page, (device) => seedUnrestoredPlan(device, 'lifetimeSvip'));

  await pressControl(page, 'Restore purchases');

  await expect(page.getByText('Welcome back!')).toBeVisible();
  await inspectScreen(page, 'membership-restored');
});

test('membership: nothing to restore', async ({ page }) => {
  await openMembership(page);

  await pressControl(page, 'Restore purchases');

  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await inspectScreen(page, 'membership-nothing-to-restore');
});
