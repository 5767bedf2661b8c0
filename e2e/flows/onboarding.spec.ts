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
