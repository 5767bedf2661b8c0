import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
