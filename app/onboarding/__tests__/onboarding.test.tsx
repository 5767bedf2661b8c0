import { fireEvent, screen } from '@testing-library/react-native';

import type { Settings } from '@/store/settingsSlice';
import { simulateAndroidBack } from '@/test/androidBack';
import { completeEnrolment } from '@/test/camera';
import { createDevice } from '@/test/device';
import { seedFaceProfile } from '@/test/faces';
import { seedOnboarding } from '@/test/onboarding';
import { changeDevice, pressControl, renderApp, restartApp } from '@/test/renderApp';

function createOnboardingDevice(step: Settings['onboardingStep']) {
  const device = createDevice();
  seedOnboarding(device, step);
  return device;
}

test('a first launch opens the introduction', async () => {
  const device = createDevice();
  device.storage.values.clear();

  await renderApp(device);

  expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
});

test('swiping to the last panel leads to the camera step', async () => {
  await renderApp(createOnboardingDevice('intro'));

  fireEvent.scroll(screen.getByTestId('intro-pager'), { nativeEvent: { contentOffset: { x: 10_000 } } });
  await pressControl('Get started');

  expect(screen.getByText('Without the camera')).toBeOnTheScreen();
});

test('camera, notification and alarm permission are requested in turn', async () => {
  const device = createOnboardingDevice('intro');
  const requestPermission = jest.spyOn(device.permissions, 'requestPermission');
  await renderApp(device);

  await pressControl('Skip');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Continue');

  expect(requestPermission.mock.calls).toEqual([['camera'], ['notifications'], ['alarms']]);
});

test.each(['denied', 'blocked', 'undetermined'] as const)(
  'a step can be skipped after its prompt ends as %s',
  async (promptAnswer) => {
    const device = createOnboardingDevice('camera');
    device.permissions.promptAnswer = promptAnswer;
    await renderApp(device);
    await pressControl('Continue');

    await pressControl('Not now');

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  },
);

describe('a blocked permission', () => {
  async function openBlockedStep() {
    const device = createOnboardingDevice('camera');
    device.permissions.statuses.camera = 'blocked';
    await renderApp(device);
    return device;
  }

  it('leads to system settings', async () => {
    const device = await openBlockedStep();

    await pressControl('Open Settings');

    expect(device.permissions.openedSettings).toEqual(['camera']);
  });

  it('shows as allowed after it is granted in system settings', async () => {
    const device = await openBlockedStep();

    device.permissions.statuses.camera = 'granted';
    await changeDevice(() => device.lifecycle.enterForeground());

    expect(screen.getByText('The camera is allowed')).toBeOnTheScreen();
  });
});

test('a phone without system alarms gets the silent-mode tip', async () => {
  const device = createOnboardingDevice('alarms');
  device.permissions.statuses.alarms = 'unsupported';

  await renderApp(device);

  expect(screen.getByText('Turn silent mode off before bed')).toBeOnTheScreen();
});

test('Android Back opens the previous step', async () => {
  const pressAndroidBack = simulateAndroidBack();
  await renderApp(createOnboardingDevice('notifications'));

  await pressAndroidBack();

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('a restart resumes at the same step', async () => {
  const device = createOnboardingDevice('camera');
  await renderApp(device);
  await pressControl('Continue');

  await restartApp(device);

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('enrolment leads to Home', async () => {
  const device = createOnboardingDevice('enrolment');
  device.permissions.statuses.camera = 'granted';
  await renderApp(device);

  await completeEnrolment();

  expect(screen.getByRole('tab', { name: 'Alarms' })).toBeSelected();
});

test('a restart does not repeat a saved enrolment', async () => {
  const device = createOnboardingDevice('enrolment');
  seedFaceProfile(device);

  await renderApp(device);

  expect(screen.getByText('Nice to meet you!')).toBeOnTheScreen();
});

test('later launches open Home after enrolment is skipped', async () => {
  const device = createOnboardingDevice('enrolment');
  await renderApp(device);
  await pressControl('Skip for now');

  await restartApp(device);

  expect(screen.getByRole('tab', { name: 'Alarms' })).toBeSelected();
});
