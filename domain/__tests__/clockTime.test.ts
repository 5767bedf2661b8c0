import { formatTime } from '../clockTime';

test.each([
  [0, 0, '00:00'],
  [7, 0, '07:00'],
  [19, 5, '19:05'],
])('formats hour %i, minute %i as %s on a 24-hour clock', (hour, minute, expectedText) => {
  expect(formatTime({ hour, minute }, true)).toBe(expectedText);
});

test.each([
  [0, 0, '12:00 AM'],
  [11, 59, '11:59 AM'],
  [12, 0, '12:00 PM'],
  [19, 5, '7:05 PM'],
])('formats hour %i, minute %i as %s on a 12-hour clock', (hour, minute, expectedText) => {
  expect(formatTime({ hour, minute }, false)).toBe(expectedText);
});
