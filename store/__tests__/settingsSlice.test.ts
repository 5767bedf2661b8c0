import { createDevice, launchStore } from '@/test/device';

test('a changed setting survives a restart', async () => {
  const device = createDevice();
  const firstLaunch = await launchStore(device);
  await firstLaunch.getState().updateSettings({ onboardingStep: 'alarms' });
  firstLaunch.quitApp();

  const { getState } = await launchStore(device);

  expect(getState().settings.onboardingStep).toBe('alarms');
});

test('empty storage is a first launch', async () => {
  const device = createDevice();
  device.storage.values.clear();

  const { getState } = await launchStore(device);

  expect(getState().settings.onboardingDone).toBe(false);
});

test('unreadable settings are not a first launch', async () => {
  const device = createDevice();
  device.storage.values.set('settings', '{"version":1,"rec');

  const { getState } = await launchStore(device);

  expect(getState().settings.onboardingDone).toBe(true);
});

test('continuing without unreadable settings does not restart onboarding', async () => {
  const device = createDevice();
  device.storage.values.set('settings', '{"version":1,"rec');
  const firstLaunch = await launchStore(device);
  await firstLaunch.getState().quarantineInvalidRecords();
  firstLaunch.quitApp();

  const { getState } = await launchStore(device);

  expect(getState().settings.onboardingDone).toBe(true);
});

describe('with storage full', () => {
  async function updateSettingOnFullDevice() {
    const device = createDevice();
    const { getState } = await launchStore(device);
    device.storage.isFull = true;
    await getState().updateSettings({ onboardingStep: 'alarms' });
    return getState();
  }

  test('a change still applies', async () => {
    const state = await updateSettingOnFullDevice();

    expect(state.settings.onboardingStep).toBe('alarms');
  });

  test('the user is told that it was not saved', async () => {
    const state = await updateSettingOnFullDevice();

    expect(state.toast).toEqual({ kind: 'error', message: expect.stringContaining("couldn't be saved") });
  });
});
