import type { Page } from '@playwright/test';

import { pressControl } from './openApp';

const DIAL_CENTER = 128;
export const OUTER_RING_RADIUS = 102;
export const INNER_RING_RADIUS = 64;

export async function swipeCardLeft(page: Page, cardName: string | RegExp) {
  const card = await page.getByRole('button', { name: cardName }).boundingBox();
  const y = card!.y + card!.height / 2;

  await page.mouse.move(card!.x + 200, y);
  await page.mouse.down();
  await page.mouse.move(card!.x + 60, y, { steps: 10 });
  await page.mouse.up();
}

/** Taps the dial in the direction of an hour hand at `clockPosition` o'clock. */
export async function tapDial(page: Page, clockPosition: number, radius = OUTER_RING_RADIUS) {
  const angle = (clockPosition * Math.PI) / 6;
  await page.getByTestId('time-dial').click({
    position: { x: DIAL_CENTER + radius * Math.sin(angle), y: DIAL_CENTER - radius * Math.cos(angle) },
  });
}

export async function openTimePicker(page: Page) {
  await pressControl(page, 'Add alarm');
  await pressControl(page, /^Time, /);
}
