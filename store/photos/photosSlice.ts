import { toLocalDate, toMonth } from '@/domain/localDate';
import { listWeekDates } from '@/domain/photos/calendar';
import type { DateRange } from '@/domain/photos/dateRanges';
import { createWakePhoto, type WakePhoto } from '@/domain/photos/wakePhoto';
import type { CapturedPhoto } from '@/services/CapturedPhoto';

import { selectFeatureAccess } from '../membershipSlice';
import { runWithRetry } from '../retry';
import type { SliceContext } from '../SliceContext';
import { PhotoArchive } from './PhotoArchive';
import { selectActiveFrameId, selectUnreadableMonths } from './selectors';

interface NewPhoto {
  photo: CapturedPhoto;
  sessionId: string;
  label: string;
}

/** No action rejects. An action that fails to change the photos shows an error toast. */
export interface PhotosSlice {
  /** Every date that has a photo, over the whole history. */
  photoRanges: DateRange[];
  /** The months that have been read, by `YYYY-MM`. Each list is in capture order. */
  photosByMonth: Partial<Record<string, WakePhoto[]>>;
  /** Reads the index, this week's months and the months whose last read failed. */
  loadPhotos: () => Promise<void>;
  /** A month that cannot be read appears in `unreadableCollections` instead of `photosByMonth`. */
  loadPhotoMonths: (months: string[]) => Promise<void>;
  /** Resolves to null if the photo could not be saved. A second call for a session returns its first photo. */
  addPhoto: (newPhoto: NewPhoto) => Promise<WakePhoto | null>;
  /** Resolves to whether the photo was deleted. */
  deletePhoto: (photo: WakePhoto) => Promise<boolean>;
  /** Resolves to whether every record and file was erased. */
  eraseAllPhotos: () => Promise<boolean>;
  /** Null chooses the plain print. While frames are locked the saved choice is kept for a renewal. */
  chooseFrame: (frameId: number | null) => Promise<'chosen' | 'featureLocked'>;
}

export function createPhotosSlice(context: SliceContext): PhotosSlice {
  const { get, services } = context;
  const archive = new PhotoArchive(context);

  async function attemptChange<T>(change: () => Promise<T>, errorMessage: string): Promise<T | null> {
    const result = await runWithRetry(change);
    if (result === null) get().showToast('error', errorMessage);
    return result;
  }

  return {
    photoRanges: [],
    photosByMonth: {},

    loadPhotos: async () => {
      const weekDates = listWeekDates(toLocalDate(services.clock.getNow()), get().formats.firstWeekday);
      await archive.loadIndex();
      await get().loadPhotoMonths([...weekDates.map(toMonth), ...selectUnreadableMonths(get())]);
      // Not awaited: a rebuild reads every month and must not delay the first screen.
      void runWithRetry(() => archive.rebuildMissingIndex());
    },

    loadPhotoMonths: async (months) => {
      await Promise.allSettled([...new Set(months)].map((month) => archive.loadMonth(month)));
    },

    addPhoto: ({ photo, sessionId, label }) => {
      const frameId = selectActiveFrameId(get());
      const record = createWakePhoto({ sessionId, label, frameId }, services.clock.getNow());
      return attemptChange(
        () => archive.addPhoto(record, photo),
        "Your photo couldn't be saved. Your phone may be out of space.",
      );
    },

    deletePhoto: async (photo) => {
      const errorMessage = "That photo couldn't be deleted. Please try again.";
      return (await attemptChange(() => archive.deletePhoto(photo), errorMessage)) !== null;
    },

    eraseAllPhotos: async () => {
      const errorMessage = "Some photos couldn't be erased. Please try again.";
      return (await attemptChange(() => archive.eraseAllPhotos(), errorMessage)) !== null;
    },

    chooseFrame: async (frameId) => {
      if (!selectFeatureAccess(get()).frames) return 'featureLocked';
      await get().updateSettings({ frameId });
      return 'chosen';
    },
  };
}
