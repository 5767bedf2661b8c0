import type { FakeServices } from '@/dev/FakeServices';
import { DEFAULT_SETTINGS, type Settings } from '@/store/settingsSlice';

import { seedSettings } from './device';

/** Puts the device at `onboardingStep`, with no permission requested yet. */
export function seedOnboarding(device: FakeServices, onboardingStep: Settings['onboardingStep'] = 'intro') {
  seedSettings(device, { ...DEFAULT_SETTINGS, onboardingStep });
  device.permissions.statuses.camera = 'undetermined';
  device.permissions.statuses.notifications = 'undetermined';
  device.permissions.statuses.alarms = 'undetermined';
}
