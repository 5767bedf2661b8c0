import { expect, type Page } from '@playwright/test';

import type { FakeServices } from '@/dev/FakeServices';
import { buildAlarm, seedAlarms } from '@/test/alarms';
import { seedFaceProfile } from '@/test/faces';
import { seedPlan } from '@/test/membership';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';
import { openSettings } from '../support/openSettings';
import { ringAlarm } from '../support/ringAlarm';

async function openAppWithAlarm(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openApp(page, (device) => {
    seedFaceProfile(device);
    seedAlarms(device, [buildAlarm({ label: 'Work' })]);
    prepareDevice?.(device);
  });
}

async function openRinging(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openAppWithAlarm(page, prepareDevice);
  await ringAlarm(page);
}

async function openRingingWithCameraFault(page: Page, fault: 'busy' | 'mountFails') {
  await openAppWithAlarm(page);
  await page.evaluate((cameraFault) => (window.device.camera.fault = cameraFault), fault);
  await ringAlarm(page);
}

test('ringing: starting', async ({ page }) => {
  await openAppWithAlarm(page);
  await page.evaluate(() => {
    window.device.recognizer.loadModels = () => new Promise(() => undefined);
  });

  await ringAlarm(page);

  await expect(page.getByText('Waking the camera…')).toBeVisible();
  await inspectScreen(page, 'ringing-starting');
});

for (const [scene, status, stateName] of [
  ['Nobody', 'Show your face', 'ringing-show-face'],
  ['Stranger', 'Not recognised', 'ringing-not-recognised'],
  ['Owner', 'Make a V', 'ringing-make-v'],
]) {
  test(`ringing: ${status}`, async ({ page }) => {
    await openRinging(page);

    await pressControl(page, scene, 'radio');

    await expect(page.getByRole('heading', { name: status })).toBeVisible();
    await inspectScreen(page, stateName);
  });
}

test('ringing: hold', async ({ page }) => {
  await openRinging(page);
  await page.getByText('Make a V').waitFor();

  await page.evaluate(() => {
    // Stops the monotonic clock part of the way through the hold.
    const getTimeMs = performance.now.bind(performance);
    const stopTimeMs = getTimeMs() + 800;
    performance.now = () => Math.min(getTimeMs(), stopTimeMs);
    window.device.camera.showScene('oneVSign');
  });

  await expect(page.getByText('Hold…')).toBeVisible();
  await inspectScreen(page, 'ringing-hold');
});

test('ringing: two-hand challenge with one V-sign', async ({ page }) => {
  await openRinging(page, (device) => {
    seedPlan(device, 'lifetimeSvip');
    seedAlarms(device, [buildAlarm({ label: 'Gym', avatarId: 4, twoHand: true })]);
  });

  await pressControl(page, 'One V', 'radio');

  await expect(page.getByText('Now a V with your other hand too')).toBeVisible();
  await inspectScreen(page, 'ringing-two-hand');
});

test('ringing: overlapping alarms with no face enrolled', async ({ page }) => {
  await openApp(page, (device) =>
    seedAlarms(device, [
      buildAlarm({ label: 'Early train to Leeds' }),
      buildAlarm({ id: 'alarm-2', label: 'Take the medicine' }),
    ]),
  );

  await ringAlarm(page);

  await expect(page.getByText("Anyone's V-sign counts")).toBeVisible();
  await inspectScreen(page, 'ringing-overlap-gesture-only');
});

test('ringing: test alarm', async ({ page }) => {
  await openSettings(page, seedFaceProfile);

  await pressControl(page, 'Ring a test alarm');
  await pressControl(page, 'Ring it');

  await expect(page.getByText('Test alarm · No photo')).toBeVisible();
  await inspectScreen(page, 'ringing-test-alarm');
});

for (const [status, title] of [
  ['undetermined', 'Let me see you'],
  ['blocked', 'Enable camera in Settings'],
] as const) {
  test(`ringing: camera permission ${status}`, async ({ page }) => {
    await openRinging(page, (device) => (device.permissions.statuses.camera = status));

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await inspectScreen(page, `ringing-camera-${status}`);
  });
}

test('ringing: camera in use', async ({ page }) => {
  await openRingingWithCameraFault(page, 'busy');

  await expect(page.getByText('Camera in use')).toBeVisible();
  await inspectScreen(page, 'ringing-camera-in-use');
});

test('ringing: camera failed, with the emergency stop', async ({ page }) => {
  await openRingingWithCameraFault(page, 'mountFails');

  await expect(page.getByText('Emergency stop')).toBeVisible();
  await inspectScreen(page, 'ringing-camera-failed');
});

test('ringing: model failed', async ({ page }) => {
  await openRinging(page);

  await page.evaluate(() => Object.assign(window.device.recognizer, { isFailing: true }));

  await expect(page.getByText("Your panda can't see you")).toBeVisible();
  await inspectScreen(page, 'ringing-model-failed');
});

test('ringing: emergency stop with a wrong sentence', async ({ page }) => {
  await openRingingWithCameraFault(page, 'mountFails');
  await pressControl(page, 'Emergency stop');

  await page.getByLabel('Type the sentence').fill('My eyes are wide shut');
  await pressControl(page, 'Stop alarm');

  await expect(page.getByText("That's not quite it")).toBeVisible();
  await inspectScreen(page, 'ringing-emergency-stop');
});
