import {
  enterHour,
  enterMinute,
  isHourComplete,
  parseTimeEntry,
  stepTimeUnit,
  toTimeEntry,
} from '../timeEntry';

describe('parseTimeEntry', () => {
  it.each([
    ['12', 'AM', 0],
    ['12', 'PM', 12],
    ['0', 'AM', 0],
    ['07', 'PM', 19],
    ['19', 'AM', 19],
    ['24', 'PM', 0],
    ['0', null, 0],
    [' 7', null, 7],
    ['24', null, 0],
  ] as const)('reads hour "%s" with period %s as %i', (hour, period, expectedHour) => {
    expect(parseTimeEntry({ hour, minute: '59', period }).time).toEqual({ hour: expectedHour, minute: 59 });
  });

  it('reads an empty minute as 0', () => {
    expect(parseTimeEntry({ hour: '7', minute: '', period: null }).time).toEqual({ hour: 7, minute: 0 });
  });

  it.each(['', '25', '61', '-1', '7.', 'ab'])('rejects hour "%s"', (hour) => {
    expect(parseTimeEntry({ hour, minute: '00', period: null }).invalidUnit).toBe('hour');
  });

  it.each(['60', '61', '-5', '.5'])('rejects minute "%s"', (minute) => {
    expect(parseTimeEntry({ hour: '7', minute, period: 'AM' }).invalidUnit).toBe('minute');
  });

  it.each([true, false])(
    'inverts toTimeEntry for every hour when uses24HourClock is %s',
    (uses24HourClock) => {
      const times = Array.from({ length: 24 }, (_, hour) => ({ hour, minute: 5 }));

      expect(times.map((time) => parseTimeEntry(toTimeEntry(time, uses24HourClock)).time)).toEqual(times);
    },
  );
});

describe('enterHour', () => {
  it.each([
    ['19', 'AM', '7', 'PM'],
    ['00', 'PM', '12', 'AM'],
    ['24', 'PM', '12', 'AM'],
    ['0', 'PM', '0', 'PM'],
    ['12', 'AM', '12', 'AM'],
    ['19', null, '19', null],
    ['7:', null, '7', null],
  ] as const)(
    'shows "%s" typed with period %s as "%s" with period %s',
    (text, period, hour, expectedPeriod) => {
      expect(enterHour({ hour: '7', minute: '30', period }, text)).toEqual({
        hour,
        minute: '30',
        period: expectedPeriod,
      });
    },
  );
});

describe('enterMinute', () => {
  it('keeps only the digits', () => {
    expect(enterMinute({ hour: '7', minute: '', period: null }, ':3').minute).toBe('3');
  });
});

describe('isHourComplete', () => {
  it.each([
    ['2', null, false],
    ['3', null, true],
    ['1', 'AM', false],
    ['2', 'AM', true],
    ['07', null, true],
    ['19', 'AM', true],
    ['1:', 'AM', true],
    ['25', null, false],
    ['', null, false],
  ] as const)('for "%s" with period %s is %s', (text, period, expected) => {
    expect(isHourComplete({ hour: '7', minute: '30', period }, text)).toBe(expected);
  });
});

describe('stepTimeUnit', () => {
  it('wraps the hour from 23 to 0', () => {
    expect(stepTimeUnit({ hour: 23, minute: 30 }, 'hour', 1)).toEqual({ hour: 0, minute: 30 });
  });

  it('wraps the minute from 0 to 59 without changing the hour', () => {
    expect(stepTimeUnit({ hour: 7, minute: 0 }, 'minute', -1)).toEqual({ hour: 7, minute: 59 });
  });
});
