import { useEffect, useState } from 'react';

import { toMonth } from '@/domain/localDate';
import type { CalendarHistory } from '@/domain/photos/calendarDay';
import { selectToday } from '@/store/photos/selectors';

import { useAppStore } from '../useAppStore';
import { useMonthPhotos } from './useMonthPhotos';

/** Returns the photos and missed alarms of `month` (`YYYY-MM`). Both are empty until they have been read. */
export function useCalendarHistory(month: string): CalendarHistory {
  const today = useAppStore(selectToday);
  const photos = useMonthPhotos(month) ?? [];
  const readMissedDates = useAppStore((state) => state.readMissedDates);
  const recentSessions = useAppStore((state) => state.recentSessions);
  const [missedDates, setMissedDates] = useState<string[]>([]);

  useEffect(() => {
    // Storage reads settle in call order, so the latest month's result arrives last.
    void readMissedDates(month).then(setMissedDates);
  }, [month, readMissedDates, recentSessions]);

  return { today, photos, missedDates: missedDates.filter((date) => toMonth(date) === month) };
}
