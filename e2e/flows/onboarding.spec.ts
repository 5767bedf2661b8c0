import { expect } from '@playwright/test';

import { seedOnboarding } from '@/test/onboarding';

import { test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('scrolling sideways turns the page of the introduction', async ({ page }) => {
  await openApp(page, seedOnboarding);

  await page.getByText('no peace').hover();
  await page.mouse.wheel(300, 0);

  await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
});

test('a double tap does not request the permission of the next step', async ({ page }) => {
  await openApp(page, (device) => seedOnboarding(device, 'camera'));

  await page.getByRole('button', { name: 'Continue' }).dblclick({ delay: 50 });

  await expect(page.getByText('Without notifications')).toBeVisible();
});
