import type { Collection, StorageProblem } from './persistence/Repository';
import type { SliceContext } from './SliceContext';

interface UnreadableCollection {
  collection: Collection<unknown>;
  problem: StorageProblem;
}

export interface StorageSlice {
  /** The collections whose latest read had a problem. */
  unreadableCollections: UnreadableCollection[];
  setStorageProblem: (collection: Collection<unknown>, problem: StorageProblem | null) => void;
  /** Runs `write`, tells the user if it rejects, and resolves to whether it succeeded. */
  attemptWrite: (write: () => Promise<unknown>) => Promise<boolean>;
  /** Continues without the invalid records. Their bytes stay in storage. */
  quarantineInvalidRecords: () => Promise<void>;
}

export function selectIsCollectionReadable(state: StorageSlice, { key }: Collection<unknown>): boolean {
  return !state.unreadableCollections.some(({ collection }) => collection.key === key);
}

export function createStorageSlice({ get, set, repository }: SliceContext): StorageSlice {
  return {
    unreadableCollections: [],

    setStorageProblem: (collection, problem) => {
      const entries = get().unreadableCollections;
      const previousEntry = entries.find((entry) => entry.collection.key === collection.key);
      if (problem === (previousEntry?.problem ?? null)) return;

      const otherEntries = entries.filter((entry) => entry !== previousEntry);
      set({ unreadableCollections: problem ? [...otherEntries, { collection, problem }] : otherEntries });
    },

    attemptWrite: async (write) => {
      try {
        await write();
        return true;
      } catch {
        get().showToast('error', "That couldn't be saved. Free up some space and try again.");
        return false;
      }
    },

    quarantineInvalidRecords: async () => {
      const entries = get().unreadableCollections.filter(({ problem }) => problem === 'invalidRecords');
      await get().attemptWrite(() =>
        Promise.all(entries.map(({ collection }) => repository.quarantineInvalidRecords(collection))),
      );
      // Without a valid settings record, the reload would look like a first launch.
      await get().updateSettings({ onboardingDone: true });
      await get().loadApp();
    },
  };
}
