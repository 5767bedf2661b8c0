import { screen } from '@testing-library/react-native';

import { createDevice } from '@/test/device';
import { buildPhoto, seedPhotos } from '@/test/photos';
import { pressControl, renderApp } from '@/test/renderApp';

test('selects the tab that the user presses', async () => {
  await renderApp(createDevice());

  await pressControl('Calendar', 'tab');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

describe('when a screen throws while rendering', () => {
  async function renderCrashingApp() {
    const device = createDevice();
    seedPhotos(device, [buildPhoto('2027-01-11T05:00')]);
    const getUri = jest.spyOn(device.photoFiles, 'getUri').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp(device);
    await pressControl('Calendar', 'tab');
    logError.mockRestore();
    getUri.mockRestore();
  }

  test('shows an error in place of the screen', async () => {
    await renderCrashingApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('"Try again" renders the screen again', async () => {
    await renderCrashingApp();

    await pressControl('Try again');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });
});
