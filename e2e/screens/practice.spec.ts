import { expect, type Page } from '@playwright/test';

import type { FakeServices } from '@/dev/FakeServices';
import { seedFaceProfile } from '@/test/faces';
import { seedPlan } from '@/test/membership';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';

async function openPractice(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openApp(page, (device) => {
    seedFaceProfile(device);
    prepareDevice?.(device);
  });
  await pressControl(page, 'Practice');
}

test('practice: one hand, with two hands locked', async ({ page }) => {
  await openPractice(page);

  await expect(page.getByText('Make a V')).toBeVisible();
  await inspectScreen(page, 'practice');
});

test('practice: two hands', async ({ page }) => {
  await openPractice(page, (device) => seedPlan(device, 'lifetimeSvip'));

  await pressControl(page, 'Try two hands');
  await pressControl(page, 'One V', 'radio');

  await expect(page.getByText('Now a V with your other hand too')).toBeVisible();
  await inspectScreen(page, 'practice-two-hand');
});

test('practice: success', async ({ page }) => {
  await openPractice(page);

  await pressControl(page, 'One V', 'radio');

  await expect(page.getByText("You've got it!")).toBeVisible();
  await inspectScreen(page, 'practice-success');
});

test('practice: camera permission denied', async ({ page }) => {
  await openPractice(page, (device) => (device.permissions.statuses.camera = 'denied'));

  await expect(page.getByRole('heading', { name: 'Let me see you' })).toBeVisible();
  await inspectScreen(page, 'practice-camera-denied');
});
