import { TINTS } from '@/constants/colors';
import { addLocalDays, toLocalDate, toMonth } from '@/domain/localDate';
import { getDayOfMonth } from '@/domain/photos/calendar';
import { createWakePhoto, listFilePaths, type WakePhoto } from '@/domain/photos/wakePhoto';
import type { Services } from '@/services/Services';
import { Repository } from '@/store/persistence/Repository';
import { getPhotoCollection, PHOTO_INDEX_COLLECTION } from '@/store/photos/collections';

import { drawScene } from './camera/drawScene';

const DRAWN_PHOTO_URIS = Object.values(TINTS).map((wallColor, index) =>
  drawScene(index % 4 === 2 ? 'twoVSigns' : 'oneVSign', wallColor),
);

/** Returns the data URI of a drawn figure making a V-sign. Consecutive indexes look different. */
export function drawPhoto(index: number): string {
  return DRAWN_PHOTO_URIS[index % DRAWN_PHOTO_URIS.length];
}

/** Builds one record for each of the `dayCount` days that end on `lastDate`, oldest first. */
export function buildDailyPhotos(lastDate: string, dayCount: number): WakePhoto[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addLocalDays(lastDate, index + 1 - dayCount);
    const takenAt = new Date(`${date}T07:0${getDayOfMonth(date) % 7}`);
    return createWakePhoto({ sessionId: `drawn_${date}`, label: 'Work', frameId: null }, takenAt);
  });
}

/** Adds a drawn photo to each of the `dayCount` days before today. The app shows them after a restart. */
export async function seedDrawnPhotos(
  { clock, photoFiles, storage }: Pick<Services, 'clock' | 'photoFiles' | 'storage'>,
  dayCount: number,
): Promise<void> {
  const repository = new Repository(storage, () => undefined);
  const yesterday = addLocalDays(toLocalDate(clock.getNow()), -1);

  await repository.removeCollection(PHOTO_INDEX_COLLECTION);
  for (const [index, photo] of buildDailyPhotos(yesterday, dayCount).entries()) {
    await Promise.all(listFilePaths(photo).map((path) => photoFiles.importFile(drawPhoto(index), path)));
    await repository.updateRecords(getPhotoCollection(toMonth(photo.date)), (photos) => [
      ...photos.filter(({ id }) => id !== photo.id),
      photo,
    ]);
  }
}
