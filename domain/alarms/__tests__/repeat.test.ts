import { formatRepeatSummary } from '../repeat';

const MONDAY = 1;
const SUNDAY = 7;

describe('formatRepeatSummary', () => {
  it.each([
    ['once', 'Once'],
    ['daily', 'Daily'],
    ['weekdays', 'Weekdays'],
    ['weekends', 'Weekends'],
  ] as const)('describes %s as "%s"', (repeat, expected) => {
    expect(formatRepeatSummary({ repeat, days: [] }, MONDAY)).toBe(expected);
  });

  it.each([
    [MONDAY, 'Mon, Wed, Sun'],
    [SUNDAY, 'Sun, Mon, Wed'],
  ])('lists custom days in a week that starts on weekday %i', (firstWeekday, expected) => {
    expect(formatRepeatSummary({ repeat: 'custom', days: [3, 7, 1] }, firstWeekday)).toBe(expected);
  });

  it('names custom days that equal another mode', () => {
    expect(formatRepeatSummary({ repeat: 'custom', days: [7, 6] }, MONDAY)).toBe('Weekends');
  });
});
