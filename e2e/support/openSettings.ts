import type { Page } from '@playwright/test';

import type { FakeServices } from '@/dev/FakeServices';

import { openApp, pressControl } from './openApp';

export async function openSettings(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openApp(page, prepareDevice);
  await pressControl(page, 'Settings', 'tab');
}
