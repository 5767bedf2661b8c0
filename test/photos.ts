import { drawPhoto } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { toMonth } from '@/domain/localDate';
import { toDateRanges } from '@/domain/photos/dateRanges';
import {
  createWakePhoto,
  listFilePaths,
  listPhotoDates,
  type WakePhoto,
  wakePhotoSchema,
} from '@/domain/photos/wakePhoto';
import type { CapturedPhoto } from '@/services/CapturedPhoto';
import { parseEnvelope } from '@/store/persistence/envelope';
import { getPhotoCollection, PHOTO_INDEX_COLLECTION, PHOTO_KEY_PREFIX } from '@/store/photos/collections';

import { seedRecords } from './device';

export function createCapturedPhoto(): CapturedPhoto {
  return { exportJpeg: (maxWidth) => Promise.resolve(`file:///cache/capture-${maxWidth}.jpg`) };
}

/** An unframed photo with no label, taken at the local time `YYYY-MM-DDTHH:mm`. */
export function buildPhoto(localTime: string, overrides: Partial<WakePhoto> = {}): WakePhoto {
  const sessionId = `seeded_${localTime.replace(/[-:]/g, '')}`;
  return { ...createWakePhoto({ sessionId, label: '', frameId: null }, new Date(localTime)), ...overrides };
}

/** Stores `photos` with their drawn files and their index. Call it once for a device. */
export function seedPhotos(device: FakeServices, photos: WakePhoto[]) {
  const dates = listPhotoDates(photos);
  for (const month of new Set(dates.map(toMonth))) {
    const monthPhotos = photos.filter(({ date }) => toMonth(date) === month);
    seedRecords(device, getPhotoCollection(month), monthPhotos);
  }
  seedRecords(device, PHOTO_INDEX_COLLECTION, [{ ranges: toDateRanges(dates) }]);
  photos.forEach((photo, index) => {
    const uri = drawPhoto(index);
    listFilePaths(photo).forEach((path) => device.photoFiles.files.set(path, uri));
  });
}

/** Lists the valid stored records of every month. */
export function listStoredPhotos(device: FakeServices) {
  return [...device.storage.values]
    .filter(([key]) => key.startsWith(PHOTO_KEY_PREFIX))
    .flatMap(([, text]) => {
      const envelope = parseEnvelope(text, wakePhotoSchema);
      return envelope === 'newerVersion' ? [] : envelope.records;
    });
}

export function listStoredFilePaths(device: FakeServices) {
  return [...device.photoFiles.files.keys()].sort();
}

/** The argument of `addPhoto`. */
export function buildNewPhoto(sessionId = 'new-session') {
  return { photo: createCapturedPhoto(), sessionId, label: 'Gym' };
}
