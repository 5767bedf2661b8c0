import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { toDateRanges } from '@/domain/photos/dateRanges';
import { listFilePaths, listPhotoDates } from '@/domain/photos/wakePhoto';
import { createDevice, launchStore } from '@/test/device';
import {
  FAULT_KINDS,
  type FaultKind,
  forEachFault,
  getPhotoFilesTarget,
  getStorageTarget,
} from '@/test/faultInjection';
import { buildNewPhoto, listStoredFilePaths, listStoredPhotos, seedPhotos } from '@/test/photos';

import type { AppState } from '../../AppState';

interface FaultOutcome {
  device: FakeServices;
  result: unknown;
  stateBeforeRestart: AppState;
  stateAfterRestart: AppState;
}

/** Two photos in December and two in January. */
const PHOTOS = buildDailyPhotos('2027-01-02', 4);
const NEW_PHOTO = buildNewPhoto();

const ACTIONS = [
  {
    name: 'adding a photo',
    runAction: (state: AppState) => state.addPhoto(NEW_PHOTO),
    keptPhotos: PHOTOS,
    expectedCount: 5,
  },
  {
    name: 'deleting a photo',
    runAction: (state: AppState) => state.deletePhoto(PHOTOS[0]),
    keptPhotos: PHOTOS.slice(1),
    expectedCount: 3,
  },
  {
    name: 'erasing all photos',
    runAction: (state: AppState) => state.eraseAllPhotos(),
    keptPhotos: [],
    expectedCount: 0,
  },
];

function listFaultTargets(device: FakeServices) {
  return [
    getStorageTarget(device),
    getPhotoFilesTarget(device),
    { service: NEW_PHOTO.photo, methodNames: ['exportJpeg'] },
  ];
}

/** Runs the action with a fault at each of its calls, restarts, and passes each outcome to `checkOutcome`. */
function checkEachFault(
  kind: FaultKind,
  runAction: (state: AppState) => Promise<unknown>,
  checkOutcome: (outcome: FaultOutcome) => void,
) {
  return forEachFault(kind, async (runWithFault) => {
    // The new photo is the first of its month, so a crash can leave files with no storage key.
    const device = createDevice('2027-02-10T07:00');
    seedPhotos(device, PHOTOS);
    const { getState, quitApp } = await launchStore(device);

    const result = await runWithFault(listFaultTargets(device), () => runAction(getState()));
    quitApp();
    const restarted = await launchStore(device);

    checkOutcome({ device, result, stateBeforeRestart: getState(), stateAfterRestart: restarted.getState() });
  });
}

describe.each(FAULT_KINDS)('after one %s at any call', (kind) => {
  it.each(ACTIONS)('of $name, the files are exactly those of the records', ({ runAction }) =>
    checkEachFault(kind, runAction, ({ device }) => {
      expect(listStoredFilePaths(device)).toEqual(listStoredPhotos(device).flatMap(listFilePaths).sort());
    }),
  );

  it.each(ACTIONS)('of $name, the index agrees with the records', ({ runAction }) =>
    checkEachFault(kind, runAction, ({ device, stateAfterRestart }) => {
      expect(stateAfterRestart.photoRanges).toEqual(toDateRanges(listPhotoDates(listStoredPhotos(device))));
    }),
  );

  it.each(ACTIONS.filter(({ keptPhotos }) => keptPhotos.length > 0))(
    'of $name, no other photo is lost',
    ({ runAction, keptPhotos }) =>
      checkEachFault(kind, runAction, ({ device }) => {
        expect(listStoredPhotos(device)).toEqual(expect.arrayContaining(keptPhotos));
      }),
  );
});

describe.each(ACTIONS)('$name', ({ runAction, expectedCount }) => {
  it('completes despite one failed call', () =>
    checkEachFault('failure', runAction, ({ device }) => {
      expect(listStoredPhotos(device)).toHaveLength(expectedCount);
    }));

  it('reports success during an outage only if the change survives a restart', () =>
    checkEachFault('outage', runAction, ({ device, result }) => {
      expect(listStoredPhotos(device).length === expectedCount).toBe(Boolean(result));
    }));

  it('tells the user exactly when an outage makes it fail', () =>
    checkEachFault('outage', runAction, ({ result, stateBeforeRestart }) => {
      expect(stateBeforeRestart.toast?.kind).toBe(result ? undefined : 'error');
    }));
});
