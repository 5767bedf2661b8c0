import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { createDevice, launchStore } from '@/test/device';
import { buildNewPhoto, seedPhotos } from '@/test/photos';

import { PHOTO_INDEX_COLLECTION, PHOTO_KEY_PREFIX } from '../collections';
import { selectBestStreak, selectStreak } from '../selectors';

const PHOTOS = buildDailyPhotos('2027-01-10', 3650);

function createDeviceWithHistory() {
  const device = createDevice();
  seedPhotos(device, PHOTOS);
  return device;
}

/** Returns a function that lists the month keys read since this call. */
function recordMonthReads(device: FakeServices) {
  const getItem = jest.spyOn(device.storage, 'getItem');
  return () => [...new Set(getItem.mock.calls.flat())].filter((key) => key.startsWith(PHOTO_KEY_PREFIX));
}

describe('with a photo on each of 3,650 days', () => {
  it('a launch gives the exact streak', async () => {
    const { getState } = await launchStore(createDeviceWithHistory());

    expect(selectStreak(getState())).toBe(3650);
  });

  it('a launch, a new photo and a second launch read only the current month', async () => {
    const device = createDeviceWithHistory();
    const listReadKeys = recordMonthReads(device);

    const { getState, quitApp } = await launchStore(device);
    await getState().addPhoto(buildNewPhoto());
    quitApp();
    await launchStore(device);

    expect(listReadKeys()).toEqual(['photos/2027-01']);
  });

  it("a deletion reads only the photo's month", async () => {
    const device = createDeviceWithHistory();
    const { getState } = await launchStore(device);
    const listReadKeys = recordMonthReads(device);

    await getState().deletePhoto(PHOTOS[0]);

    expect(listReadKeys()).toEqual(['photos/2017-01']);
  });

  it('a deletion splits the streak', async () => {
    const { getState } = await launchStore(createDeviceWithHistory());

    await getState().deletePhoto(PHOTOS[3000]);

    expect([selectBestStreak(getState()), selectStreak(getState())]).toEqual([3000, 649]);
  });

  it('a launch rebuilds a corrupt index', async () => {
    const device = createDeviceWithHistory();
    device.storage.values.set(PHOTO_INDEX_COLLECTION.key, '{"version":1,"rec');

    const { getState } = await launchStore(device);

    expect(selectStreak(getState())).toBe(3650);
    expect(getState().unreadableCollections).toEqual([]);
  });
});
