import { act, fireEvent, render, type RenderOptions, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeCameraPreview } from '@/dev/camera/createFakeCameraPreview';
import type { FakeServices } from '@/dev/FakeServices';

/** Advances Jest's fake timers and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on a device from `createDevice`. */
export async function renderApp(device: FakeServices, options?: RenderOptions) {
  render(<App services={{ ...device, CameraPreview: createFakeCameraPreview(device.camera) }} />, options);
  await advanceTime();
}

export async function restartApp(device: FakeServices) {
  screen.unmount();
  await renderApp(device);
}

/** Applies a change that comes from outside the app, such as an alarm firing or a return to the foreground. */
export async function changeDevice(change: () => unknown) {
  await act(async () => {
    await change();
  });
  await advanceTime();
}

/** Presses the control with this accessible name. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
