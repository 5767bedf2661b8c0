import { addLocalMonths, listMonthWeeks, listWeekDates } from '../calendar';

describe('listWeekDates', () => {
  it.each([
    [1, '2026-12-28', '2027-01-03'],
    [6, '2026-12-26', '2027-01-01'],
    [7, '2026-12-27', '2027-01-02'],
  ])('with first weekday %i runs from %s to %s', (firstWeekday, firstDate, lastDate) => {
    const dates = listWeekDates('2027-01-01', firstWeekday);

    expect([dates[0], dates[6]]).toEqual([firstDate, lastDate]);
  });
});

describe('listMonthWeeks', () => {
  it.each([
    ['2027-02', 1, 4],
    ['2027-01', 1, 5],
    ['2027-01', 7, 6],
  ])('covers %s with first weekday %i in %i weeks', (month, firstWeekday, weekCount) => {
    expect(listMonthWeeks(month, firstWeekday)).toHaveLength(weekCount);
  });
});

describe('addLocalMonths', () => {
  it('crosses the end of a year', () => {
    expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
  });
});
