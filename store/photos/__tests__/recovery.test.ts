import { createDevice, launchStore } from '@/test/device';
import { buildPhoto, listStoredFilePaths, listStoredPhotos, seedPhotos } from '@/test/photos';

import { getPhotoCollection } from '../collections';
import { selectStreak } from '../selectors';

function createDeviceWithPhotos() {
  const device = createDevice('2027-01-02T06:00');
  const photos = ['2026-12-31T23:30', '2027-01-01T00:30', '2027-01-01T14:00'].map((time) => buildPhoto(time));
  seedPhotos(device, photos);
  return { device, photos };
}

describe('after the database is reset', () => {
  it.each(['Europe/Berlin', 'America/New_York', 'UTC'])('restores the photos taken in %s', async (zone) => {
    setTimeZone(zone);
    const { device, photos } = createDeviceWithPhotos();
    device.storage.values.clear();
    setTimeZone('Asia/Tokyo');

    await launchStore(device);

    expect(listStoredPhotos(device)).toEqual(photos);
  });

  it('restores the streak', async () => {
    const { device } = createDeviceWithPhotos();
    device.storage.values.clear();

    const { getState } = await launchStore(device);

    expect(selectStreak(getState())).toBe(2);
  });

  it('keeps the files while there is no space for their records', async () => {
    const { device } = createDeviceWithPhotos();
    device.storage.values.clear();
    device.storage.isFull = true;

    await launchStore(device);

    expect(listStoredFilePaths(device)).toHaveLength(6);
  });
});

describe('a month with truncated JSON', () => {
  it('gets its photos back when it is loaded', async () => {
    const { device, photos } = createDeviceWithPhotos();
    device.storage.values.set(getPhotoCollection('2027-01').key, '{"version":1,"rec');

    const { getState } = await launchStore(device);

    expect(getState().photosByMonth['2027-01']).toEqual(photos.slice(1));
  });
});
