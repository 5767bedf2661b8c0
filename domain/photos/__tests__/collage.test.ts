import { buildPhoto } from '@/test/photos';

import { arrangeTiles, createMonthReport, TILE_ASPECT_RATIO } from '../collage';

function listIndexes(length: number) {
  return Array.from({ length }, (_, index) => index);
}

describe('createMonthReport', () => {
  const photos = ['04T07:10', '05T06:50', '05T15:00', '06T07:04', '09T07:00'].map((dayAndTime) =>
    buildPhoto(`2027-01-${dayAndTime}`),
  );

  it('counts every photo as a wake-up', () => {
    expect(createMonthReport(photos).wakeUpCount).toBe(5);
  });

  it('finds the longest run of days', () => {
    expect(createMonthReport(photos).bestStreak).toBe(3);
  });

  it('takes the median as the usual time', () => {
    expect(createMonthReport(photos).usualTime).toEqual({ hour: 7, minute: 4 });
  });

  it('keeps the usual time after a change of time zone', () => {
    setTimeZone('America/New_York');

    expect(createMonthReport(photos).usualTime).toEqual({ hour: 7, minute: 4 });
  });
});

describe('arrangeTiles', () => {
  const itemLists = listIndexes(120).map((index) => listIndexes(index + 1));

  it('keeps every item, in order', () => {
    expect(itemLists.map((items) => arrangeTiles(items, 332, 380).rows.flat())).toEqual(itemLists);
  });

  it('never exceeds the area', () => {
    for (const { rows, tileWidth } of itemLists.map((items) => arrangeTiles(items, 332, 380))) {
      expect(Math.round(Math.max(...rows.map((row) => row.length)) * tileWidth)).toBeLessThanOrEqual(332);
      expect(Math.round((rows.length * tileWidth) / TILE_ASPECT_RATIO)).toBeLessThanOrEqual(380);
    }
  });

  it('balances the rows', () => {
    const { rows } = arrangeTiles(listIndexes(7), 332, 380);

    expect(rows.map((row) => row.length)).toEqual([2, 3, 2]);
  });
});
