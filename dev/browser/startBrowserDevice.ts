import { DEVICE_STATE_KEY, restoreDeviceState, serializeDeviceState } from '../deviceState';
import { BrowserServices } from './BrowserServices';

declare global {
  interface Window {
    /** For the browser console and the end-to-end tests. */
    device: BrowserServices;
  }
}

const saveOnExit = new AbortController();

/** Creates the simulated phone. Its state outlives the page, so a reload acts as an app restart. */
export function startBrowserDevice(): Promise<BrowserServices> {
  const device = new BrowserServices();

  const savedState = localStorage.getItem(DEVICE_STATE_KEY);
  if (savedState === null) applyFirstLaunchState(device);
  else restoreDeviceState(device, savedState);

  window.addEventListener(
    'pagehide',
    () => localStorage.setItem(DEVICE_STATE_KEY, serializeDeviceState(device)),
    { signal: saveOnExit.signal },
  );
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) device.lifecycle.enterBackground();
    else device.lifecycle.enterForeground();
  });

  window.device = device;
  return Promise.resolve(device);
}

/** Returns to a fresh install on a new phone. */
export function resetBrowserDevice(): void {
  saveOnExit.abort();
  localStorage.clear();
  location.reload();
}

function applyFirstLaunchState({ permissions, localization }: BrowserServices): void {
  permissions.statuses.camera = 'undetermined';
  permissions.statuses.notifications = 'undetermined';
  permissions.statuses.alarms = 'undetermined';
  localization.formats.uses24HourClock = !new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions()
    .hour12;
}
