import { createDevice, launchStore } from '@/test/device';

test.each(['undetermined', 'denied'] as const)('prompts for a permission that is %s', async (status) => {
  const device = createDevice();
  device.permissions.statuses.camera = status;
  const { getState } = await launchStore(device);

  await getState().requestPermission('camera');

  expect(getState().permissions.camera).toBe('granted');
});

test.each([
  ['is blocked', 'camera', 'blocked'],
  ['has no system prompt', 'fullScreenAlerts', 'denied'],
] as const)('opens system settings for a permission that %s', async (_description, kind, status) => {
  const device = createDevice();
  device.permissions.statuses[kind] = status;
  const { getState } = await launchStore(device);

  await getState().requestPermission(kind);

  expect(device.permissions.openedSettings).toEqual([kind]);
});

test('tells the user when the system prompt fails', async () => {
  const device = createDevice();
  device.permissions.statuses.alarms = 'undetermined';
  jest.spyOn(device.permissions, 'requestPermission').mockRejectedValue(new Error('Prompt unavailable'));
  const { getState } = await launchStore(device);

  await getState().requestPermission('alarms');

  expect(getState().toast).toEqual({ kind: 'error', message: expect.stringContaining('Settings') });
});
