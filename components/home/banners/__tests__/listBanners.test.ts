import type { FakeServices } from '@/dev/FakeServices';
import type { PermissionStatuses } from '@/services/Permissions';
import { ALARMS_COLLECTION } from '@/store/alarms/collections';
import { FACE_PROFILE_COLLECTION } from '@/store/faceSlice';
import { type AlarmDeviceOptions, createAlarmDevice } from '@/test/alarmDevice';
import { buildAlarm, buildAlarms, seedAlarms } from '@/test/alarms';
import { launchStore, seedSettings } from '@/test/device';
import { seedFaceProfile } from '@/test/faces';
import { seedPlan } from '@/test/membership';
import { buildPhoto, seedPhotos } from '@/test/photos';

import { listBanners } from '../listBanners';

/** Launches on Monday 2027-01-11 at 06:00. Unless `prepareDevice` changes something, no banner applies. */
async function launchHome(prepareDevice: (device: FakeServices) => unknown, options?: AlarmDeviceOptions) {
  const device = createAlarmDevice(options);
  seedFaceProfile(device);
  prepareDevice(device);
  const { getState } = await launchStore(device);
  const actions = { navigation: { navigate: jest.fn() }, enableAlarms: jest.fn() };

  return {
    device,
    actions,
    getTopBanner: () => listBanners(getState(), actions)[0],
    listTitles: () => listBanners(getState(), actions).map(({ title }) => title),
  };
}

function launchWithPermissions(statuses: Partial<PermissionStatuses>) {
  return launchHome(({ permissions }) => Object.assign(permissions.statuses, statuses));
}

it('lists no banner when nothing is wrong', async () => {
  const home = await launchWithPermissions({});

  expect(home.listTitles()).toEqual([]);
});

it('lists the most serious banner first', async () => {
  const home = await launchHome((device) => {
    seedSettings(device, { practiceInvitationDone: false });
    seedAlarms(device, [...buildAlarms(3), buildAlarm({ id: 'missed', nextDueLocal: '2027-01-10T07:00' })]);
    device.storage.values.set(FACE_PROFILE_COLLECTION.key, '{');
    Object.assign(device.permissions.statuses, {
      alarms: 'unsupported',
      camera: 'denied',
      notifications: 'denied',
    });
  });

  expect(home.listTitles()).toEqual([
    'Some saved data is damaged',
    "Your alarms can't ring",
    'Allow the camera',
    '1 alarm missed',
    'Let your panda learn your face',
    '1 alarm switched off',
    'Turn silent mode off before bed',
    'Have a go first',
  ]);
});

describe('permissions', () => {
  it.each([
    ['alarms', 'Allow alarms'],
    ['backgroundActivity', 'Battery limits can stop alarms'],
    ['camera', 'Allow the camera'],
    ['fullScreenAlerts', 'Allow full-screen alerts'],
    ['notifications', 'Allow notifications'],
  ])('opens the system settings for blocked %s from "%s"', async (permission, expectedTitle) => {
    const home = await launchWithPermissions({ [permission]: 'blocked' });

    await home.getTopBanner().onPress?.();

    expect(home.getTopBanner().title).toBe(expectedTitle);
    expect(home.device.permissions.openedSettings).toEqual([permission]);
  });

  it('removes the banner once its prompt is accepted', async () => {
    const home = await launchWithPermissions({ camera: 'denied' });

    await home.getTopBanner().onPress?.();

    expect(home.listTitles()).toEqual([]);
  });

  it('warns of blocked time-sensitive alerts in notification mode', async () => {
    const home = await launchWithPermissions({ alarms: 'unsupported', timeSensitiveAlerts: 'blocked' });

    expect(home.getTopBanner().title).toBe('A Focus can silence alarms');
  });

  it('ignores blocked time-sensitive alerts in system mode', async () => {
    const home = await launchWithPermissions({ timeSensitiveAlerts: 'blocked' });

    expect(home.listTitles()).toEqual([]);
  });
});

describe('alarms', () => {
  it('warns of a low alarm volume', async () => {
    const home = await launchHome(({ scheduler }) => (scheduler.systemAlarm.volume = 0.1));

    expect(home.listTitles()).toEqual(['Alarm volume is low']);
  });

  it('warns when the notification limit drops an alert', async () => {
    const home = await launchHome(
      (device) => {
        seedPlan(device, 'lifetimeVip');
        seedAlarms(device, buildAlarms(9, { repeat: 'weekdays' }));
      },
      { platform: 'ios', mode: 'notification' },
    );

    expect(home.getTopBanner().title).toBe('Later alarms may not ring');
  });

  it('retries the alarms that could not be scheduled', async () => {
    const home = await launchHome((device) => {
      seedAlarms(device, [buildAlarm()]);
      device.scheduler.isSchedulingFailing = true;
    });

    home.getTopBanner().onPress?.();

    expect(home.actions.enableAlarms).toHaveBeenCalledWith([expect.objectContaining({ id: 'alarm-1' })]);
  });

  it('names the latest missed alarm and counts the earlier ones', async () => {
    const home = await launchHome((device) =>
      seedAlarms(device, [buildAlarm({ nextDueLocal: '2027-01-08T07:00' })]),
    );

    expect(home.getTopBanner().message).toContain('Your alarm at 07:00 yesterday, and 2 before it.');
  });

  it('opens Settings from the missed-alarm banner', async () => {
    const home = await launchHome((device) =>
      seedAlarms(device, [buildAlarm({ nextDueLocal: '2027-01-10T07:00' })]),
    );

    home.getTopBanner().onPress?.();

    expect(home.actions.navigation.navigate).toHaveBeenCalledWith('Tabs', { screen: 'Settings' });
  });

  it.each([
    [4, '07:15'],
    [5, '07:15 and 07:20'],
    [8, '07:15, 07:20, 07:25 and 2 more'],
  ])('names what a downgrade with %i alarms switched off', async (alarmCount, expectedTimes) => {
    const home = await launchHome((device) => seedAlarms(device, buildAlarms(alarmCount)));

    expect(home.getTopBanner().message).toMatch(new RegExp(`^${expectedTimes} won't ring`));
  });

  it('opens Membership from the downgrade banner', async () => {
    const home = await launchHome((device) => seedAlarms(device, buildAlarms(4)));

    home.getTopBanner().onPress?.();

    expect(home.actions.navigation.navigate).toHaveBeenCalledWith('Membership', { feature: 'alarmLimit' });
  });

  it('enables the downgraded alarms from the same banner after a renewal', async () => {
    const home = await launchHome((device) => {
      seedPlan(device, 'lifetimeVip');
      seedAlarms(device, [buildAlarm({ enabled: false, disabledReason: 'downgrade', isOverLimit: true })]);
    });

    home.getTopBanner().onPress?.();

    expect(home.actions.enableAlarms).toHaveBeenCalledWith([expect.objectContaining({ id: 'alarm-1' })]);
  });
});

describe('storage', () => {
  it('reads again from the banner of a failed read', async () => {
    const home = await launchHome(({ storage }) =>
      jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error')),
    );
    jest.mocked(home.device.storage.getItem).mockRestore();

    await home.getTopBanner().onPress?.();

    expect(home.listTitles()).toEqual([]);
  });

  it('asks for an update when a newer version wrote the data', async () => {
    const home = await launchHome(({ storage }) =>
      storage.values.set(ALARMS_COLLECTION.key, '{"version":99}'),
    );

    expect(home.listTitles()).toEqual(['Please update Pandawn']);
  });
});

describe('setup', () => {
  it('opens enrolment when no face is enrolled', async () => {
    const home = await launchHome(({ storage }) => storage.values.delete(FACE_PROFILE_COLLECTION.key));

    home.getTopBanner().onPress?.();

    expect(home.actions.navigation.navigate).toHaveBeenCalledWith('FaceEnrolment');
  });

  it('does not invite a user with a wake-up photo to practise', async () => {
    const home = await launchHome((device) => {
      seedSettings(device, { practiceInvitationDone: false });
      seedPhotos(device, [buildPhoto('2027-01-10T07:01')]);
    });

    expect(home.listTitles()).toEqual([]);
  });

  it('ends the invitation to practise when it is dismissed', async () => {
    const home = await launchHome((device) => seedSettings(device, { practiceInvitationDone: false }));

    await home.getTopBanner().onDismiss?.();

    expect(home.listTitles()).toEqual([]);
  });
});
