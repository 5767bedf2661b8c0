import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toMonth } from '@/domain/localDate';
import { listMonthWeeks } from '@/domain/photos/calendar';
import { type CalendarHistory, getCalendarDay } from '@/domain/photos/calendarDay';
import { useFreeSpace } from '@/hooks/layout/useFreeSpace';
import { useAppStore } from '@/hooks/useAppStore';

import { DayCell } from './DayCell';
import { WeekdayInitials } from './WeekdayInitials';
import { WeekRow } from './WeekRow';

interface MonthGridProps {
  month: string;
  history: CalendarHistory;
  /** Uses the shortest rows, to leave room for a message. */
  isCompact: boolean;
}

// Heights are in points. The reserved height is everything on Calendar except the rows.
const RESERVED_HEIGHT = 400;
const MIN_ROW_HEIGHT = 50;
const MAX_ROW_HEIGHT = 72;

export function MonthGrid({ month, history, isCompact }: MonthGridProps): ReactElement {
  const firstWeekday = useAppStore((state) => state.formats.firstWeekday);
  const weeks = listMonthWeeks(month, firstWeekday);
  const fittedHeight = Math.min(MAX_ROW_HEIGHT, useFreeSpace(RESERVED_HEIGHT).height / weeks.length);
  const rowHeight = isCompact ? MIN_ROW_HEIGHT : Math.max(MIN_ROW_HEIGHT, fittedHeight);

  return (
    <View>
      <WeekdayInitials firstWeekday={firstWeekday} />
      {weeks.map((dates) => (
        <WeekRow key={dates[0]}>
          {dates.map((date) =>
            toMonth(date) === month ? (
              <DayCell key={date} day={getCalendarDay(date, history)} height={rowHeight} />
            ) : (
              <View key={date} />
            ),
          )}
        </WeekRow>
      ))}
    </View>
  );
}
