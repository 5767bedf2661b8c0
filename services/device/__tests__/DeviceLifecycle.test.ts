import type { AppStateStatus } from 'react-native';

import { DeviceLifecycle } from '../DeviceLifecycle';

function createLifecycle(currentState: AppStateStatus, currentTimeZone: string) {
  const reloadApp = jest.fn().mockResolvedValue(undefined);
  const lifecycle = new DeviceLifecycle({
    appState: { currentState, addEventListener: jest.fn() },
    getTimeZone: jest.fn().mockReturnValueOnce('Europe/Berlin').mockReturnValue(currentTimeZone),
    reloadApp,
  });
  return { lifecycle, reloadApp };
}

test.each([
  ['active', 'Europe/Berlin', true],
  ['inactive', 'Europe/Berlin', true],
  ['background', 'Europe/Berlin', false],
  ['active', 'America/New_York', false],
] as const)('an app launched in Berlin that is %s in %s is foreground: %s', (state, timeZone, expected) => {
  const { lifecycle } = createLifecycle(state, timeZone);

  expect(lifecycle.isForeground()).toBe(expected);
});

test.each([
  ['active', 'Europe/Berlin', 0],
  ['background', 'America/New_York', 0],
  ['active', 'America/New_York', 1],
] as const)(
  'an app launched in Berlin that is %s in %s reloads %i times',
  (state, timeZone, expectedCount) => {
    const { lifecycle, reloadApp } = createLifecycle(state, timeZone);

    lifecycle.isForeground();
    lifecycle.isForeground();

    expect(reloadApp).toHaveBeenCalledTimes(expectedCount);
  },
);
