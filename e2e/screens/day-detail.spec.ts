import { expect, type Page } from '@playwright/test';

import type { FakeServices } from '@/dev/FakeServices';
import { seedSettings } from '@/test/device';
import { seedPlan } from '@/test/membership';
import { seedPhotos } from '@/test/photos';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { pressControl } from '../support/openApp';
import { JANUARY_PHOTOS, openCalendar } from '../support/photos';

async function openDay(page: Page, dayName: RegExp, prepareDevice?: (device: FakeServices) => void) {
  await openCalendar(page, (device) => {
    seedPhotos(device, JANUARY_PHOTOS);
    prepareDevice?.(device);
  });
  await pressControl(page, dayName);
}

function openDayAsVip(page: Page) {
  return openDay(page, /^Friday 15/, (device) => seedPlan(device, 'lifetimeVip'));
}

test('day detail: the album locked', async ({ page }) => {
  await openDay(page, /^Wednesday 13/);

  await expect(page.getByText('7:06 AM', { exact: true })).toBeVisible();
  await inspectScreen(page, 'day-detail-free');
});

test('day detail: two framed photos', async ({ page }) => {
  await openDay(page, /^Saturday 16/, (device) => {
    seedPlan(device, 'lifetimeSvip');
    seedSettings(device, { frameId: 2 });
  });

  await pressControl(page, 'Next photo');

  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await inspectScreen(page, 'day-detail-framed');
});

test('day detail: a missing file', async ({ page }) => {
  await openDay(page, /^Friday 15/, (device) => device.photoFiles.files.clear());

  await expect(page.getByText('no longer on your phone')).toBeVisible();
  await inspectScreen(page, 'day-detail-missing');
});

test('day detail: confirming a deletion that shortens the streak', async ({ page }) => {
  await openDay(page, /^Friday 15/);

  await pressControl(page, 'Delete photo');

  await expect(page.getByText('12-day streak will drop to 7 days')).toBeVisible();
  await inspectScreen(page, 'day-detail-delete');
});

test('day detail: after a deletion', async ({ page }) => {
  await openDay(page, /^Saturday 16/);

  await pressControl(page, 'Delete photo');
  await pressControl(page, 'Delete');

  await expect(page.getByText('Photo deleted.')).toBeVisible();
  await inspectScreen(page, 'day-detail-deleted');
});

test('album: while saving', async ({ page }) => {
  await openDayAsVip(page);
  await page.evaluate(() => {
    window.device.album.saveFile = () => new Promise(() => undefined);
  });

  await pressControl(page, 'Save to album');

  await expect(page.getByText('Saving…')).toBeVisible();
  await inspectScreen(page, 'album-saving');
});

test('album: after saving', async ({ page }) => {
  await openDayAsVip(page);

  await pressControl(page, 'Save to album');

  await expect(page.getByText('Saved to your album.')).toBeVisible();
  await inspectScreen(page, 'album-saved');
});

test('album: access denied', async ({ page }) => {
  await openDayAsVip(page);
  await page.evaluate(() => (window.device.album.isAccessDenied = true));

  await pressControl(page, 'Save to album');

  await expect(page.getByText('Allow saving to your album')).toBeVisible();
  await inspectScreen(page, 'album-denied');
});

test('album: after a failure', async ({ page }) => {
  await openDayAsVip(page);
  await page.evaluate(() => (window.device.album.isFull = true));

  await pressControl(page, 'Save to album');

  await expect(page.getByText("couldn't be saved to your album")).toBeVisible();
  await inspectScreen(page, 'album-failed');
});
