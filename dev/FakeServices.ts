import type { CoreServices } from '@/services/Services';

import { FakeAlbum } from './FakeAlbum';
import { FakeBilling } from './FakeBilling';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeDisplay } from './FakeDisplay';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLocalization } from './FakeLocalization';
import { FakeLockScreen } from './FakeLockScreen';
import { FakePermissions } from './FakePermissions';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakeRecognizer } from './FakeRecognizer';
import { FakeRingtonePlayer } from './FakeRingtonePlayer';
import { FakeScheduler } from './FakeScheduler';
import { FakeStorage } from './FakeStorage';

/** A whole device in memory. Passing the same instance to a second app or store simulates a restart. */
export class FakeServices implements CoreServices {
  readonly clock = new FakeClock();
  readonly lifecycle = new FakeLifecycle();
  readonly permissions = new FakePermissions();
  readonly album = new FakeAlbum();
  readonly billing = new FakeBilling(this.clock);
  readonly camera = new FakeCamera();
  readonly display = new FakeDisplay();
  readonly localization = new FakeLocalization();
  readonly lockScreen = new FakeLockScreen();
  readonly photoFiles = new FakePhotoFiles();
  readonly recognizer = new FakeRecognizer();
  readonly ringtonePlayer = new FakeRingtonePlayer();
  readonly scheduler = new FakeScheduler(this);
  readonly storage = new FakeStorage();
}
