import { type Dial, getDialPoint, listDialLabels, pickDialTime } from '../clockDial';

const HOURS_12: Dial = { unit: 'hour', uses24HourClock: false };
const HOURS_24: Dial = { unit: 'hour', uses24HourClock: true };
const MINUTES: Dial = { unit: 'minute', uses24HourClock: true };
const MORNING = { hour: 7, minute: 30 };

describe('pickDialTime', () => {
  it('picks every hour at the point where the hand shows it', () => {
    const times = Array.from({ length: 24 }, (_, hour) => ({ ...MORNING, hour }));

    expect(times.map((time) => pickDialTime(HOURS_24, MORNING, getDialPoint(HOURS_24, time), 1))).toEqual(
      times,
    );
  });

  it('picks every minute at the point where the hand shows it', () => {
    const times = Array.from({ length: 60 }, (_, minute) => ({ ...MORNING, minute }));

    expect(times.map((time) => pickDialTime(MINUTES, MORNING, getDialPoint(MINUTES, time), 1))).toEqual(
      times,
    );
  });

  it.each([
    [32, 30],
    [33, 35],
    [58, 0],
  ])('rounds minute %i to %i with a step of 5', (minute, expectedMinute) => {
    const point = getDialPoint(MINUTES, { hour: 7, minute });

    expect(pickDialTime(MINUTES, MORNING, point, 5).minute).toBe(expectedMinute);
  });

  it.each([
    [84, 15],
    [85, 3],
  ])('picks the nearer 24-hour ring at %i points from the centre', (x, expectedHour) => {
    expect(pickDialTime(HOURS_24, MORNING, { x, y: 0 }, 1).hour).toBe(expectedHour);
  });

  it.each([
    [7, 0],
    [19, 12],
  ])('keeps the period of hour %i when 12 is picked on a 12-hour dial', (hour, expectedHour) => {
    expect(pickDialTime(HOURS_12, { hour, minute: 0 }, { x: 0, y: -50 }, 1).hour).toBe(expectedHour);
  });
});

describe('listDialLabels', () => {
  it.each([
    [HOURS_12, '12 1 2 3 4 5 6 7 8 9 10 11'],
    [HOURS_24, '00 01 02 03 04 05 06 07 08 09 10 11 12 13 14 15 16 17 18 19 20 21 22 23'],
    [MINUTES, '00 05 10 15 20 25 30 35 40 45 50 55'],
  ])('labels the dial %j', (dial, expectedTexts) => {
    expect(listDialLabels(dial).map(({ text }) => text)).toEqual(expectedTexts.split(' '));
  });
});
