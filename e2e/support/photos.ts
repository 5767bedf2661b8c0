import type { Page } from '@playwright/test';

import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import { addLocalDays } from '@/domain/localDate';
import { seedPlan } from '@/test/membership';
import { buildPhoto, seedPhotos } from '@/test/photos';

import { openApp, pressControl } from './openApp';

/** 19 photos in January 2027, with two on the 16th and a 12-day streak that ends on the 22nd. */
export const JANUARY_PHOTOS = [
  buildPhoto('2027-01-01T09:30'),
  ...buildDailyPhotos('2027-01-08', 5),
  ...buildDailyPhotos('2027-01-16', 6),
  buildPhoto('2027-01-16T14:15', { label: 'Nap' }),
  ...buildDailyPhotos('2027-01-22', 6),
];

export async function openCalendar(page: Page, prepareDevice?: (device: FakeServices) => void) {
  await openApp(page, prepareDevice);
  await pressControl(page, 'Calendar', 'tab');
}

/** Opens the collage of January 2027, with `photoCount` photos spread over the month. */
export async function openCollage(page: Page, photoCount: number) {
  const photos = Array.from({ length: photoCount }, (_, index) => {
    const date = addLocalDays('2027-01-01', Math.floor((index * 31) / photoCount));
    return buildPhoto(`${date}T0${6 + (index % 3)}:04`);
  });
  await openCalendar(page, (device) => {
    device.clock.setTime(new Date('2027-01-31T20:00'));
    seedPlan(device, 'lifetimeSvip');
    seedPhotos(device, photos);
  });
  await pressControl(page, 'Monthly collage');
}
