import { expect } from '@playwright/test';

import { seedPlan } from '@/test/membership';

import { test } from '../support/fixtures';
import { pressControl } from '../support/openApp';
import { openSettings } from '../support/openSettings';

test('an upgrade survives an offline restart', async ({ page }) => {
  await openSettings(page, (device) => seedPlan(device, 'lifetimeVip'));
  await pressControl(page, /^Membership/);
  await pressControl(page, /^Upgrade/);
  await pressControl(page, 'Done');

  await page.evaluate(() => (window.device.billing.outcome = 'unreachable'));
  await page.reload();
  await pressControl(page, 'Settings', 'tab');

  await expect(page.getByRole('main').getByText('Lifetime SVIP')).toBeVisible();
});

test('a test alarm rings until a V-sign stops it', async ({ page }) => {
  await openSettings(page);
  await pressControl(page, 'Ring a test alarm');
  await pressControl(page, 'Ring it');

  await pressControl(page, 'One V', 'radio');

  await expect(page.getByRole('tab', { name: 'Alarms' })).toBeVisible();
});

test('a double tap on "Erase my face and photos" does not answer its confirmation', async ({ page }) => {
  await openSettings(page);

  await page.getByRole('button', { name: 'Erase my face and photos' }).dblclick({ delay: 50 });

  await expect(page.getByText('Erase your face and photos?')).toBeVisible();
});
