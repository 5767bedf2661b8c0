import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each root throws if the other platform evaluates it. */
registerRootComponent(
  Platform.OS === 'web'
    ? (require('./browser/BrowserRoot') as typeof import('./browser/BrowserRoot')).BrowserRoot
    : (require('./PhoneRoot') as typeof import('./PhoneRoot')).PhoneRoot,
);
