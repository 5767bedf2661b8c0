import type { Page } from '@playwright/test';

import { DEVICE_STATE_KEY, serializeDeviceState } from '@/dev/deviceState';
import { SEEDED_PHOTO_FILES_KEY } from '@/dev/FakePhotoFiles';
import { FakeServices } from '@/dev/FakeServices';
import { seedSettings } from '@/test/device';

/** A Friday. */
const DEFAULT_NOW = '2027-01-22T06:20:00';

/**
 * Opens the app on a device that is past onboarding and uses a 12-hour clock. `prepareDevice` runs in Node
 * and can use the seed functions in `test/`; the device's storage and state are then copied to the browser.
 */
export async function openApp(page: Page, prepareDevice: (device: FakeServices) => void = () => undefined) {
  const device = new FakeServices();
  device.clock.setTime(new Date(DEFAULT_NOW));
  device.localization.formats.uses24HourClock = false;
  seedSettings(device, {});
  prepareDevice(device);

  await page.addInitScript(
    (entries) => {
      const isFirstLoad = localStorage.length === 0;
      if (isFirstLoad) entries.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [
      ...device.storage.values,
      [DEVICE_STATE_KEY, serializeDeviceState(device)],
      [SEEDED_PHOTO_FILES_KEY, JSON.stringify([...device.photoFiles.files])],
    ],
  );
  await page.goto('/');
  await page.getByRole('main').getByRole('heading').first().waitFor();
}

/** Presses the app's control with this accessible name. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  const control = page.getByRole('main').getByRole(role, { name, exact: true });
  await control.waitFor();
  // Playwright retries a covered click at other scroll positions, which would show in a screenshot.
  await page.getByTestId('double-tap-guard').first().waitFor({ state: 'detached' });
  await control.click();
}
