import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { addLocalDays, toLocalDate, toMonth } from '../localDate';
import { listWeekdaysFrom } from '../weekdays';

// A date is `YYYY-MM-DD` and a month is `YYYY-MM`. String order is chronological order.

export function getFirstDate(month: string): string {
  return `${month}-01`;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice('YYYY-MM-'.length));
}

export function addLocalMonths(month: string, monthCount: number): string {
  return toMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Lists the seven dates of the week that contains `date`. */
export function listWeekDates(date: string, firstWeekday: number): string[] {
  const weekdays = listWeekdaysFrom(firstWeekday);
  const dateIndex = weekdays.indexOf(getISODay(parseISO(date)));
  return weekdays.map((_weekday, index) => addLocalDays(date, index - dateIndex));
}

/** Lists the four to six whole weeks that cover `month`. */
export function listMonthWeeks(month: string, firstWeekday: number): string[][] {
  const weeks: string[][] = [];
  let week = listWeekDates(getFirstDate(month), firstWeekday);
  while (toMonth(week[0]) <= month) {
    weeks.push(week);
    week = listWeekDates(addLocalDays(week[0], week.length), firstWeekday);
  }
  return weeks;
}
