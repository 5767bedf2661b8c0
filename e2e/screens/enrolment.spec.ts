import { expect, type Page } from '@playwright/test';

import type { FakeServices } from '@/dev/FakeServices';
import { seedSettings } from '@/test/device';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';

async function openEnrolment(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openApp(page, (device) => {
    seedSettings(device, { onboardingDone: false, onboardingStep: 'enrolment' });
    prepareDevice?.(device);
  });
}

/** Stops the monotonic clock, so that no second sample comes due. */
async function takeFirstSample(page: Page) {
  await page.evaluate(() => {
    const stopTimeMs = performance.now();
    performance.now = () => stopTimeMs;
  });
  await pressControl(page, 'Start');
  await page.getByText('1 of 5').waitFor();
}

test('enrolment: ready', async ({ page }) => {
  await openEnrolment(page);

  await expect(page.getByText('Take off any glasses')).toBeVisible();
  await inspectScreen(page, 'enrolment-ready');
});

test('enrolment: sampling', async ({ page }) => {
  await openEnrolment(page);

  await takeFirstSample(page);

  await expect(page.getByText('Turn a little left')).toBeVisible();
  await inspectScreen(page, 'enrolment-sampling');
});

test('enrolment: another person', async ({ page }) => {
  await openEnrolment(page);
  await takeFirstSample(page);

  await pressControl(page, 'Stranger', 'radio');

  await expect(page.getByText('Is that still you?')).toBeVisible();
  await inspectScreen(page, 'enrolment-person-changed');
});

test('enrolment: saved', async ({ page }) => {
  await openEnrolment(page);

  await pressControl(page, 'Start');

  await expect(page.getByText('Nice to meet you!')).toBeVisible();
  await inspectScreen(page, 'enrolment-saved');
});

test('enrolment: camera permission blocked', async ({ page }) => {
  await openEnrolment(page, (device) => (device.permissions.statuses.camera = 'blocked'));

  await expect(page.getByText('Enable camera in Settings')).toBeVisible();
  await inspectScreen(page, 'enrolment-camera-blocked');
});

test('enrolment: camera failed', async ({ page }) => {
  await openEnrolment(page);

  await page.evaluate(() => (window.device.camera.fault = 'captureFails'));

  await expect(page.getByText("The camera isn't working")).toBeVisible();
  await inspectScreen(page, 'enrolment-camera-failed');
});
