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

describe('a change that failed to save', () => {
  async function failWriteThenFreeSpace() {
    const device = createDevice();
    const { getState, quitApp } = await launchStore(device);
    device.storage.isFull = true;
    await getState().updateSettings({ onboardingStep: 'alarms' });
    device.storage.isFull = false;
    return { device, getState, quitApp };
  }

  test('is stored with the next change', async () => {
    const { device, getState, quitApp } = await failWriteThenFreeSpace();

    await getState().updateSettings({ frameId: 2 });
    quitApp();

    expect((await launchStore(device)).getState().settings.onboardingStep).toBe('alarms');
  });

  test('is stored on return to the foreground', async () => {
    const { device, quitApp } = await failWriteThenFreeSpace();

    device.lifecycle.enterForeground();
    await jest.advanceTimersByTimeAsync(0);
    quitApp();

    expect((await launchStore(device)).getState().settings.onboardingStep).toBe('alarms');
  });

  test('is not undone by reading the settings again', async () => {
    const { getState } = await failWriteThenFreeSpace();

    await getState().loadSettings();

    expect(getState().settings.onboardingStep).toBe('alarms');
  });
});
