import type { AlarmScheduler } from './AlarmScheduler';
import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Localization } from './Localization';
import type { LockScreen } from './LockScreen';
import type { Permissions } from './Permissions';
import type { RingtonePlayer } from './RingtonePlayer';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  billing: Billing;
  clock: Clock;
  lifecycle: AppLifecycle;
  localization: Localization;
  lockScreen: LockScreen;
  permissions: Permissions;
  ringtonePlayer: RingtonePlayer;
  scheduler: AlarmScheduler;
  storage: KeyValueStorage;
}
