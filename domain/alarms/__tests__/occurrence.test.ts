import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { getNextDueLocal, getNextOccurrence } from '../occurrence';

const vectors = parse<Record<string, string>>(
  readFileSync(require.resolve('@/test/vectors/next-occurrence.csv')),
  {
    columns: true,
  },
);

const DAILY_ALARM = { hour: 7, minute: 0, repeat: 'daily' as const, days: [] };

describe('getNextOccurrence', () => {
  it.each(vectors)('$title', ({ zone, now, hour, minute, weekdays, expected }) => {
    setTimeZone(zone);
    const alarm = {
      hour: Number(hour),
      minute: Number(minute),
      repeat: 'custom' as const,
      days: [...weekdays].map(Number),
    };

    expect(getNextOccurrence(alarm, new Date(now))).toEqual(new Date(expected));
  });

  it.each([
    ['2027-01-11T06:59:59.999', '2027-01-11T07:00'],
    ['2027-01-11T07:00:00.000', '2027-01-12T07:00'],
  ])('puts a one-time 07:00 alarm that is set at %s on %s', (now, expected) => {
    expect(getNextOccurrence({ ...DAILY_ALARM, repeat: 'once' }, new Date(now))).toEqual(new Date(expected));
  });

  it('is seven hours after 23:00 on the night that the clocks go forward', () => {
    const now = new Date('2027-03-27T23:00');

    expect(getNextOccurrence(DAILY_ALARM, now).getTime() - now.getTime()).toBe(7 * 3_600_000);
  });

  it('keeps a time pending that a daylight-saving gap moves past midnight', () => {
    setTimeZone('America/Nuuk');
    const alarm = { ...DAILY_ALARM, hour: 23, minute: 30 };

    expect(getNextOccurrence(alarm, new Date('2027-03-28T01:10Z'))).toEqual(new Date('2027-03-28T01:30Z'));
  });

  it('names the days when a custom rule has none', () => {
    expect(() => getNextOccurrence({ ...DAILY_ALARM, repeat: 'custom' }, new Date())).toThrow(
      'alarm.days must contain a weekday from 1 to 7; received []',
    );
  });

  it('returns the same occurrence until that occurrence is due', () => {
    const alarms = fc.record({
      hour: fc.nat(23),
      minute: fc.nat(59),
      repeat: fc.constant('custom' as const),
      days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    });
    const zones = fc.constantFrom('Europe/Berlin', 'America/Santiago', 'America/Nuuk', 'Australia/Lord_Howe');
    const times = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });

    fc.assert(
      fc.property(alarms, zones, times, (alarm, zone, now) => {
        setTimeZone(zone);
        const occurrence = getNextOccurrence(alarm, now);

        expect(occurrence.getTime()).toBeGreaterThan(now.getTime());
        expect(getNextOccurrence(alarm, new Date(occurrence.getTime() - 1))).toEqual(occurrence);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getNextDueLocal', () => {
  it('keeps the time of an alarm that a daylight-saving gap skips', () => {
    const alarm = { ...DAILY_ALARM, hour: 2, minute: 30 };

    expect(getNextDueLocal(alarm, new Date('2027-03-27T23:00'))).toBe('2027-03-28T02:30');
  });
});
