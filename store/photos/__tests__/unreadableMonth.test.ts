import { listFilePaths } from '@/domain/photos/wakePhoto';
import { createDevice, launchStore } from '@/test/device';
import { buildNewPhoto, buildPhoto, listStoredFilePaths, seedPhotos } from '@/test/photos';

import { getPhotoCollection, PHOTO_INDEX_COLLECTION } from '../collections';
import { selectStreak } from '../selectors';

const PHOTO = buildPhoto('2027-01-10T07:00');
const MONTH_KEY = getPhotoCollection('2027-01').key;

/** Without an index, the next launch searches every month for orphan files. */
function createDeviceWithoutIndex() {
  const device = createDevice();
  seedPhotos(device, [PHOTO]);
  device.storage.values.delete(PHOTO_INDEX_COLLECTION.key);
  return device;
}

describe.each([
  ['truncated JSON', '{"version":1,"records":[{"id"'],
  ['an invalid record', JSON.stringify({ version: 1, records: [{ ...PHOTO, date: 'Sunday' }] })],
  ['a newer version', JSON.stringify({ version: 2, records: [] })],
])('a month with %s', (_title, storedText) => {
  async function launchWithUnreadableMonth() {
    const device = createDeviceWithoutIndex();
    device.storage.values.set(MONTH_KEY, storedText);
    // Without its thumbnail the photo cannot be recovered, so its original looks like an orphan.
    device.photoFiles.files.delete(PHOTO.thumbnailPath);
    return { device, ...(await launchStore(device)) };
  }

  it('keeps its files through a rebuild of the index', async () => {
    const { device } = await launchWithUnreadableMonth();

    expect(listStoredFilePaths(device)).toEqual([PHOTO.filePath]);
  });

  it('keeps its files after the user continues and takes another photo', async () => {
    const { device, getState } = await launchWithUnreadableMonth();

    await getState().quarantineInvalidRecords();
    await getState().addPhoto(buildNewPhoto());

    expect(listStoredFilePaths(device)).toContain(PHOTO.filePath);
  });

  it('keeps no file of a new photo that could not be recorded', async () => {
    const { device, getState } = await launchWithUnreadableMonth();
    device.storage.isFull = true;

    await getState().addPhoto(buildNewPhoto());

    expect(listStoredFilePaths(device)).toEqual([PHOTO.filePath]);
  });

  it('is erased on request', async () => {
    const { device, getState } = await launchWithUnreadableMonth();

    await getState().eraseAllPhotos();

    expect(device.storage.values.has(MONTH_KEY)).toBe(false);
    expect(listStoredFilePaths(device)).toEqual([]);
  });
});

describe('an earlier month whose read failed', () => {
  it('is no longer reported after the next load', async () => {
    const device = createDevice();
    const { getState } = await launchStore(device);
    const getItem = jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('Injected failure'));
    await getState().loadPhotoMonths(['2026-06']);
    getItem.mockRestore();

    await getState().loadApp();

    expect(getState().unreadableCollections).toEqual([]);
  });
});

describe('a launch during which storage cannot be read', () => {
  async function launchDuringOutage() {
    const device = createDeviceWithoutIndex();
    const getItem = jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('Injected failure'));
    const { getState } = await launchStore(device);
    getItem.mockRestore();
    return { device, getState };
  }

  it('keeps the files', async () => {
    const { device } = await launchDuringOutage();

    expect(listStoredFilePaths(device)).toEqual(listFilePaths(PHOTO));
  });

  it('recovers the streak at the next load', async () => {
    const { getState } = await launchDuringOutage();

    await getState().loadApp();

    expect(selectStreak(getState())).toBe(1);
  });
});
