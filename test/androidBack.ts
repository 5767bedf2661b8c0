import { BackHandler } from 'react-native';

import { changeDevice } from './renderApp';

/** Jest loads the iOS BackHandler, which does nothing. Call this before rendering; it returns the key press. */
export function simulateAndroidBack() {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  // Android calls the newest listener first, and stops at the first one that returns true.
  return () => changeDevice(() => [...listeners].reverse().some((listener) => listener()));
}
