import { z } from 'zod';

import type { Collection } from './persistence/Repository';
import type { SliceContext } from './SliceContext';

const settingsSchema = z.object({
  frameId: z.int().positive().nullable(),
  onboardingDone: z.boolean(),
  /** Where onboarding resumes after an interruption. */
  onboardingStep: z.enum(['intro', 'camera', 'notifications', 'alarms', 'enrolment']),
  /** Ends the invitation to practise on Home. */
  practiceInvitationDone: z.boolean(),
  alarmMode: z.enum(['system', 'notification']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_COLLECTION: Collection<Settings> = { key: 'settings', schema: settingsSchema };

export const DEFAULT_SETTINGS: Settings = {
  frameId: null,
  onboardingDone: false,
  onboardingStep: 'intro',
  practiceInvitationDone: false,
  alarmMode: 'system',
};

export interface SettingsSlice {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Applies `changes` at once, so full storage cannot block onboarding, and then stores them. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Stores the changes whose write failed. It never rejects and shows no toast. */
  retrySettingsWrite: () => Promise<void>;
}

export function createSettingsSlice({ get, set, repository }: SliceContext): SettingsSlice {
  let unsavedChanges: Partial<Settings> | null = null;

  async function writeUnsavedChanges(): Promise<void> {
    const changes = unsavedChanges;
    if (changes === null) return;

    // Merges into the stored record, because the settings in memory are defaults after a failed read.
    await repository.updateRecords(SETTINGS_COLLECTION, (records) => [
      { ...(records.at(0) ?? get().settings), ...changes },
    ]);
    if (unsavedChanges === changes) unsavedChanges = null;
  }

  return {
    settings: DEFAULT_SETTINGS,

    loadSettings: async () => {
      const { records, problem } = await repository.readRecords(SETTINGS_COLLECTION);
      // Unreadable settings do not mean a first launch, and Home is where the problem is explained.
      const storedSettings = records.at(0) ?? { ...DEFAULT_SETTINGS, onboardingDone: problem !== null };
      set({ settings: { ...storedSettings, ...unsavedChanges } });
    },

    updateSettings: async (changes) => {
      unsavedChanges = { ...unsavedChanges, ...changes };
      set({ settings: { ...get().settings, ...changes } });
      await get().attemptWrite(writeUnsavedChanges);
    },

    retrySettingsWrite: () => writeUnsavedChanges().catch(() => undefined),
  };
}
