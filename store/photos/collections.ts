import { z } from 'zod';

import { type DateRange, dateRangeSchema } from '@/domain/photos/dateRanges';
import { type WakePhoto, wakePhotoSchema } from '@/domain/photos/wakePhoto';

import type { Collection } from '../persistence/Repository';

export const PHOTO_KEY_PREFIX = 'photos/';

/** One record with every date that has a photo. It is derived, and is rebuilt whenever it is absent. */
export const PHOTO_INDEX_COLLECTION: Collection<{ ranges: DateRange[] }> = {
  key: 'photoIndex',
  schema: z.object({ ranges: z.array(dateRangeSchema) }),
};

/** The photos of `month` (`YYYY-MM`), in capture order. Their files are in the directory named `month`. */
export function getPhotoCollection(month: string): Collection<WakePhoto> {
  return { key: `${PHOTO_KEY_PREFIX}${month}`, schema: wakePhotoSchema };
}

/** Returns the month of each photo collection among the storage `keys`. */
export function toPhotoMonths(keys: string[]): string[] {
  return keys
    .filter((key) => key.startsWith(PHOTO_KEY_PREFIX))
    .map((key) => key.slice(PHOTO_KEY_PREFIX.length));
}
