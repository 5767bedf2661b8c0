import { expect, type Page } from '@playwright/test';

import { seedFaceProfile } from '@/test/faces';
import { seedPlan } from '@/test/membership';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { pressControl } from '../support/openApp';
import { openSettings } from '../support/openSettings';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('settings: free', async ({ page }) => {
  await openSettings(page, seedFaceProfile);

  await expect(page.getByText('See what VIP adds')).toBeVisible();
  await inspectScreen(page, 'settings-free');
});

test('settings: SVIP with no face enrolled', async ({ page }) => {
  await openSettings(page, (device) => seedPlan(device, 'lifetimeSvip'));

  await expect(page.getByText('Lifetime SVIP')).toBeVisible();
  await inspectScreen(page, 'settings-svip');
});

test('settings: permissions missing on Android', async ({ page }) => {
  await openSettings(page, (device) => {
    device.permissions.statuses = {
      alarms: 'blocked',
      backgroundActivity: 'blocked',
      camera: 'granted',
      fullScreenAlerts: 'blocked',
      notifications: 'denied',
      timeSensitiveAlerts: 'unsupported',
    };
  });

  await scrollToHeading(page, 'Will it ring?');

  await expect(page.getByText('Needed to ring on silent')).toBeVisible();
  await inspectScreen(page, 'settings-permissions-missing');
});

test('settings: test alarm without the camera', async ({ page }) => {
  await openSettings(page, (device) => (device.permissions.statuses.camera = 'blocked'));

  await pressControl(page, 'Ring a test alarm');

  await expect(page.getByText('Allow the camera first')).toBeVisible();
  await inspectScreen(page, 'settings-test-alarm-no-camera');
});

test('settings: test alarm failed', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => (window.device.scheduler.isSchedulingFailing = true));

  await pressControl(page, 'Ring a test alarm');
  await pressControl(page, 'Ring it');

  await expect(page.getByText("The test alarm couldn't be set")).toBeVisible();
  await inspectScreen(page, 'settings-test-alarm-failed');
});

for (const [stateName, controlNames, expectedText] of [
  ['test-alarm-dialog', ['Ring a test alarm'], 'It rings in 10 seconds'],
  ['test-alarm-set', ['Ring a test alarm', 'Ring it'], 'Test alarm set'],
  ['erase-dialog', ['Erase my face and photos'], 'Erase your face and photos?'],
  ['erased', ['Erase my face and photos', 'Erase them'], 'Your face and photos are erased'],
  ['privacy', [/^Privacy/], 'A new phone starts empty'],
  ['licenses', ['Licences'], 'MediaPipe Face Mesh'],
  ['license-text', ['Licences', /^MediaPipe Face Detection/], 'Copyright Google LLC'],
] as const) {
  test(`settings: ${stateName}`, async ({ page }) => {
    await openSettings(page, seedFaceProfile);

    for (const name of controlNames) await pressControl(page, name);

    await expect(page.getByText(expectedText)).toBeVisible();
    await inspectScreen(page, `settings-${stateName}`);
  });
}
