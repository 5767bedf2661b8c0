import * as Audio from 'expo-audio';

import type { CameraPreview } from '@/services/Camera';
import { DeviceRingtonePlayer } from '@/services/device/DeviceRingtonePlayer';
import type { Recognizer } from '@/services/Recognizer';
import type { Services } from '@/services/Services';

import { createFakeCameraPreview } from '../camera/createFakeCameraPreview';
import { FakeBilling } from '../FakeBilling';
import { FakeCamera } from '../FakeCamera';
import { FakeClock } from '../FakeClock';
import { FakeDisplay } from '../FakeDisplay';
import { FakeLifecycle } from '../FakeLifecycle';
import { FakeLocalization } from '../FakeLocalization';
import { FakeLockScreen } from '../FakeLockScreen';
import { FakeRecognizer } from '../FakeRecognizer';
import { FakeScheduler } from '../FakeScheduler';
import { createBrowserRecognizer } from '../litert/createBrowserRecognizer';
import { BrowserAlbum } from './BrowserAlbum';
import { BrowserPermissions } from './BrowserPermissions';
import { BrowserPhotoFiles } from './BrowserPhotoFiles';
import { BrowserStorage } from './BrowserStorage';
import type { CameraMode } from './cameraMode';
import { WebcamPreview } from './WebcamPreview';

/** Real adapters where a browser has the facility, and stand-ins for the rest. */
export class BrowserServices implements Services {
  readonly clock = new FakeClock();
  readonly lifecycle = new FakeLifecycle();
  readonly permissions = new BrowserPermissions();
  readonly album = new BrowserAlbum();
  readonly billing = new FakeBilling(this.clock);
  readonly camera = new FakeCamera();
  readonly display = new FakeDisplay();
  readonly localization = new FakeLocalization();
  readonly lockScreen = new FakeLockScreen();
  readonly photoFiles = new BrowserPhotoFiles();
  readonly ringtonePlayer = new DeviceRingtonePlayer(Audio);
  readonly scheduler = new FakeScheduler(this);
  readonly storage = new BrowserStorage();
  readonly CameraPreview: CameraPreview;
  readonly recognizer: Recognizer;

  constructor(readonly cameraMode: CameraMode) {
    const usesWebcam = cameraMode === 'webcam';
    this.CameraPreview = usesWebcam ? WebcamPreview : createFakeCameraPreview(this.camera);
    this.recognizer = usesWebcam ? createBrowserRecognizer() : new FakeRecognizer();
  }
}
