import { expect } from '@playwright/test';

import { seedPhotos } from '@/test/photos';

import { test } from '../support/fixtures';
import { pressControl } from '../support/openApp';
import { JANUARY_PHOTOS, openCalendar } from '../support/photos';

test.beforeEach(({ page }) => openCalendar(page, (device) => seedPhotos(device, JANUARY_PHOTOS)));

test('a swipe across the photos changes the month', async ({ page }) => {
  const startCell = page.getByRole('button', { name: /^Tuesday 12/ });
  // A forced drag does not wait for the double-tap guard to go; a hover does.
  await startCell.hover();

  await startCell.dragTo(page.getByRole('button', { name: /^Friday 15/ }), { steps: 10, force: true });

  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('a deletion lasts through a restart', async ({ page }) => {
  await pressControl(page, /^Friday 15/);
  await pressControl(page, 'Delete photo');
  await pressControl(page, 'Delete');
  await page.getByText('Photo deleted.').waitFor();

  await page.reload();
  await pressControl(page, 'Calendar', 'tab');

  await expect(page.getByLabel('7 day streak')).toBeVisible();
});
