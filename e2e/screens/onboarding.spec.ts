import { expect } from '@playwright/test';

import { seedOnboarding } from '@/test/onboarding';

import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';

['no peace', 'back to sleep', 'Collect your'].forEach((expectedTitle, panelIndex) => {
  test(`onboarding: panel ${panelIndex + 1}`, async ({ page }) => {
    await openApp(page, seedOnboarding);

    for (let pageNumber = 2; pageNumber <= panelIndex + 1; pageNumber += 1) {
      await pressControl(page, 'Next');
      await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
    }

    await expect(page.getByText(expectedTitle)).toBeInViewport({ ratio: 1 });
    await inspectScreen(page, `onboarding-panel-${panelIndex + 1}`);
  });
});

for (const [kind, status, expectedText] of [
  ['camera', 'undetermined', 'Without the camera'],
  ['camera', 'granted', 'The camera is allowed'],
  ['camera', 'denied', 'Ask me again'],
  ['notifications', 'undetermined', 'Without notifications'],
  ['notifications', 'blocked', 'Open Settings'],
  ['alarms', 'undetermined', 'Without this permission'],
  ['alarms', 'unsupported', 'Turn silent mode off before bed'],
] as const) {
  test(`onboarding: ${kind} ${status}`, async ({ page }) => {
    await openApp(page, (device) => {
      seedOnboarding(device, kind);
      device.permissions.statuses[kind] = status;
    });

    await expect(page.getByText(expectedText)).toBeVisible();
    await inspectScreen(page, `onboarding-${kind}-${status}`);
  });
}

test('onboarding: alarms on iOS', async ({ page }) => {
  await openApp(page, (device) => seedOnboarding(device, 'notifications'));
  await page.evaluate(() => void Object.assign(window.device.scheduler, { platform: 'ios' }));

  await pressControl(page, 'Continue');

  await expect(page.getByText("Don't hide or lock Pandawn")).toBeVisible();
  await inspectScreen(page, 'onboarding-alarms-ios');
});
