import { UnavailableBilling } from '@/services/device/UnavailableBilling';
import type { Services } from '@/services/Services';

import { FakeClock } from '../FakeClock';
import { FakeLifecycle } from '../FakeLifecycle';
import { FakeLocalization } from '../FakeLocalization';
import { FakeLockScreen } from '../FakeLockScreen';
import { FakePermissions } from '../FakePermissions';
import { FakeRingtonePlayer } from '../FakeRingtonePlayer';
import { FakeScheduler } from '../FakeScheduler';
import { BrowserStorage } from './BrowserStorage';

/** Real adapters where a browser has the facility, and stand-ins for the rest. */
export class BrowserServices implements Services {
  readonly clock = new FakeClock();
  readonly lifecycle = new FakeLifecycle();
  readonly permissions = new FakePermissions();
  readonly billing = new UnavailableBilling();
  readonly localization = new FakeLocalization();
  readonly lockScreen = new FakeLockScreen();
  readonly ringtonePlayer = new FakeRingtonePlayer();
  readonly scheduler = new FakeScheduler(this);
  readonly storage = new BrowserStorage();
}
