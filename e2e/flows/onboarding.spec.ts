import { expect } from '@playwright/test';

import { seedOnboarding } from '@/test/onboarding';

import { test } from '../support/fixtures';
import { openApp, pressControl } from '../support/openApp';

test('a new user goes from the introduction to Home', async ({ page }) => {
  await openApp(page, seedOnboarding);

  await pressControl(page, 'Skip');
  for (const stepNumber of [1, 2, 3]) {
    await page.getByText(`Step ${stepNumber} of 3`).waitFor();
    await pressControl(page, 'Continue');
  }
  await pressControl(page, 'Start');
  await pressControl(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Add your first alarm' })).toBeVisible();
});

test('scrolling sideways turns the page of the introduction', async ({ page }) => {
  await openApp(page, seedOnboarding);

  await page.getByText('no peace').hover();
  await page.mouse.wheel(300, 0);

  await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
});
