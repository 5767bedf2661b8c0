import type { AppState } from '@/store/AppState';
import type { StorageProblem } from '@/store/persistence/Repository';

import type { Banner } from './Banner';

export function findReadFailureBanner(state: AppState): Banner | null {
  if (!hasStorageProblem(state, 'readFailed')) return null;
  return {
    kind: 'error',
    icon: 'refresh',
    title: "Some saved data didn't load",
    message: 'Nothing was deleted. Tap to try again, or restart your phone.',
    onPress: state.loadApp,
  };
}

export function findNewerVersionBanner(state: AppState): Banner | null {
  if (!hasStorageProblem(state, 'newerVersion')) return null;
  return {
    kind: 'error',
    icon: 'arrow-up-circle-outline',
    title: 'Please update Pandawn',
    message: 'A newer version saved your data. Update from your app store to open it.',
  };
}

export function findInvalidRecordsBanner(state: AppState): Banner | null {
  if (!hasStorageProblem(state, 'invalidRecords')) return null;
  return {
    kind: 'error',
    icon: 'bandage-outline',
    title: 'Some saved data is damaged',
    message: 'An alarm or a photo may be missing. Tap to carry on without it.',
    confirmation: {
      title: 'Carry on without it?',
      message:
        "Pandawn will set the damaged data aside and keep the rest. An alarm that isn't in your list will no longer ring, so add it again.",
      confirmLabel: 'Carry on',
    },
    onPress: state.quarantineInvalidRecords,
  };
}

function hasStorageProblem({ unreadableCollections }: AppState, problem: StorageProblem): boolean {
  return unreadableCollections.some((entry) => entry.problem === problem);
}
