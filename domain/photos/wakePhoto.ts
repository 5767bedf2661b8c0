import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

import { getDatePart, getTimePart } from '../alarms/localDateTime';
import type { ClockTime } from '../clockTime';
import { toMonth } from '../localDate';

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

type PhotoDetails = Pick<WakePhoto, 'sessionId' | 'label' | 'frameId'>;

/** Captures the encoded time and the session id in `2027-01/2027-01-11T07.01.00p01.00_<sessionId>.jpg`. */
const ORIGINAL_PATH_PATTERN = /\/([^_]+)_(.+)\.jpg$/;

export function createWakePhoto(details: PhotoDetails, now: Date): WakePhoto {
  return buildRecord(details, formatISO(now));
}

/** Rebuilds a record, without its label and frame, for each original and thumbnail pair in `paths`. */
export function recoverPhotos(paths: readonly string[]): WakePhoto[] {
  return paths.flatMap((path) => {
    const match = ORIGINAL_PATH_PATTERN.exec(path);
    if (!match) return [];

    const [, encodedTime, sessionId] = match;
    const photo = buildRecord({ sessionId, label: '', frameId: null }, decodeTime(encodedTime));
    const isComplete = listFilePaths(photo).every((filePath) => paths.includes(filePath));
    return isComplete && wakePhotoSchema.safeParse(photo).success ? [photo] : [];
  });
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

function buildRecord(details: PhotoDetails, takenAt: string): WakePhoto {
  const id = `${encodeTime(takenAt)}_${details.sessionId}`;
  const basePath = `${toMonth(takenAt)}/${id}`;
  return {
    ...details,
    id,
    date: getDatePart(takenAt),
    filePath: `${basePath}.jpg`,
    thumbnailPath: `${basePath}.thumbnail.jpg`,
    takenAt,
  };
}

/** Replaces the characters that are reserved in a URI. */
function encodeTime(takenAt: string): string {
  return takenAt.replaceAll(':', '.').replace('+', 'p');
}

function decodeTime(encodedTime: string): string {
  return encodedTime.replaceAll('.', ':').replace('p', '+');
}
