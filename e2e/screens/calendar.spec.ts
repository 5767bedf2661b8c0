import { expect } from '@playwright/test';

import { buildDailyPhotos } from '@/dev/drawnPhotos';
import { getPhotoCollection } from '@/store/photos/collections';
import { buildSession, seedSessions } from '@/test/alarms';
import { seedPlan } from '@/test/membership';
import { seedPhotos } from '@/test/photos';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { pressControl } from '../support/openApp';
import { JANUARY_PHOTOS, openCalendar } from '../support/photos';

test('calendar: photos', async ({ page }) => {
  await openCalendar(page, (device) => seedPhotos(device, JANUARY_PHOTOS));

  await expect(page.getByLabel('12 day streak')).toBeVisible();
  await inspectScreen(page, 'calendar-photos');
});

test('calendar: no wake-ups this month', async ({ page }) => {
  await openCalendar(page);

  await expect(page.getByText('No wake-ups yet this month.')).toBeVisible();
  await inspectScreen(page, 'calendar-empty');
});

test('calendar: an earlier month with no wake-ups', async ({ page }) => {
  await openCalendar(page, (device) => seedPhotos(device, JANUARY_PHOTOS));

  await pressControl(page, 'Previous month');

  await expect(page.getByText('No wake-ups in December.')).toBeVisible();
  await inspectScreen(page, 'calendar-earlier-month');
});

test('calendar: six rows, missed alarms and a missing file', async ({ page }) => {
  await openCalendar(page, (device) => {
    device.localization.formats.firstWeekday = 7;
    seedPlan(device, 'lifetimeSvip');
    const photos = [...buildDailyPhotos('2027-01-12', 12), ...buildDailyPhotos('2027-01-21', 8)];
    seedPhotos(device, photos);
    device.photoFiles.files.delete(photos[7].thumbnailPath);
    seedSessions(device, [
      buildSession({ dueLocal: '2027-01-13T07:00', state: 'missed' }),
      buildSession({ dueLocal: '2027-01-19T06:00', state: 'missed' }),
    ]);
  });

  await expect(page.getByLabel('Wednesday 13 January, missed alarm')).toBeVisible();
  await expect(page.getByTestId('missing-photo')).toBeVisible();
  await inspectScreen(page, 'calendar-missed');
});

test('calendar: an unreadable month', async ({ page }) => {
  await openCalendar(page, (device) => {
    seedPhotos(device, JANUARY_PHOTOS);
    device.storage.values.set(getPhotoCollection('2027-01').key, '{"version":2}');
  });

  await expect(page.getByText("Some photos couldn't be loaded")).toBeVisible();
  await inspectScreen(page, 'calendar-unreadable');
});
