import { expect, test } from '@playwright/test';

import { buildPhoto, seedPhotos } from '@/test/photos';

import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';

// Playwright's own `test`, because ours fails on the error that React logs here.
test('crash: a screen that throws', async ({ page }) => {
  await openApp(page, (device) => seedPhotos(device, [buildPhoto('2027-01-04T07:00')]));
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await page.evaluate(() => {
    window.device.photoFiles.getUri = () => {
      throw new Error('Injected render failure');
    };
  });

  await pressControl(page, 'Calendar', 'tab');

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await inspectScreen(page, 'crash');
});
