import { expect, type Page } from '@playwright/test';

import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { ALARMS_COLLECTION } from '@/store/alarms/collections';
import { buildAlarm, buildAlarms, seedAlarms } from '@/test/alarms';
import { seedSettings } from '@/test/device';
import { seedFaceProfile } from '@/test/faces';
import { seedPlan } from '@/test/membership';
import { seedPhotos } from '@/test/photos';

import { swipeCardLeft } from '../support/alarmControls';
import { test } from '../support/fixtures';
import { inspectScreen } from '../support/inspectScreen';
import { openApp, pressControl } from '../support/openApp';

const WORK = buildAlarm({ id: 'alarm-1', label: 'Work', repeat: 'weekdays' });
const PARK_RUN = buildAlarm({
  id: 'alarm-2',
  hour: 8,
  minute: 30,
  label: 'Park run',
  repeat: 'custom',
  days: [6],
  avatarId: 4,
  twoHand: true,
});
const NAP = buildAlarm({
  id: 'alarm-3',
  hour: 14,
  minute: 15,
  label: 'Nap',
  repeat: 'once',
  avatarId: 2,
  enabled: false,
});

function openHome(page: Page, prepareDevice?: (device: FakeServices) => void) {
  return openApp(page, (device) => {
    seedFaceProfile(device);
    seedAlarms(device, [WORK, PARK_RUN, NAP]);
    prepareDevice?.(device);
  });
}

test('home: alarms of a member with a streak', async ({ page }) => {
  await openHome(page, (device) => {
    seedPlan(device, 'lifetimeSvip');
    seedPhotos(device, buildDailyPhotos('2027-01-21', 12));
  });

  await expect(page.getByText(/Next alarm in \d+ min/)).toBeVisible();
  await inspectScreen(page, 'home-alarms');
});

test('home: no alarms', async ({ page }) => {
  await openHome(page, (device) => seedAlarms(device, []));

  await expect(page.getByText('Add your first alarm.')).toBeVisible();
  await inspectScreen(page, 'home-empty');
});

test('home: practice invitation', async ({ page }) => {
  await openHome(page, (device) => {
    seedAlarms(device, []);
    seedSettings(device, { practiceInvitationDone: false });
  });

  await expect(page.getByText('Have a go first')).toBeVisible();
  await inspectScreen(page, 'home-practice-invitation');
});

test('home: longest texts', async ({ page }) => {
  await openHome(page, (device) => {
    device.clock.setTime(new Date('2027-01-22T13:05'));
    seedPlan(device, 'lifetimeSvip');
    seedPhotos(device, buildDailyPhotos('2027-01-22', 120));
    seedAlarms(
      device,
      buildAlarms(12, {
        hour: 10,
        label: 'W'.repeat(20),
        repeat: 'custom',
        days: [1, 2, 3, 4, 6, 7],
        twoHand: true,
      }),
    );
  });

  await expect(page.getByText('Good afternoon')).toBeVisible();
  await inspectScreen(page, 'home-long-text');
});

test('home: revealed swipe action', async ({ page }) => {
  await openHome(page);

  await swipeCardLeft(page, /Work/);

  await expect(page.getByRole('button', { name: 'Delete alarm' })).toBeVisible();
  await inspectScreen(page, 'home-swipe');
});

test('home: deletion dialog', async ({ page }) => {
  await openHome(page);

  await swipeCardLeft(page, /Work/);
  await pressControl(page, 'Delete alarm');

  await expect(page.getByText('Delete this alarm?')).toBeVisible();
  await inspectScreen(page, 'home-delete');
});

test('home: toast after enabling', async ({ page }) => {
  await openHome(page);

  await pressControl(page, /Nap/, 'switch');

  await expect(page.getByText(/Alarm set\. Rings today/)).toBeVisible();
  await inspectScreen(page, 'home-toast');
});

test('home: collapsed banners', async ({ page }) => {
  await openHome(page, ({ permissions }) => {
    Object.assign(permissions.statuses, { alarms: 'blocked', camera: 'blocked', notifications: 'blocked' });
  });

  await expect(page.getByText("Your alarms can't ring")).toBeVisible();
  await inspectScreen(page, 'home-cannot-ring');
});

test('home: expanded banners', async ({ page }) => {
  await openApp(page, ({ permissions }) => {
    Object.assign(permissions.statuses, {
      backgroundActivity: 'blocked',
      camera: 'blocked',
      fullScreenAlerts: 'blocked',
      notifications: 'blocked',
    });
  });

  await pressControl(page, '4 more to check');

  await expect(page.getByText('Let your panda learn your face')).toBeVisible();
  await inspectScreen(page, 'home-banners');
});

test('home: missed alarm', async ({ page }) => {
  await openHome(page, (device) => seedAlarms(device, [{ ...WORK, nextDueLocal: '2027-01-21T07:00' }]));

  await expect(page.getByText('Work at 7:00 AM yesterday.')).toBeVisible();
  await inspectScreen(page, 'home-missed');
});

test('home: downgrade', async ({ page }) => {
  await openHome(page, (device) => {
    seedAlarms(device, [
      ...buildAlarms(3),
      buildAlarm({ id: 'alarm-4', hour: 5, createdAt: '2027-01-02T12:00:00.000Z' }),
    ]);
  });

  await expect(page.getByText('1 alarm switched off')).toBeVisible();
  await inspectScreen(page, 'home-downgrade');
});

test('home: silent-mode tip', async ({ page }) => {
  await openHome(page, ({ permissions }) => {
    permissions.statuses.alarms = 'unsupported';
  });

  await expect(page.getByText('Turn silent mode off before bed')).toBeVisible();
  await inspectScreen(page, 'home-silent-mode');
});

test('home: scheduling failure', async ({ page }) => {
  await openHome(page);
  await page.evaluate(() => (window.device.scheduler.isSchedulingFailing = true));

  await pressControl(page, /Nap/, 'switch');

  await expect(page.getByText("1 alarm couldn't be set")).toBeVisible();
  await inspectScreen(page, 'home-scheduling-failed');
});

test('home: alarms from a newer version', async ({ page }) => {
  await openHome(page, ({ storage }) => storage.values.set(ALARMS_COLLECTION.key, '{"version":99}'));

  await expect(page.getByText('Please update Pandawn')).toBeVisible();
  await inspectScreen(page, 'home-unreadable');
});

test('home: damaged-data dialog', async ({ page }) => {
  await openHome(page, ({ storage }) => storage.values.set(ALARMS_COLLECTION.key, '{"version":1,"rec'));

  await pressControl(page, /Some saved data is damaged/);

  await expect(page.getByText('Carry on without it?')).toBeVisible();
  await inspectScreen(page, 'home-damaged-data');
});
