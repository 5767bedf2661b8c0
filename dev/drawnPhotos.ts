import { addLocalDays, toLocalDate, toMonth } from '@/domain/localDate';
import { getDayOfMonth } from '@/domain/photos/calendar';
import { createWakePhoto, listFilePaths, type WakePhoto } from '@/domain/photos/wakePhoto';
import type { Services } from '@/services/Services';
import { Repository } from '@/store/persistence/Repository';
import { getPhotoCollection, PHOTO_INDEX_COLLECTION } from '@/store/photos/collections';

const WALL_COLORS = ['#B7C9D9', '#D9C3B0', '#C3CDB6', '#CDBFD6', '#E3CFA3'];
const SHIRT_COLORS = ['#5566B5', '#E9806B', '#5E9E77', '#F2C45A'];
const HEAD_TILTS_DEGREES = [-7, 3, 8];
const OPEN_EYES = '<path d="M104 178v6M156 178v6" stroke-width="11"/>';
const SLEEPY_EYES = '<path d="M93 180q11 9 22 0M145 180q11 9 22 0"/>';

/** Returns the data URI of a drawn figure making a V-sign. Consecutive values of `variant` look different. */
export function drawPhoto(variant: number): string {
  const pickOption = <T>(options: T[]): T => options[variant % options.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 300 400">
    <path d="M0 0h300v400H0z" fill="${pickOption(WALL_COLORS)}"/>
    <ellipse cx="130" cy="400" rx="125" ry="132" fill="${pickOption(SHIRT_COLORS)}"/>
    <rect x="107" y="220" width="46" height="72" rx="23" fill="#D9A583"/>
    <g transform="rotate(${pickOption(HEAD_TILTS_DEGREES)} 130 240)">
      <ellipse cx="130" cy="175" rx="68" ry="78" fill="#EBBE9B"/>
      <path d="M60 178C40 110 80 82 112 82l-4-18 22 16 16-18 2 21c50 4 68 46 52 95-6-22-14-36-26-48-28 16-62 18-94 14-10 8-16 20-20 34z" fill="#54403A"/>
      <g fill="none" stroke="#54403A" stroke-width="5" stroke-linecap="round">
        ${pickOption([OPEN_EYES, SLEEPY_EYES])}<path d="M113 214q17 15 34 0"/>
      </g>
    </g>
    <g stroke="#EBBE9B" stroke-linecap="round">
      <path d="M232 268l-14-62M252 268l18-60" stroke-width="20"/>
      <path d="M242 282v14" stroke-width="56"/><path d="M242 300l-4 100" stroke-width="40"/>
    </g>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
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
