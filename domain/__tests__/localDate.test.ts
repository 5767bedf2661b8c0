import { addLocalDays, toLocalDate } from '../localDate';

test('toLocalDate uses the device zone, not UTC', () => {
  expect(toLocalDate(new Date('2027-01-10T23:30:00Z'))).toBe('2027-01-11');
});

test.each([
  ['a year boundary', '2027-01-01', -1, '2026-12-31'],
  ['a 23-hour day', '2027-03-29', -1, '2027-03-28'],
  ['a 25-hour day', '2027-10-31', 1, '2027-11-01'],
])('addLocalDays crosses %s', (_description, date, dayCount, expectedDate) => {
  expect(addLocalDays(date, dayCount)).toBe(expectedDate);
});

test('addLocalDays reaches a day whose midnight does not exist', () => {
  setTimeZone('America/Santiago');

  expect(addLocalDays('2027-09-04', 1)).toBe('2027-09-05');
});
