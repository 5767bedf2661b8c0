import type { Page } from '@playwright/test';

/** Moves the clock to the next alarm, which opens Ringing. */
export async function ringAlarm(page: Page) {
  await page.evaluate(() => window.device.scheduler.fireNextTrigger());
}
