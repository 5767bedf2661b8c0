import { FakeServices } from '@/dev/FakeServices';
import { createAppStore } from '@/store/createAppStore';
import { serializeEnvelope } from '@/store/persistence/envelope';
import type { Collection } from '@/store/persistence/Repository';
import { DEFAULT_SETTINGS, type Settings, SETTINGS_COLLECTION } from '@/store/settingsSlice';

/** A Monday. Times without a zone are local, and Jest runs in Europe/Berlin. */
const DEFAULT_NOW = '2027-01-11T06:00:00';

/** Starts fake timers at `now` and returns a device that is past onboarding, with every permission granted. */
export function createDevice(now = DEFAULT_NOW) {
  jest.useFakeTimers({ now: new Date(now) });
  const device = new FakeServices();
  seedSettings(device, {});
  return device;
}

export function seedRecords<T>(device: FakeServices, collection: Collection<T>, records: T[]) {
  device.storage.values.set(collection.key, serializeEnvelope({ records, invalid: [], quarantined: [] }));
}

export function seedSettings(device: FakeServices, settings: Partial<Settings>) {
  seedRecords(device, SETTINGS_COLLECTION, [
    { ...DEFAULT_SETTINGS, onboardingDone: true, practiceInvitationDone: true, ...settings },
  ]);
}

/** Launches the store without screens. To simulate a restart, call `quitApp` and launch again. */
export async function launchStore(device: FakeServices) {
  const { getState } = createAppStore(device);
  const quitApp = getState().startApp();
  await jest.advanceTimersByTimeAsync(0);
  return { getState, quitApp };
}
