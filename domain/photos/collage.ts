import { type ClockTime, compareClockTimes } from '../clockTime';
import { calculateStreak } from './streak';
import { getCaptureTime, listPhotoDates, type WakePhoto } from './wakePhoto';

/** The width of a collage tile divided by its height. */
export const TILE_ASPECT_RATIO = 0.74;

interface MonthReport {
  wakeUpCount: number;
  /** Counts only the days of the month. */
  bestStreak: number;
  /** The median capture time, which is robust to outliers such as a nap. */
  usualTime: ClockTime;
}

interface TileLayout<T> {
  rows: T[][];
  tileWidth: number;
}

/** `photos` must not be empty. */
export function createMonthReport(photos: readonly WakePhoto[]): MonthReport {
  const dates = [...new Set(listPhotoDates(photos))];
  const times = photos.map(getCaptureTime).sort(compareClockTimes);
  return {
    wakeUpCount: photos.length,
    bestStreak: Math.max(...dates.map((date) => calculateStreak(dates, date))),
    usualTime: times[Math.floor((times.length - 1) / 2)],
  };
}

/**
 * Fits the largest equal tiles for `items`, which must not be empty, in `width` by `height`. Row lengths
 * differ by at most one, so no row is nearly empty.
 */
export function arrangeTiles<T>(items: readonly T[], width: number, height: number): TileLayout<T> {
  const widthsByRowCount = items.map((_item, index) => {
    const rowCount = index + 1;
    return Math.min(width / Math.ceil(items.length / rowCount), (height / rowCount) * TILE_ASPECT_RATIO);
  });
  const tileWidth = Math.max(...widthsByRowCount);
  return { rows: splitRows(items, widthsByRowCount.indexOf(tileWidth) + 1), tileWidth };
}

function splitRows<T>(items: readonly T[], rowCount: number): T[][] {
  const getStartIndex = (rowIndex: number): number => Math.round((rowIndex * items.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
  );
}
