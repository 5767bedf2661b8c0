import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import type { ProductId } from '@/domain/membership/products';
import { buildAlarm, getAlarmPlayback, seedAlarms } from '@/test/alarms';
import { simulateAndroidBack } from '@/test/androidBack';
import { holdVSign } from '@/test/camera';
import { createDevice, seedSettings } from '@/test/device';
import { seedPlan } from '@/test/membership';
import { seedPhotos } from '@/test/photos';
import { advanceTime, changeDevice, pressControl, renderApp } from '@/test/renderApp';

function createDeviceWithPlan(plan: ProductId | 'free') {
  const device = createDevice();
  if (plan !== 'free') seedPlan(device, plan);
  seedPhotos(device, buildDailyPhotos('2027-01-10', 2));
  return device;
}

async function openPhotoResult(device: FakeServices) {
  seedAlarms(device, [buildAlarm()]);
  await renderApp(device);
  await changeDevice(() => device.scheduler.fireNextTrigger());
  await holdVSign(device);
}

function listExportImages() {
  const options = { includeHiddenElements: true };
  return within(screen.getByTestId('export-canvas', options)).getAllByTestId(/^(photo:|artwork)/, options);
}

async function displayImages(images: ReturnType<typeof listExportImages>) {
  images.forEach((image) => fireEvent(image, 'display'));
  await advanceTime();
}

describe('Photo Result', () => {
  it('shows the streak that includes the new photo', async () => {
    await openPhotoResult(createDeviceWithPlan('free'));

    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  it('stops the alarm when storage is full', async () => {
    const device = createDeviceWithPlan('free');
    device.photoFiles.isFull = true;

    await openPhotoResult(device);

    expect(getAlarmPlayback(device)).toBeNull();
  });

  it('shows an error toast when storage is full', async () => {
    const device = createDeviceWithPlan('free');
    device.photoFiles.isFull = true;

    await openPhotoResult(device);

    expect(screen.getByText(/^Your photo couldn't be saved/)).toBeOnTheScreen();
  });

  it('returns to Home on Android Back', async () => {
    const pressAndroidBack = simulateAndroidBack();
    await openPhotoResult(createDeviceWithPlan('free'));

    await pressAndroidBack();

    expect(screen.getByLabelText('Add alarm')).toBeOnTheScreen();
  });

  it('returns to Home on Done', async () => {
    await openPhotoResult(createDeviceWithPlan('free'));

    await pressControl('Done');

    expect(screen.getByLabelText('Add alarm')).toBeOnTheScreen();
  });
});

describe('Save to album', () => {
  it('opens Membership for a free user', async () => {
    await openPhotoResult(createDeviceWithPlan('free'));

    await pressControl('Save to album');

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  });

  it.each(['free', 'annualVip'] as const)(
    'does nothing on plan %s if the phone stays locked',
    async (plan) => {
      const device = createDeviceWithPlan(plan);
      device.lockScreen.isUnlockDeclined = true;
      await openPhotoResult(device);

      await pressControl('Save to album');

      expect(screen.getByLabelText('Save to album')).toBeEnabled();
      expect(device.album.savedImages).toEqual([]);
    },
  );

  it('saves the original of an unframed photo', async () => {
    const device = createDeviceWithPlan('annualVip');
    await openPhotoResult(device);

    await pressControl('Save to album');

    expect(device.album.savedImages).toMatchObject([{ kind: 'file' }]);
  });

  it('offers system settings when access is denied', async () => {
    const device = createDeviceWithPlan('annualVip');
    device.album.isAccessDenied = true;
    await openPhotoResult(device);

    await pressControl('Save to album');
    await pressControl('Open Settings');

    expect(device.album.hasOpenedSettings).toBe(true);
  });

  it('reports a full album', async () => {
    const device = createDeviceWithPlan('annualVip');
    device.album.isFull = true;
    await openPhotoResult(device);

    await pressControl('Save to album');

    expect(screen.getByText(/couldn't be saved to your album/)).toBeOnTheScreen();
  });

  it('captures the view of a framed photo', async () => {
    const device = createDeviceWithPlan('lifetimeSvip');
    seedSettings(device, { frameId: 1 });
    await openPhotoResult(device);

    await pressControl('Save to album');
    await displayImages(listExportImages());

    expect(device.album.savedImages).toMatchObject([{ kind: 'view' }]);
  });
});

describe('Monthly collage', () => {
  async function openCollage(plan: ProductId = 'lifetimeSvip') {
    const device = createDeviceWithPlan(plan);
    await renderApp(device);
    await pressControl('Calendar', 'tab');
    await pressControl('Monthly collage');
    return device;
  }

  it('opens Membership for a VIP user', async () => {
    await openCollage('lifetimeVip');

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  });

  it("reports the month's wake-ups, best streak and usual time", async () => {
    await openCollage();

    expect(screen.getByLabelText(/2 wake-ups, 2 best streak, 07:02 usual time/)).toBeOnTheScreen();
  });

  it('is not saved while one image is still loading', async () => {
    const device = await openCollage();

    await pressControl('Save to album');
    await displayImages(listExportImages().slice(1));

    expect(device.album.savedImages).toEqual([]);
  });

  it('is saved once when every image has loaded', async () => {
    const device = await openCollage();

    await pressControl('Save to album');
    await displayImages([...listExportImages(), ...listExportImages()]);

    expect(device.album.savedImages).toHaveLength(1);
  });

  it('is saved after the user has left the screen', async () => {
    const device = await openCollage();
    await pressControl('Save to album');

    await pressControl('Back');
    await displayImages(listExportImages());

    expect(device.album.savedImages).toHaveLength(1);
  });

  it('reports denied access after the user has left the screen', async () => {
    const device = await openCollage();
    device.album.isAccessDenied = true;
    await pressControl('Save to album');

    await pressControl('Back');
    await displayImages(listExportImages());

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  it('reports a failure if its images never load', async () => {
    await openCollage();

    await pressControl('Save to album');
    await advanceTime(15_000);

    expect(screen.getByText(/couldn't be saved to your album/)).toBeOnTheScreen();
  });
});

describe('Frame chooser', () => {
  async function openFrameChooser(plan: ProductId) {
    await renderApp(createDeviceWithPlan(plan));
    await pressControl('Settings', 'tab');
    await pressControl(/^Photo frame/);
  }

  it('applies the chosen frame on Day Detail', async () => {
    await openFrameChooser('lifetimeSvip');

    await pressControl('Big hug', 'radio');
    await pressControl('Use this frame');
    await pressControl('Calendar', 'tab');
    await pressControl(/^Sunday 10 January/);

    expect(screen.getByLabelText(/^Wake-up photo.*Big hug frame$/)).toBeOnTheScreen();
  });

  it('opens Membership for a locked frame', async () => {
    await openFrameChooser('lifetimeVip');

    await pressControl('Big hug, needs SVIP', 'radio');
    await pressControl('Unlock with SVIP');

    expect(screen.getByText('Restore purchases')).toBeOnTheScreen();
  });
});
