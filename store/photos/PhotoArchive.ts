import { Mutex } from 'async-mutex';

import { addLocalDays, toMonth } from '@/domain/localDate';
import { replaceMonthDates } from '@/domain/photos/dateRanges';
import {
  listFilePaths,
  listPhotoDates,
  ORIGINAL_MAX_WIDTH_PX,
  recoverPhotos,
  THUMBNAIL_WIDTH_PX,
  type WakePhoto,
} from '@/domain/photos/wakePhoto';
import type { CapturedPhoto } from '@/services/CapturedPhoto';

import type { ReadResult } from '../persistence/Repository';
import type { SliceContext } from '../SliceContext';
import { getPhotoCollection, PHOTO_INDEX_COLLECTION, PHOTO_KEY_PREFIX, toPhotoMonths } from './collections';

/**
 * Keeps the photo files, the monthly records and the index consistent across failures and crashes:
 *
 * 1. A file is written before its record and deleted after it, so a record never lacks its files.
 * 2. A repair restores the record of each original that has its thumbnail, and deletes other unreferenced
 *    files. Photos therefore survive even the reset that AsyncStorage performs on a corrupt database.
 * 3. The stored index is removed before each change, and written again after the changed month's repair.
 * 4. A launch that finds no index repairs every month. Any other launch trusts the index.
 */
export class PhotoArchive {
  private readonly mutex = new Mutex();
  /** False while some month may have an unreferenced file or be missing from `photoRanges`. */
  private isConsistent = false;

  constructor(private readonly context: SliceContext) {}

  /** Never rejects. */
  loadIndex(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const index = (await this.context.repository.readRecords(PHOTO_INDEX_COLLECTION)).records.at(0);
      this.isConsistent = index !== undefined;
      if (index) this.context.set({ photoRanges: index.ranges });
    });
  }

  /** Rejects if the month cannot be read. */
  async loadMonth(month: string): Promise<void> {
    const { problem } = await this.mutex.runExclusive(() => this.readMonth(month));
    if (problem === 'invalidRecords') await this.runRepair([month]);
  }

  async rebuildMissingIndex(): Promise<void> {
    if (!this.isConsistent) await this.runRepair([]);
  }

  /** Resolves to the stored record, which is an earlier one if `photo.sessionId` already has a photo. */
  addPhoto(photo: WakePhoto, capture: CapturedPhoto): Promise<WakePhoto> {
    const { photoFiles } = this.context.services;
    const month = toMonth(photo.date);

    return this.applyChange([month], async () => {
      const existingPhoto = await this.findSessionPhoto(photo);
      if (existingPhoto) return existingPhoto;

      try {
        await photoFiles.importFile(await capture.exportJpeg(ORIGINAL_MAX_WIDTH_PX), photo.filePath);
        await photoFiles.importFile(await capture.exportJpeg(THUMBNAIL_WIDTH_PX), photo.thumbnailPath);
        await this.updateMonth(month, (photos) => [...photos, photo]);
        return photo;
      } catch (error) {
        await this.deleteFiles(photo);
        throw error;
      }
    });
  }

  deletePhoto(photo: WakePhoto): Promise<void> {
    const month = toMonth(photo.date);

    return this.applyChange([month], async () => {
      await this.updateMonth(month, (photos) => photos.filter(({ id }) => id !== photo.id));
      await this.deleteFiles(photo);
    });
  }

  /** Also erases the months that cannot be read. */
  eraseAllPhotos(): Promise<void> {
    const { repository, services } = this.context;

    return this.applyChange([], async () => {
      this.isConsistent = false;
      for (const month of await this.listMonths()) {
        await repository.removeCollection(getPhotoCollection(month));
        this.publishMonth(month, []);
      }
      await services.photoFiles.deleteAllFiles();
    });
  }

  private runRepair(months: string[]): Promise<void> {
    return this.applyChange(months, () => Promise.resolve());
  }

  /** Runs `change`, then repairs `changedMonths`, or every month unless `isConsistent`. */
  private applyChange<T>(changedMonths: string[], change: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      await this.context.repository.removeCollection(PHOTO_INDEX_COLLECTION);
      try {
        return await change();
      } finally {
        // A failed repair leaves the index absent, so the next change or launch repeats it.
        await this.repairMonths(changedMonths).catch(() => undefined);
      }
    });
  }

  private async repairMonths(changedMonths: string[]): Promise<void> {
    const { get, repository } = this.context;
    const months = this.isConsistent ? changedMonths : await this.listMonths();

    this.isConsistent = true;
    for (const month of months) {
      await this.repairMonth(month).catch(() => (this.isConsistent = false));
    }
    if (this.isConsistent) {
      await repository.updateRecords(PHOTO_INDEX_COLLECTION, () => [{ ranges: get().photoRanges }]);
    }
  }

  private async deleteFiles({ filePath, thumbnailPath }: WakePhoto): Promise<void> {
    const { photoFiles } = this.context.services;
    await photoFiles.deleteFile(filePath);
    // Without its original the photo cannot be restored, and a repair deletes the thumbnail if this fails.
    await photoFiles.deleteFile(thumbnailPath).catch(() => undefined);
  }

  private async repairMonth(month: string): Promise<void> {
    const { photoFiles } = this.context.services;
    const { records, problem, hasQuarantinedEntries } = await this.readMonth(month);
    const unreferencedPaths = excludePhotoFiles(await photoFiles.listFiles(month), records);

    const recoveredPhotos = recoverPhotos(unreferencedPaths);
    if (recoveredPhotos.length > 0) {
      await this.updateMonth(month, (photos) => [...photos, ...recoveredPhotos].sort(compareCaptureTimes));
    }

    // An invalid entry may refer to any file of the month.
    if (problem !== null || hasQuarantinedEntries) return;
    for (const path of excludePhotoFiles(unreferencedPaths, recoveredPhotos))
      await photoFiles.deleteFile(path);
  }

  /** A session that rings across midnight may have its photo in the previous month. */
  private async findSessionPhoto({ date, sessionId }: WakePhoto): Promise<WakePhoto | undefined> {
    const months = new Set([addLocalDays(date, -1), date].map(toMonth));
    const results = await Promise.all([...months].map((month) => this.readMonth(month)));
    return results.flatMap(({ records }) => records).find((photo) => photo.sessionId === sessionId);
  }

  private async listMonths(): Promise<string[]> {
    const { repository, services } = this.context;
    const keys = await repository.listKeys(PHOTO_KEY_PREFIX);
    const directoryNames = await services.photoFiles.listDirectories();
    return [...new Set([...toPhotoMonths(keys), ...directoryNames])];
  }

  private async readMonth(month: string): Promise<ReadResult<WakePhoto>> {
    const result = await this.context.repository.readRecords(getPhotoCollection(month));
    if (result.problem === 'readFailed' || result.problem === 'newerVersion') {
      throw new Error(`Cannot read the photo records of month ${month}: ${result.problem}`);
    }
    this.publishMonth(month, result.records);
    return result;
  }

  private async updateMonth(month: string, update: (photos: WakePhoto[]) => WakePhoto[]): Promise<void> {
    this.publishMonth(month, await this.context.repository.updateRecords(getPhotoCollection(month), update));
  }

  private publishMonth(month: string, photos: WakePhoto[]): void {
    this.context.set(({ photosByMonth, photoRanges }) => ({
      photosByMonth: { ...photosByMonth, [month]: photos },
      photoRanges: replaceMonthDates(photoRanges, month, listPhotoDates(photos)),
    }));
  }
}

function compareCaptureTimes(first: WakePhoto, second: WakePhoto): number {
  return Date.parse(first.takenAt) - Date.parse(second.takenAt);
}

function excludePhotoFiles(paths: string[], photos: WakePhoto[]): string[] {
  const photoPaths = new Set(photos.flatMap(listFilePaths));
  return paths.filter((path) => !photoPaths.has(path));
}
