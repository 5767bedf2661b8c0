import { expect } from '@playwright/test';

import { INNER_RING_RADIUS } from '@/domain/clockDial';
import { buildAlarm, buildAlarms, seedAlarms } from '@/test/alarms';
import { seedPlan } from '@/test/membership';

import { openTimePicker, tapDial } from '../support/alarmControls';
import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';

test('editor: new alarm', async ({ page }) => {
  await openApp(page, ({ clock }) => clock.setTime(new Date('2027-01-21T22:48')));

  await pressControl(page, 'Add alarm');
  await pressControl(page, 'Weekdays', 'radio');

  await expect(page.getByText(/Rings tomorrow, in 8 h/)).toBeVisible();
  await inspectScreen(page, 'editor-new');
});

test('editor: locked choices and a preview', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Add alarm');

  await page.getByText('Two-hand challenge').scrollIntoViewIfNeeded();
  await pressControl(page, 'Play Morning Flute');

  await expect(page.getByRole('button', { name: 'Stop Morning Flute' })).toBeVisible();
  await inspectScreen(page, 'editor-locked');
});

test('editor: unlocked choices', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, (device) => {
    seedPlan(device, 'lifetimeSvip');
    seedAlarms(device, [buildAlarm({ label: 'Park run', avatarId: 4, ringtoneId: 3, twoHand: true })]);
  });

  await pressControl(page, /Park run/);
  await page.getByText('Practise with two hands').scrollIntoViewIfNeeded();

  await expect(page.getByRole('switch', { name: 'Two-hand challenge' })).toBeChecked();
  await inspectScreen(page, 'editor-member');
});

test('editor: invalid draft', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Add alarm');
  await pressControl(page, 'Custom', 'radio');
  await page.getByRole('textbox', { name: 'Label' }).fill('Catch the early train to Leeds');

  await pressControl(page, 'Save');

  await expect(page.getByText('Choose at least one day.')).toBeInViewport();
  await inspectScreen(page, 'editor-invalid');
});

test('editor: alarm beyond the limit', async ({ page }) => {
  await openApp(page, (device) => seedAlarms(device, buildAlarms(4, { hour: 10 })));

  await pressControl(page, /Daily, locked/);

  await expect(page.getByText('This alarm is locked')).toBeVisible();
  await inspectScreen(page, 'editor-over-limit');
});

test('editor: discard dialog', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Add alarm');
  await pressControl(page, 'Daily', 'radio');

  await pressControl(page, 'Cancel');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await inspectScreen(page, 'editor-discard');
});

test('editor: 12-hour dial on the minutes', async ({ page }) => {
  await openApp(page);
  await openTimePicker(page);

  await tapDial(page, 10);
  await tapDial(page, 8);

  await expect(page.getByRole('slider', { name: 'Minute' })).toHaveText('40');
  await inspectScreen(page, 'editor-dial-12');
});

test('editor: 24-hour dial', async ({ page }) => {
  await openApp(page, ({ localization }) => {
    localization.formats.uses24HourClock = true;
  });
  await openTimePicker(page);

  await tapDial(page, 7, INNER_RING_RADIUS);
  await pressControl(page, 'Hour', 'slider');

  await expect(page.getByRole('slider', { name: 'Hour' })).toHaveText('19');
  await inspectScreen(page, 'editor-dial-24');
});

test('editor: invalid typed time', async ({ page }) => {
  await openApp(page);
  await openTimePicker(page);
  await pressControl(page, 'Type the time');

  await page.getByRole('textbox', { name: 'Minute' }).fill('61');

  await expect(page.getByText('Enter minutes from 0 to 59.')).toBeVisible();
  await inspectScreen(page, 'editor-typed-time');
});
