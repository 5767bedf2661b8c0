import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/Services';

import { App } from './App';

/** Starts the app on a phone. The splash screen stays until `App` has its first screen ready. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
