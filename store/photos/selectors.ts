import { toLocalDate, toMonth } from '@/domain/localDate';
import { replaceMonthDates } from '@/domain/photos/dateRanges';
import { getBestStreak, getCurrentStreak } from '@/domain/photos/streak';
import { listPhotoDates, type WakePhoto } from '@/domain/photos/wakePhoto';

import type { AppState } from '../AppState';
import { selectFeatureAccess } from '../membershipSlice';
import { toPhotoMonths } from './collections';

export function selectToday(state: AppState): string {
  return toLocalDate(state.now);
}

export function selectStreak(state: AppState): number {
  return getCurrentStreak(state.photoRanges, selectToday(state));
}

export function selectBestStreak(state: AppState): number {
  return getBestStreak(state.photoRanges, selectToday(state));
}

/** The streak that deleting `photo` would leave. The photo's month must be loaded. */
export function selectStreakWithout(state: AppState, photo: WakePhoto): number {
  const month = toMonth(photo.date);
  const remainingPhotos = state.photosByMonth[month]?.filter(({ id }) => id !== photo.id) ?? [];
  const ranges = replaceMonthDates(state.photoRanges, month, listPhotoDates(remainingPhotos));
  return getCurrentStreak(ranges, selectToday(state));
}

export function selectUnreadableMonths(state: AppState): string[] {
  return toPhotoMonths(state.unreadableCollections.map(({ collection }) => collection.key));
}

export function selectHasUnreadablePhotos(state: AppState, month: string): boolean {
  return selectUnreadableMonths(state).includes(month);
}

/** The frame for new photos. A downgrade hides the saved choice without clearing it. */
export function selectActiveFrameId(state: AppState): number | null {
  return selectFeatureAccess(state).frames ? state.settings.frameId : null;
}

/** A photo keeps the frame that it was taken with. One taken without a frame follows the current choice. */
export function selectPhotoFrameId(state: AppState, photo: WakePhoto): number | null {
  return selectFeatureAccess(state).frames ? (photo.frameId ?? state.settings.frameId) : null;
}

/** The month of the latest photo, or the current month if there is no photo. */
export function selectLatestPhotoMonth(state: AppState): string {
  return toMonth(state.photoRanges.at(-1)?.lastDate ?? selectToday(state));
}
