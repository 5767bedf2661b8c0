import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toMonth } from '@/domain/localDate';
import { listWeekDates } from '@/domain/photos/calendar';
import { getCalendarDay } from '@/domain/photos/calendarDay';
import { useCalendarHistory } from '@/hooks/photos/useCalendarHistory';
import { useAppStore } from '@/hooks/useAppStore';
import { selectToday } from '@/store/photos/selectors';

import { DayCell } from './DayCell';
import { WeekdayInitials } from './WeekdayInitials';
import { WeekRow } from './WeekRow';

const CELL_HEIGHT = 58;

/** This week's photos. */
export function WeekStrip(): ReactElement {
  const today = useAppStore(selectToday);
  const firstWeekday = useAppStore((state) => state.formats.firstWeekday);
  const dates = listWeekDates(today, firstWeekday);
  // A week can span two months.
  const firstMonth = toMonth(dates[0]);
  const firstHistory = useCalendarHistory(firstMonth);
  const lastHistory = useCalendarHistory(toMonth(dates[dates.length - 1]));

  return (
    <View>
      <WeekRow>
        {dates.map((date) => (
          <DayCell
            key={date}
            day={getCalendarDay(date, toMonth(date) === firstMonth ? firstHistory : lastHistory)}
            height={CELL_HEIGHT}
          />
        ))}
      </WeekRow>
      <WeekdayInitials firstWeekday={firstWeekday} highlightedWeekday={getISODay(parseISO(today))} />
    </View>
  );
}
