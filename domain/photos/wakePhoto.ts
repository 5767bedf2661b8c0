import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { getTimePart } from '../alarms/localDateTime';
import type { ClockTime } from '../clockTime';
import { toLocalDate, toMonth } from '../localDate';

export const ORIGINAL_MAX_WIDTH_PX = 1440;
export const THUMBNAIL_WIDTH_PX = 240;

export const wakePhotoSchema = z.object({
  id: z.string().min(1),
  sessionId: z.string().min(1),
  /** The local date at capture. A later change of time zone does not move it. */
  date: z.iso.date(),
  /** The unframed original, relative to the photo directory, whose location changes between iOS updates. */
  filePath: z.string().min(1),
  thumbnailPath: z.string().min(1),
  /** The frame in use at capture. */
  frameId: z.int().positive().nullable(),
  /** Includes the UTC offset at capture, so it also gives the wall-clock time. */
  takenAt: z.iso.datetime({ offset: true }),
  /** The alarm's label at capture; it may be empty. */
  label: z.string(),
});

export type WakePhoto = z.infer<typeof wakePhotoSchema>;

export function createWakePhoto(
  { sessionId, label, frameId }: Pick<WakePhoto, 'sessionId' | 'label' | 'frameId'>,
  now: Date,
): WakePhoto {
  const date = toLocalDate(now);
  const basePath = `${toMonth(date)}/${sessionId}`;
  return {
    // A session has at most one photo.
    id: sessionId,
    sessionId,
    date,
    filePath: `${basePath}.jpg`,
    thumbnailPath: `${basePath}.thumbnail.jpg`,
    frameId,
    takenAt: formatISO(now),
    label,
  };
}

/** Returns the time that the clock showed at capture, whatever the current time zone. */
export function getCaptureTime(photo: WakePhoto): ClockTime {
  return getTimePart(photo.takenAt);
}

export function listFilePaths(photo: WakePhoto): string[] {
  return [photo.filePath, photo.thumbnailPath];
}

export function listPhotoDates(photos: readonly WakePhoto[]): string[] {
  return photos.map((photo) => photo.date);
}
