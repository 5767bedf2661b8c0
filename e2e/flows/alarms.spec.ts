import { expect } from '@playwright/test';

import { buildAlarm, buildAlarms, seedAlarms } from '@/test/alarms';
import { seedPlan } from '@/test/membership';

import {
  INNER_RING_RADIUS,
  openTimePicker,
  OUTER_RING_RADIUS,
  swipeCardLeft,
  tapDial,
} from '../support/alarmControls';
import { test } from '../support/fixtures';
import { openApp, pressControl } from '../support/openApp';

const WINDOW_SIZES = { portrait: { width: 320, height: 568 }, landscape: { width: 1280, height: 900 } };

for (const [orientation, size] of Object.entries(WINDOW_SIZES)) {
  test(`sets a time on the dial in a ${orientation} window`, async ({ page }) => {
    await page.setViewportSize(size);
    await openApp(page);
    await openTimePicker(page);

    await pressControl(page, 'PM');
    await tapDial(page, 12);
    await tapDial(page, 31 / 5);
    await pressControl(page, 'Set time');
    await pressControl(page, 'Save');

    await expect(page.getByRole('switch', { name: '12:31 PM, Once' })).toBeChecked();
  });
}

test('picks the nearer ring of the 24-hour dial', async ({ page }) => {
  await openApp(page, ({ localization }) => {
    localization.formats.uses24HourClock = true;
  });
  await openTimePicker(page);
  const taps = [
    { clockPosition: 7, radius: OUTER_RING_RADIUS - 14, expectedHour: '07' },
    { clockPosition: 7, radius: INNER_RING_RADIUS + 14, expectedHour: '19' },
    { clockPosition: 12, radius: OUTER_RING_RADIUS, expectedHour: '00' },
    { clockPosition: 12, radius: INNER_RING_RADIUS, expectedHour: '12' },
  ];

  for (const { clockPosition, radius, expectedHour } of taps) {
    await pressControl(page, 'Hour', 'slider');
    await tapDial(page, clockPosition, radius);
    await expect(page.getByRole('slider', { name: 'Hour' })).toHaveText(expectedHour);
  }
});

test('reads the keystrokes 1945 as 7:45 PM', async ({ page }) => {
  await openApp(page);
  await openTimePicker(page);
  await pressControl(page, 'Type the time');
  await expect(page.getByRole('textbox', { name: 'Hour' })).toBeFocused();

  await page.keyboard.type('1945\n', { delay: 150 });

  await expect(page.getByRole('button', { name: 'Time, 7:45 PM' })).toBeVisible();
});

test('deletes an alarm with a swipe, and it stays deleted after a restart', async ({ page }) => {
  await openApp(page, (device) => seedAlarms(device, [buildAlarm({ label: 'Gym' })]));

  await swipeCardLeft(page, /Gym/);
  await pressControl(page, 'Delete alarm');
  await pressControl(page, 'Delete');
  await expect(page.getByText('Add your first alarm.')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Add your first alarm.')).toBeVisible();
});

test('scrolls to the last of 40 alarms', async ({ page }) => {
  await openApp(page, (device) => {
    seedPlan(device, 'lifetimeVip');
    seedAlarms(device, buildAlarms(40));
  });
  await page.getByRole('button', { name: '7:00 AM' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByRole('switch', { name: '10:15 AM' })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
