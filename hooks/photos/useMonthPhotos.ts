import { useEffect } from 'react';

import type { WakePhoto } from '@/domain/photos/wakePhoto';

import { useAppStore } from '../useAppStore';

/** Returns the photos of `month` (`YYYY-MM`), or undefined until they have been read. */
export function useMonthPhotos(month: string): WakePhoto[] | undefined {
  const photos = useAppStore((state) => state.photosByMonth[month]);
  const isForeground = useAppStore((state) => state.isForeground);
  const loadPhotoMonths = useAppStore((state) => state.loadPhotoMonths);
  // A return to the foreground retries a failed read.
  const shouldLoad = photos === undefined && isForeground;

  useEffect(() => {
    if (shouldLoad) void loadPhotoMonths([month]);
  }, [loadPhotoMonths, month, shouldLoad]);

  return photos;
}
