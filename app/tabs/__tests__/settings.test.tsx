import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/FakeServices';
import { createAlarmDevice } from '@/test/alarmDevice';
import { getAlarmPlayback } from '@/test/alarms';
import { createDevice } from '@/test/device';
import { seedFaceProfile } from '@/test/faces';
import { buildPhoto, listStoredFilePaths, listStoredPhotos, seedPhotos } from '@/test/photos';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

async function openSettings(device: FakeServices) {
  await renderApp(device);
  await pressControl('Settings', 'tab');
}

describe('a permission row', () => {
  it('prompts for a denied permission and shows the new status', async () => {
    const device = createDevice();
    device.permissions.statuses.camera = 'denied';
    await openSettings(device);

    await pressControl('Camera');

    expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/Allowed/);
  });

  it('opens system settings for a blocked permission', async () => {
    const device = createDevice();
    device.permissions.statuses.fullScreenAlerts = 'blocked';
    await openSettings(device);

    await pressControl('Full-screen alerts');

    expect(device.permissions.openedSettings).toEqual(['fullScreenAlerts']);
  });

  it('is hidden for an unsupported permission', async () => {
    const device = createDevice();
    device.permissions.statuses.fullScreenAlerts = 'unsupported';

    await openSettings(device);

    expect(screen.queryByText('Full-screen alerts')).not.toBeOnTheScreen();
  });
});

test.each([
  ['android', 'system', ['Silent mode is fine']],
  ['ios', 'notification', ['Turn silent mode off before bed', "Don't hide or lock Pandawn"]],
] as const)('the tips on %s in %s mode are %j', async (platform, mode, expectedTitles) => {
  await openSettings(createAlarmDevice({ platform, mode }));

  const titles = screen.getAllByText(/silent mode|hide or lock/i).map(({ props }) => props.children);

  expect(titles).toEqual(expectedTitles);
});

describe('the test alarm', () => {
  it('rings 10 s after it is confirmed', async () => {
    const device = createDevice();
    await openSettings(device);
    await pressControl('Ring a test alarm');

    await pressControl('Ring it');
    await advanceTime(10_000);

    expect(getAlarmPlayback(device)).toMatchObject({ ringtoneId: 1 });
  });

  it('is not offered without the camera, because nothing could stop it', async () => {
    const device = createDevice();
    device.permissions.statuses.camera = 'blocked';
    await openSettings(device);

    await pressControl('Ring a test alarm');
    await pressControl('Allow the camera');

    expect(device.scheduler.listPendingTriggers()).toEqual([]);
  });

  it('reports a scheduling failure', async () => {
    const device = createDevice();
    device.scheduler.isSchedulingFailing = true;
    await openSettings(device);
    await pressControl('Ring a test alarm');

    await pressControl('Ring it');

    expect(screen.getByText(/The test alarm couldn't be set/)).toBeOnTheScreen();
  });
});

describe('"Erase my face and photos"', () => {
  async function openEraseDialog() {
    const device = createDevice();
    seedFaceProfile(device);
    seedPhotos(device, [buildPhoto('2027-01-10T07:01')]);
    await openSettings(device);
    await pressControl('Erase my face and photos');
    return device;
  }

  it('erases the face profile', async () => {
    await openEraseDialog();

    await pressControl('Erase them');

    expect(screen.getByText('Enrol your face')).toBeOnTheScreen();
  });

  it('erases the photo files', async () => {
    const device = await openEraseDialog();

    await pressControl('Erase them');

    expect(listStoredFilePaths(device)).toEqual([]);
  });

  it('keeps the photos when cancelled', async () => {
    const device = await openEraseDialog();

    await pressControl('Keep them');

    expect(listStoredPhotos(device)).toHaveLength(1);
  });
});

test('the privacy statement says that a printed photo passes the face check', async () => {
  await openSettings(createDevice());

  await pressControl('Privacy');

  expect(screen.getByText(/A printed photo of you will pass/)).toBeOnTheScreen();
});

test('pressing a licence shows its text', async () => {
  await openSettings(createDevice());
  await pressControl('Licences');

  await pressControl('Nunito');

  expect(screen.getByText(/Copyright 2014 The Nunito Project Authors/)).toBeOnTheScreen();
});
