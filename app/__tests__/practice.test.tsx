import { screen } from '@testing-library/react-native';

import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { listFiringTimes } from '@/test/alarmDevice';
import { getAlarmPlayback } from '@/test/alarms';
import { holdVSign, showScene } from '@/test/camera';
import { launchStore, seedSettings } from '@/test/device';
import { seedPlan } from '@/test/membership';
import { listStoredPhotos, seedPhotos } from '@/test/photos';
import { changeDevice, pressControl, renderApp } from '@/test/renderApp';
import { createEnrolledDevice } from '@/test/ringing';

/** Opens Practice on Sunday evening, before a one-time 07:00 alarm. On iOS the app itself would play. */
async function openPractice(prepareDevice?: (device: FakeServices) => void) {
  const device = createEnrolledDevice({ repeat: 'once' }, { now: '2027-01-10T22:00', platform: 'ios' });
  prepareDevice?.(device);
  await renderApp(device);
  await pressControl('Practice');
  return device;
}

describe('a completed hold', () => {
  it('acceptance 7: makes no sound, adds no photo and leaves the streak unchanged', async () => {
    const photos = buildDailyPhotos('2027-01-10', 3);
    const device = await openPractice((newDevice) => seedPhotos(newDevice, photos));

    await holdVSign(device);
    await pressControl('Done');

    expect(device.ringtonePlayer.startCount).toBe(0);
    expect(getAlarmPlayback(device)).toBeNull();
    expect(listStoredPhotos(device)).toEqual(photos);
    expect(screen.getByRole('button', { name: '3-day streak' })).toBeOnTheScreen();
  });

  it('writes no file', async () => {
    const device = await openPractice();

    await holdVSign(device);
    await pressControl('Done');

    expect(device.camera).toMatchObject({ exports: [], openFrameCount: 0 });
  });

  it('leaves the next alarm scheduled', async () => {
    const device = await openPractice();

    await holdVSign(device);
    await pressControl('Done');

    expect(listFiringTimes(device)[0]).toBe('2027-01-11T06:00:00Z');
  });

  it('ends the invitation to practise', async () => {
    const device = await openPractice((newDevice) =>
      seedSettings(newDevice, { practiceInvitationDone: false }),
    );

    await holdVSign(device);
    screen.unmount();
    const { getState } = await launchStore(device);

    expect(getState().settings.practiceInvitationDone).toBe(true);
  });

  it('can be repeated', async () => {
    const device = await openPractice();
    await holdVSign(device);

    await pressControl('Try again');
    await showScene(device, 'oneVSign');

    expect(screen.getByText('Hold…')).toBeOnTheScreen();
  });
});

describe('two-hand rehearsal', () => {
  async function openTwoHandPractice() {
    const device = await openPractice((newDevice) => seedPlan(newDevice, 'lifetimeSvip'));
    await pressControl('Try two hands');
    return device;
  }

  it('asks for the other hand after one V-sign', async () => {
    const device = await openTwoHandPractice();

    await holdVSign(device, 'oneVSign');

    expect(screen.getByText('Now a V with your other hand too')).toBeOnTheScreen();
  });

  it('completes with two V-signs', async () => {
    const device = await openTwoHandPractice();

    await holdVSign(device, 'twoVSigns');

    expect(screen.getByText("You've got it!")).toBeOnTheScreen();
  });

  it('opens Membership without SVIP', async () => {
    await openPractice();

    await pressControl('Try two hands');

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});

it('stops the camera and the fill light while another screen covers it', async () => {
  const device = await openPractice();

  await pressControl('Try two hands');

  expect(device.camera.isOpen).toBe(false);
  expect(device.display.isFillLightOn).toBe(false);
});

it('is replaced by a real alarm, which needs a hold of its own', async () => {
  const device = await openPractice();
  await showScene(device, 'oneVSign', 750);

  await changeDevice(() => device.scheduler.fireNextTrigger());
  await showScene(device, 'oneVSign', 750);

  expect(screen.queryByText('Practice')).not.toBeOnTheScreen();
  expect(screen.getByText('Hold…')).toBeOnTheScreen();
});
