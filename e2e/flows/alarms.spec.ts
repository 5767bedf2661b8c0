import { expect } from '@playwright/test';

import { buildAlarm, buildAlarms, seedAlarms } from '@/test/alarms';
import { seedPlan } from '@/test/membership';

import { getDialPosition, openTimePicker, swipeCardLeft, tapDial } from '../support/alarmControls';
import { test } from '../support/fixtures';
import { openApp, pressControl } from '../support/openApp';

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;

test.use({ viewport: SMALL_PHONE });

test('saves a time from taps near the numbers of the dial', async ({ page }) => {
  await openApp(page);
  await openTimePicker(page);

  await pressControl(page, 'PM', 'radio');
  await tapDial(page, 11.8);
  await tapDial(page, 6.2);
  await pressControl(page, 'Set time');
  await pressControl(page, 'Save');

  await expect(page.getByRole('switch', { name: '12:30 PM, Once' })).toBeChecked();
});

test('drags the hand to a minute between two numbers', async ({ page }) => {
  await openApp(page);
  await openTimePicker(page);
  await pressControl(page, 'Minute', 'slider');
  const dial = page.getByTestId('time-dial');

  await dial.hover({ position: getDialPosition(0) });
  await page.mouse.down();
  for (const clockPosition of [2, 4, 6.4]) await dial.hover({ position: getDialPosition(clockPosition) });
  await page.mouse.up();

  await expect(page.getByRole('slider', { name: 'Minute' })).toHaveText('32');
});

for (const [keystrokes, expectedTime] of [
  ['1945', '7:45 PM'],
  ['830', '8:30 AM'],
  ['1:05', '1:05 AM'],
]) {
  test(`reads the keystrokes ${keystrokes} as ${expectedTime}`, async ({ page }) => {
    await openApp(page);
    await openTimePicker(page);
    await pressControl(page, 'Type the time');
    await expect(page.getByRole('textbox', { name: 'Hour' })).toBeFocused();

    await page.keyboard.type(`${keystrokes}\n`, { delay: 150 });

    await expect(page.getByRole('button', { name: `Time, ${expectedTime}` })).toBeVisible();
  });
}

test('deletes an alarm with a swipe, and it stays deleted after a restart', async ({ page }) => {
  await openApp(page, (device) => seedAlarms(device, [buildAlarm({ label: 'Gym' })]));

  await swipeCardLeft(page, /Gym/);
  await pressControl(page, 'Delete alarm');
  await pressControl(page, 'Delete');
  await expect(page.getByText('Add your first alarm.')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Add your first alarm.')).toBeVisible();
});

test('closes a swiped card when another is swiped', async ({ page }) => {
  await openApp(page, (device) => seedAlarms(device, buildAlarms(2)));
  await swipeCardLeft(page, /^7:00/);

  await swipeCardLeft(page, /^7:05/);

  await expect(page.getByRole('button', { name: /^7:00/ })).toBeInViewport({ ratio: 1 });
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

test('keeps the label, its error and Save in the space above a keyboard', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Add alarm');

  await page.getByRole('textbox', { name: 'Label' }).click();
  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
  await expect(page.getByRole('textbox', { name: 'Label' })).toBeInViewport({ ratio: 1 });
  // A trial click waits for the scrolling to end. In a browser, a keystroke would interrupt it.
  await page.getByRole('textbox', { name: 'Label' }).click({ trial: true });
  await page.keyboard.type('Catch the early train');

  await expect(page.getByText('Keep it to 20 characters')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
