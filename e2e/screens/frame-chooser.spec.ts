import { expect, type Page } from '@playwright/test';

import type { FakeServices } from '@/dev/FakeServices';
import { seedPlan } from '@/test/membership';
import { seedPhotos } from '@/test/photos';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { pressControl } from '../support/openApp';
import { openSettings } from '../support/openSettings';
import { JANUARY_PHOTOS } from '../support/photos';

async function openFrameChooser(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openSettings(page, prepareDevice);
  await pressControl(page, /^Photo frame/);
}

for (const frameName of ['Plain', 'Bamboo grove', 'Sweet dreams', 'Sunshine', 'Big hug', 'Breakfast']) {
  test(`frame chooser: previewing ${frameName}`, async ({ page }) => {
    await openFrameChooser(page, (device) => {
      seedPlan(device, 'lifetimeSvip');
      seedPhotos(device, JANUARY_PHOTOS);
    });

    await pressControl(page, frameName, 'radio');

    await expect(page.getByLabel(`Preview of the ${frameName} frame`)).toBeVisible();
    await inspectScreen(page, `frame-${frameName.toLowerCase().replace(' ', '-')}`);
  });
}

test('frame chooser: no photo and the frames locked', async ({ page }) => {
  await openFrameChooser(page);

  await pressControl(page, 'Sunshine, needs SVIP', 'radio');

  await expect(page.getByText('Unlock with SVIP')).toBeVisible();
  await inspectScreen(page, 'frame-locked');
});
