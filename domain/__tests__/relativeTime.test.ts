import { formatCountdown, formatRelativeDay } from '../relativeTime';

describe('formatCountdown', () => {
  it.each([
    ['2027-01-11T06:20:00', '40 min'],
    ['2027-01-11T06:20:45', '40 min'],
    ['2027-01-11T06:00:01', '1 h'],
    ['2027-01-10T22:48:00', '8 h 12 min'],
    ['2027-01-10T07:00:00', '24 h'],
    ['2027-01-10T06:55:00', '1 day 5 min'],
    ['2027-01-09T03:30:00', '2 days 3 h'],
    ['2027-01-11T07:00:00', '1 min'],
  ])('counts from %s to Monday 07:00 as "%s"', (now, expected) => {
    expect(formatCountdown(new Date('2027-01-11T07:00'), new Date(now))).toBe(expected);
  });

  it('counts 7 h from 23:00 to 07:00 when the clocks go forward', () => {
    expect(formatCountdown(new Date('2027-03-28T07:00'), new Date('2027-03-27T23:00'))).toBe('7 h');
  });

  it('counts 9 h from 23:00 to 07:00 when the clocks go back', () => {
    expect(formatCountdown(new Date('2027-10-31T07:00'), new Date('2027-10-30T23:00'))).toBe('9 h');
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-04T07:00', 'on 4 January'],
    ['2027-01-05T07:00', 'on Tuesday'],
    ['2027-01-10T23:59', 'yesterday'],
    ['2027-01-11T00:00', 'today'],
    ['2027-01-12T00:00', 'tomorrow'],
    ['2027-01-17T07:00', 'on Sunday'],
    ['2027-01-18T07:00', 'on 18 January'],
  ])('late on Monday 11 January, calls %s "%s"', (instant, expected) => {
    expect(formatRelativeDay(new Date(instant), new Date('2027-01-11T23:30'))).toBe(expected);
  });
});
