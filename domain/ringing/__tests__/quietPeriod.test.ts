import { getQuietSeconds } from '../quietPeriod';

test('a clock that is set back ends the quiet period', () => {
  expect(getQuietSeconds(new Date('2027-01-11T07:00:25'), new Date('2027-01-11T06:00'))).toBe(0);
});
