import * as Audio from 'expo-audio';

import { DeviceRingtonePlayer } from '@/services/device/DeviceRingtonePlayer';

import { DEVICE_STATE_KEY, restoreDeviceState, serializeDeviceState } from '../deviceState';
import { FakeServices } from '../FakeServices';
import { BrowserServices } from './BrowserServices';
import { detectCameraMode } from './cameraMode';

declare global {
  interface Window {
    /** For the browser console and the end-to-end tests. */
    device: BrowserServices;
  }
}

const SOUND_POLL_INTERVAL_MS = 250;

const exitListenerController = new AbortController();

/** Creates the simulated phone. Its state outlives the page, so a reload acts as an app restart. */
export async function startBrowserDevice(): Promise<BrowserServices> {
  const device = new BrowserServices(await detectCameraMode());
  await device.photoFiles.loadFiles();

  const savedState = localStorage.getItem(DEVICE_STATE_KEY);
  if (savedState === null) applyFirstLaunchState(device);
  else restoreDeviceState(device, savedState);

  window.addEventListener(
    'pagehide',
    () => localStorage.setItem(DEVICE_STATE_KEY, serializeDeviceState(device)),
    { signal: exitListenerController.signal },
  );
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) device.lifecycle.enterBackground();
    else device.lifecycle.enterForeground();
  });
  // expo-audio drops the promise of the browser's `play()`, which rejects if the sound stops while loading.
  window.addEventListener('unhandledrejection', (event) => {
    if (String(event.reason).startsWith('AbortError: The play() request')) event.preventDefault();
  });
  startSystemSound(device);

  window.device = device;
  return device;
}

/** Returns to a fresh install on a new phone. */
export async function resetBrowserDevice(device: BrowserServices): Promise<void> {
  await eraseAllData(device);
  location.reload();
}

/** Returns to a fresh install whose store account keeps its plan, for Restore to find. */
export async function reinstallApp(device: BrowserServices): Promise<void> {
  await eraseAllData(device);

  const newDevice = new FakeServices();
  applyFirstLaunchState(newDevice);
  newDevice.billing.membership = device.billing.membership;
  newDevice.billing.hasReceipt = false;
  localStorage.setItem(DEVICE_STATE_KEY, serializeDeviceState(newDevice));
  location.reload();
}

async function eraseAllData({ photoFiles }: BrowserServices): Promise<void> {
  await photoFiles.deleteAllFiles();
  exitListenerController.abort();
  localStorage.clear();
}

/** Makes audible what the simulated operating system plays. */
function startSystemSound({ scheduler }: BrowserServices): void {
  const player = new DeviceRingtonePlayer(Audio);

  setInterval(() => {
    // Browsers refuse to play before the first click on the page.
    const playback = navigator.userActivation.hasBeenActive ? scheduler.getPlayback() : null;
    if (playback) void player.playRingtone(playback.ringtoneId, playback.volume);
    else player.stopRingtone();
  }, SOUND_POLL_INTERVAL_MS);
}

function applyFirstLaunchState({ permissions, localization }: BrowserServices | FakeServices): void {
  permissions.statuses.camera = 'undetermined';
  permissions.statuses.notifications = 'undetermined';
  permissions.statuses.alarms = 'undetermined';
  const { hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  localization.formats.uses24HourClock = !hour12;
}
