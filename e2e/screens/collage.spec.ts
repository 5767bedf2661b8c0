import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openCollage } from '../support/photos';

for (const photoCount of [1, 7, 31, 90]) {
  test(`collage: a photo count of ${photoCount}`, async ({ page }) => {
    await openCollage(page, photoCount);

    await expect(page.getByRole('img', { name: `collage: ${photoCount} wake-up` })).toBeVisible();
    await inspectScreen(page, `collage-${photoCount}`);
  });
}

test('collage: no photos', async ({ page }) => {
  await openCollage(page, 0);

  await expect(page.getByText('No photos for January')).toBeVisible();
  await inspectScreen(page, 'collage-empty');
});
