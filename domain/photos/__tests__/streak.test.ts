import fc from 'fast-check';

import { addLocalDays, toMonth } from '../../localDate';
import { replaceMonthDates, toDateRanges } from '../dateRanges';
import { calculateStreak, getBestStreak } from '../streak';

describe('calculateStreak', () => {
  it.each([
    ['is 0 with no photos', [], 0],
    ['counts a run that ends today', ['2027-01-09', '2027-01-10', '2027-01-11'], 3],
    ['counts a run that ends yesterday', ['2027-01-09', '2027-01-10'], 2],
    ['is 0 for a run that ended two days ago', ['2027-01-08', '2027-01-09'], 0],
    ['stops at a day with no photo', ['2027-01-08', '2027-01-10', '2027-01-11'], 2],
    ['counts a day with two photos once', ['2027-01-10', '2027-01-10', '2027-01-11'], 2],
    ['accepts dates in any order', ['2027-01-11', '2027-01-09', '2027-01-10'], 3],
    ['ignores future dates', ['2027-01-11', '2027-01-12', '2027-02-01'], 1],
  ])('%s', (_title, dates, expectedStreak) => {
    expect(calculateStreak(dates, '2027-01-11')).toBe(expectedStreak);
  });

  it.each([
    ['the end of a year', ['2026-12-31', '2027-01-01', '2027-01-02']],
    ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
    ['the start of daylight saving', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['the end of daylight saving', ['2027-10-30', '2027-10-31', '2027-11-01']],
  ])('continues across %s', (_title, dates) => {
    expect(calculateStreak(dates, dates[2])).toBe(3);
  });
});

describe('getBestStreak', () => {
  it.each([
    ['is 0 with no photos', [], 0],
    ['is the longest run, even if it has ended', ['2027-01-01', '2027-01-02', '2027-01-11'], 2],
    ['ignores future dates', ['2027-01-11', '2027-01-12', '2027-01-13'], 1],
  ])('%s', (_title, dates, expectedStreak) => {
    expect(getBestStreak(toDateRanges(dates), '2027-01-11')).toBe(expectedStreak);
  });
});

describe('replaceMonthDates', () => {
  const datesArbitrary = fc
    .array(fc.boolean(), { minLength: 40, maxLength: 40 })
    .map((flags) => flags.flatMap((hasPhoto, index) => (hasPhoto ? addLocalDays('2027-01-26', index) : [])));
  const isInFebruary = (date: string) => toMonth(date) === '2027-02';

  it('gives the same ranges as rebuilding them from every date', () => {
    const property = fc.property(datesArbitrary, datesArbitrary, (oldDates, newDates) => {
      const februaryDates = newDates.filter(isInFebruary);
      const otherDates = oldDates.filter((date) => !isInFebruary(date));

      const ranges = replaceMonthDates(toDateRanges(oldDates), '2027-02', februaryDates);

      expect(ranges).toEqual(toDateRanges([...otherDates, ...februaryDates]));
    });

    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
