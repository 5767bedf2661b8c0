import { UnavailableBilling } from '@/services/device/UnavailableBilling';
import type { Services } from '@/services/Services';

import { FakeClock } from './FakeClock';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLocalization } from './FakeLocalization';
import { FakeLockScreen } from './FakeLockScreen';
import { FakePermissions } from './FakePermissions';
import { FakeRingtonePlayer } from './FakeRingtonePlayer';
import { FakeScheduler } from './FakeScheduler';
import { FakeStorage } from './FakeStorage';

/** A whole device in memory. Passing the same instance to a second app or store simulates a restart. */
export class FakeServices implements Services {
  readonly clock = new FakeClock();
  readonly lifecycle = new FakeLifecycle();
  readonly permissions = new FakePermissions();
  readonly billing = new UnavailableBilling();
  readonly localization = new FakeLocalization();
  readonly lockScreen = new FakeLockScreen();
  readonly ringtonePlayer = new FakeRingtonePlayer();
  readonly scheduler = new FakeScheduler(this);
  readonly storage = new FakeStorage();
}
