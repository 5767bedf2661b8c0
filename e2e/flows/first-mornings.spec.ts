import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { pressControl } from '../support/openApp';

// Wide enough for the dev panel. Nothing is seeded: these tests do only what a newcomer can do.
test.use({ viewport: { width: 1280, height: 900 } });

async function pressPanelButton(page: Page, name: string) {
  await page.getByRole('complementary').getByRole('button', { name }).click();
}

async function completeOnboarding(page: Page) {
  await page.goto('/');
  await pressControl(page, 'Skip');
  for (const stepNumber of [1, 2, 3]) {
    await page.getByText(`Step ${stepNumber} of 3`).waitFor();
    await pressControl(page, 'Continue');
  }
  await pressControl(page, 'Start');
  await pressControl(page, 'Done');
  await page.getByRole('heading', { name: 'Add your first alarm' }).waitFor();
}

async function addDailyAlarm(page: Page) {
  await pressControl(page, 'Add alarm');
  await pressControl(page, 'Daily', 'radio');
  await pressControl(page, 'Save');
}

async function dismissNextAlarm(page: Page) {
  await pressPanelButton(page, 'Fire next alarm');
  await pressControl(page, 'One V', 'radio');
}

test('a newcomer reaches a two-day streak, with a restart overnight', async ({ page }) => {
  await completeOnboarding(page);
  await addDailyAlarm(page);
  await dismissNextAlarm(page);
  await page.getByText('1-day streak').waitFor();
  await pressControl(page, 'Done');
  await page.reload();

  await dismissNextAlarm(page);

  await expect(page.getByText('2-day streak')).toBeVisible();
});

test('a restart during a ring returns to Ringing', async ({ page }) => {
  await completeOnboarding(page);
  await addDailyAlarm(page);
  await pressPanelButton(page, 'Fire next alarm');
  await pressPanelButton(page, 'Stop on lock screen');

  await page.reload();

  await expect(page.getByText('Make a V', { exact: true })).toBeVisible();
});

test('the dev panel seeds a month of photos', async ({ page }) => {
  await completeOnboarding(page);

  await pressPanelButton(page, 'Seed a month of photos');

  await expect(page.getByRole('button', { name: '30-day streak' })).toBeVisible();
});

test('the dev panel resets to a first launch', async ({ page }) => {
  await completeOnboarding(page);

  await pressPanelButton(page, 'Reset');

  await expect(page.getByText('no peace')).toBeVisible();
});
