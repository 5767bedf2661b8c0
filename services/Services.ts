import type { AlarmScheduler } from './AlarmScheduler';
import type { Album } from './Album';
import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { CameraPreview } from './Camera';
import type { Clock } from './Clock';
import type { Display } from './Display';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Localization } from './Localization';
import type { LockScreen } from './LockScreen';
import type { Permissions } from './Permissions';
import type { PhotoFiles } from './PhotoFiles';
import type { Recognizer } from './Recognizer';
import type { RingtonePlayer } from './RingtonePlayer';

/** The services that need no React, so the store also runs in plain Node. */
export interface CoreServices {
  album: Album;
  billing: Billing;
  clock: Clock;
  display: Display;
  lifecycle: AppLifecycle;
  localization: Localization;
  lockScreen: LockScreen;
  permissions: Permissions;
  photoFiles: PhotoFiles;
  recognizer: Recognizer;
  ringtonePlayer: RingtonePlayer;
  scheduler: AlarmScheduler;
  storage: KeyValueStorage;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services extends CoreServices {
  CameraPreview: CameraPreview;
}
