import { registerRootComponent } from 'expo';

import { BrowserRoot } from './browser/BrowserRoot';
import { startBrowserDevice } from './browser/startBrowserDevice';

void startBrowserDevice().then((device) => registerRootComponent(() => <BrowserRoot device={device} />));
