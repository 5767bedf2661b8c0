import type { ClockTime } from './clockTime';
import { setDayPeriod, type TimeUnit, toTimeEntry } from './timeEntry';

/** In points from the dial's centre. `y` increases downwards. */
interface DialPoint {
  x: number;
  y: number;
}

export interface Dial {
  unit: TimeUnit;
  /** Puts hours 12 to 23 on an inner ring. */
  uses24HourClock: boolean;
}

interface DialLabel extends DialPoint {
  text: string;
  isOnInnerRing: boolean;
}

export const DIAL_RADIUS = 128;
export const OUTER_RING_RADIUS = 104;
export const INNER_RING_RADIUS = 66;
export const MINUTES_PER_LABEL = 5;

const LABELS_PER_RING = 12;
const MINUTES_PER_TURN = LABELS_PER_RING * MINUTES_PER_LABEL;

/** Returns the point at which the hand ends. */
export function getDialPoint(dial: Dial, time: ClockTime): DialPoint {
  const turns = dial.unit === 'hour' ? time.hour / LABELS_PER_RING : time.minute / MINUTES_PER_TURN;
  const radius = hasInnerRing(dial) && time.hour >= LABELS_PER_RING ? INNER_RING_RADIUS : OUTER_RING_RADIUS;
  return { x: radius * Math.sin(2 * Math.PI * turns), y: -radius * Math.cos(2 * Math.PI * turns) };
}

/** Returns `time` with the dial's unit set to the value nearest to `point`. A 12-hour dial keeps AM or PM. */
export function pickDialTime(dial: Dial, time: ClockTime, point: DialPoint, minuteStep: number): ClockTime {
  if (dial.unit === 'minute') {
    return { ...time, minute: minuteStep * findSectorIndex(point, MINUTES_PER_TURN / minuteStep) };
  }

  const isNearInnerRing = Math.hypot(point.x, point.y) < (INNER_RING_RADIUS + OUTER_RING_RADIUS) / 2;
  const isPm = hasInnerRing(dial) ? isNearInnerRing : time.hour >= LABELS_PER_RING;
  return setDayPeriod({ ...time, hour: findSectorIndex(point, LABELS_PER_RING) }, isPm ? 'PM' : 'AM');
}

export function listDialLabels(dial: Dial): DialLabel[] {
  const labelCount = hasInnerRing(dial) ? 2 * LABELS_PER_RING : LABELS_PER_RING;

  return Array.from({ length: labelCount }, (_, index) => {
    const time =
      dial.unit === 'hour' ? { hour: index, minute: 0 } : { hour: 0, minute: index * MINUTES_PER_LABEL };
    return {
      ...getDialPoint(dial, time),
      text: toTimeEntry(time, dial.uses24HourClock)[dial.unit],
      isOnInnerRing: index >= LABELS_PER_RING,
    };
  });
}

function hasInnerRing({ unit, uses24HourClock }: Dial): boolean {
  return unit === 'hour' && uses24HourClock;
}

/** Sector 0 is centred on 12 o'clock, and the index increases clockwise. */
function findSectorIndex({ x, y }: DialPoint, sectorCount: number): number {
  const turns = Math.atan2(x, -y) / (2 * Math.PI);
  return (Math.round(turns * sectorCount) + sectorCount) % sectorCount;
}
