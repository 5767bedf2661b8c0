import { expect, type Page } from '@playwright/test';

import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { buildAlarm, seedAlarms } from '@/test/alarms';
import { seedSettings } from '@/test/device';
import { seedPlan } from '@/test/membership';
import { seedPhotos } from '@/test/photos';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';
import { ringAlarm } from '../support/ringAlarm';

async function openRinging(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openApp(page, (device) => {
    seedAlarms(device, [buildAlarm()]);
    prepareDevice?.(device);
  });
  await ringAlarm(page);
}

test('photo result: the first morning', async ({ page }) => {
  await openRinging(page);

  await pressControl(page, 'One V', 'radio');

  await expect(page.getByText('1-day streak')).toBeVisible();
  await inspectScreen(page, 'photo-result-first');
});

test('photo result: a frame and a best streak', async ({ page }) => {
  await openRinging(page, (device) => {
    seedPlan(device, 'lifetimeSvip');
    seedSettings(device, { frameId: 1 });
    seedPhotos(device, buildDailyPhotos('2027-01-21', 11));
  });

  await pressControl(page, 'One V', 'radio');

  await expect(page.getByText('Your best yet')).toBeVisible();
  await inspectScreen(page, 'photo-result-framed');
});

test('photo result: while saving', async ({ page }) => {
  await openRinging(page);
  await page.evaluate(() => {
    window.device.photoFiles.importFile = () => new Promise(() => undefined);
  });

  await pressControl(page, 'One V', 'radio');

  await expect(page.getByText('Saving your photo…')).toBeVisible();
  await inspectScreen(page, 'photo-result-saving');
});

test('photo result: full storage', async ({ page }) => {
  await openRinging(page);
  await page.evaluate(() => (window.device.photoFiles.isFull = true));

  await pressControl(page, 'One V', 'radio');

  await expect(page.getByText("Your photo couldn't be saved")).toBeVisible();
  await inspectScreen(page, 'photo-result-failed');
});
