import type { Page } from '@playwright/test';

import { DIAL_RADIUS, OUTER_RING_RADIUS } from '@/domain/clockDial';

import { pressControl } from './openApp';

export async function swipeCardLeft(page: Page, cardName: string | RegExp) {
  const card = page.getByRole('button', { name: cardName });
  // A hover waits until the card receives pointer events.
  await card.hover();
  const bounds = (await card.boundingBox())!;
  const y = bounds.y + bounds.height / 2;

  await page.mouse.move(bounds.x + 200, y);
  await page.mouse.down();
  await page.mouse.move(bounds.x + 60, y, { steps: 10 });
  await page.mouse.up();
}

/** `clockPosition` is the direction of an hour hand: 3 points right. */
export function getDialPosition(clockPosition: number, radius = OUTER_RING_RADIUS) {
  const angle = (clockPosition * Math.PI) / 6;
  return { x: DIAL_RADIUS + radius * Math.sin(angle), y: DIAL_RADIUS - radius * Math.cos(angle) };
}

export async function tapDial(page: Page, clockPosition: number, radius?: number) {
  await page.getByTestId('time-dial').click({ position: getDialPosition(clockPosition, radius) });
}

export async function openTimePicker(page: Page) {
  await pressControl(page, 'Add alarm');
  await pressControl(page, /^Time, /);
}
