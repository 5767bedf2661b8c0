import { getDayOfMonth } from './calendar';

/** The length is not a multiple of 7, so a calendar column does not repeat one angle. */
const TILTS_DEGREES = [1.5, -1, 2, -1.5, -2.5, 1, -2, 2.5, -0.5];

/** Returns the angle of a photo print, which is constant for a date, as a `rotate` transform value. */
export function getTilt(date: string): string {
  return `${TILTS_DEGREES[getDayOfMonth(date) % TILTS_DEGREES.length]}deg`;
}
