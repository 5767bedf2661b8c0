import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the `YYYY-MM` month of a local date or local date and time. */
export function toMonth(localDate: string): string {
  return localDate.slice(0, 'YYYY-MM'.length);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}
