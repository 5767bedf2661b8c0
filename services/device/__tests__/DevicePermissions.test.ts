import { createPendingPromise } from '@/test/faultInjection';

import { DevicePermissions } from '../DevicePermissions';

const IOS_STATUS = {
  authorization: 'granted',
  canUseFullScreenIntent: null,
  isBatteryRestricted: null,
  isTimeSensitiveEnabled: true,
  volume: 1,
};

function createPermissions() {
  const granted = { status: 'granted', canAskAgain: true };
  const bindings = {
    camera: {
      getCameraPermissionsAsync: jest.fn().mockResolvedValue(granted),
      requestCameraPermissionsAsync: jest.fn(),
    },
    notifications: {
      getPermissionsAsync: jest.fn().mockResolvedValue(granted),
      requestPermissionsAsync: jest.fn(),
    },
    linking: { openSettings: jest.fn() },
    systemAlarm: {
      getStatus: jest.fn().mockResolvedValue(IOS_STATUS),
      requestAuthorization: jest.fn(),
      openSettings: jest.fn(),
    },
  };
  return { ...bindings, permissions: new DevicePermissions(bindings) };
}

describe('DevicePermissions', () => {
  it.each([
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('reports the camera response %j as %s', async (response, expected) => {
    const { permissions, camera } = createPermissions();
    camera.getCameraPermissionsAsync.mockResolvedValue(response);

    expect((await permissions.getStatuses()).camera).toBe(expected);
  });

  it.each([
    [{ authorization: 'denied' }, { alarms: 'blocked' }],
    [{ authorization: 'unsupported' }, { alarms: 'unsupported' }],
    [{ isTimeSensitiveEnabled: false }, { timeSensitiveAlerts: 'blocked' }],
    [{ canUseFullScreenIntent: true }, { fullScreenAlerts: 'granted' }],
    [{ canUseFullScreenIntent: null }, { fullScreenAlerts: 'unsupported' }],
    [{ isBatteryRestricted: true }, { backgroundActivity: 'blocked' }],
    [{ isBatteryRestricted: false }, { backgroundActivity: 'granted' }],
  ])('reports the system status %j as %j', async (status, expected) => {
    const { permissions, systemAlarm } = createPermissions();
    systemAlarm.getStatus.mockResolvedValue({ ...IOS_STATUS, ...status });

    expect(await permissions.getStatuses()).toMatchObject(expected);
  });

  it('reports the other permissions when one cannot be read', async () => {
    const { permissions, systemAlarm } = createPermissions();
    systemAlarm.getStatus.mockRejectedValue(new Error('getStatus failed'));

    expect(await permissions.getStatuses()).toMatchObject({ camera: 'granted', alarms: 'undetermined' });
  });

  it('reports the other permissions after 2 s when one read never settles', async () => {
    jest.useFakeTimers();
    const { permissions, systemAlarm } = createPermissions();
    systemAlarm.getStatus.mockImplementation(createPendingPromise);
    const handleStatuses = jest.fn();

    void permissions.getStatuses().then(handleStatuses);
    await jest.advanceTimersByTimeAsync(2000);

    expect(handleStatuses).toHaveBeenCalledWith(expect.objectContaining({ camera: 'granted' }));
  });

  it('asks for alerts and sounds, and not for a badge', async () => {
    const { permissions, notifications } = createPermissions();

    await permissions.requestPermission('notifications');

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('opens the dedicated settings page of a permission that has one', async () => {
    const { permissions, systemAlarm } = createPermissions();

    await permissions.openSettings('fullScreenAlerts');

    expect(systemAlarm.openSettings).toHaveBeenCalledWith('fullScreenIntent');
  });

  it("opens the app's settings page for the camera", async () => {
    const { permissions, linking } = createPermissions();

    await permissions.openSettings('camera');

    expect(linking.openSettings).toHaveBeenCalled();
  });
});
