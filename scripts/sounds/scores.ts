import { BAMBOO, BELL, FLUTE, HARP, type Instrument, TRUMPET } from './instruments';

// No note is below C5 (523 Hz), because a phone speaker is weak there. Every voice ends with a rest, so the
// loop point is silent.

interface Voice {
  instrument: Instrument;
  gain: number;
  /** Each phrase is a list of bars, in the notation of `parseBars`. */
  phrases: string[][];
}

export type Score = Voice[];

/** G major pentatonic, 4/4. */
const BAMBOO_CHIMES: Score = [
  {
    instrument: BAMBOO,
    gain: 1,
    phrases: [
      ['B5 D6 E6 - G6 - E6 D6', 'E6 - B5 - D6 - - -', 'A5 B5 D6 - E6 - D6 B5', 'A5 - B5 D6 A5 - - -'],
      ['B5 D6 E6 - G6 - A6 G6', 'E6 - G6 E6 D6 - B5 -', 'A5 B5 D6 E6 D6 - A5 B5', 'G5 - B5 D6 G6 - - -'],
      ['E6 E6 G6 - B6 - A6 G6', 'A6 - G6 E6 G6 - - -', 'D6 D6 E6 - G6 - E6 D6', 'E6 - D6 B5 A5 - - -'],
      ['B5 D6 E6 - G6 - A6 B6', 'A6 - G6 E6 G6 - E6 -', 'D6 E6 D6 B5 A5 - D6 -', 'G6 D6 B5 D6 G6 - - .'],
    ],
  },
  {
    instrument: BAMBOO,
    gain: 0.4,
    phrases: [
      ['G5 D5 G5 D5', 'E5 G5 B5 G5', 'D5 A5 D5 G5', 'D5 G5 D5 E5'],
      ['G5 D5 G5 D5', 'E5 G5 E5 G5', 'D5 A5 D5 D5', 'D5 G5 B5 G5'],
      ['E5 B5 G5 B5', 'C5 G5 E5 G5', 'G5 D5 B5 G5', 'A5 D5 E5 D5'],
      ['G5 D5 G5 D5', 'C5 G5 E5 G5', 'D5 G5 D5 A5', 'G5 D5 G5 .'],
    ],
  },
];

/** D major, 3/4. */
const MORNING_FLUTE: Score = [
  {
    instrument: FLUTE,
    gain: 1,
    phrases: [
      ['A5 - D6 E6 F#6 -', 'G6 - - F#6 D6 B5', 'A5 - D6 - F#6 D6', 'E6 - - - - .'],
      ['B5 - D6 E6 F#6 -', 'B6 - - A6 G6 F#6', 'E6 - G6 - C#6 E6', 'D6 - - - - .'],
      ['B5 D6 G6 - B6 -', 'A6 - F#6 - D6 .', 'B5 E6 G6 - F#6 G6', 'E6 - C#6 - A5 .'],
      ['A5 - D6 E6 F#6 A6', 'B6 - - A6 G6 D6', 'F#6 - E6 - A5 C#6', 'D6 - - - - .'],
    ],
  },
  {
    instrument: HARP,
    gain: 0.45,
    phrases: [
      ['D5 F#5 A5', 'D5 G5 B5', 'D5 F#5 A5', 'C#5 E5 A5'],
      ['D5 F#5 B5', 'D5 G5 B5', 'C#5 E5 A5', 'D5 F#5 A5'],
      ['D5 G5 B5', 'D5 F#5 A5', 'E5 G5 B5', 'C#5 E5 G5'],
      ['D5 F#5 A5', 'D5 G5 B5', 'A5 G5 E5', 'D5 F#5 .'],
    ],
  },
];

/** A major, 4/4. */
const SUNRISE_BELLS: Score = [
  {
    instrument: BELL,
    gain: 1,
    phrases: [
      [
        'A5 C#6 E6 A6 E6 - C#6 E6',
        'F#6 - D6 F#6 A6 - F#6 -',
        'E6 C#6 A5 C#6 E6 - A6 -',
        'G#6 E6 B5 E6 G#6 - - -',
      ],
      [
        'A6 F#6 C#6 F#6 A6 - G#6 A6',
        'F#6 D6 A5 D6 F#6 - E6 F#6',
        'D6 B5 D6 F#6 B6 - A6 -',
        'G#6 - E6 - B5 C#6 D6 B5',
      ],
      [
        'A5 C#6 E6 A6 E6 - C#6 E6',
        'F#6 - A6 F#6 D6 - F#6 -',
        'E6 - A6 - B6 G#6 E6 G#6',
        'A6 E6 C#6 E6 A6 - - .',
      ],
    ],
  },
  {
    instrument: HARP,
    gain: 0.4,
    phrases: [
      ['E5 A5 C#5 A5', 'D5 A5 F#5 A5', 'C#5 E5 A5 E5', 'E5 G#5 B5 G#5'],
      ['F#5 A5 C#5 A5', 'D5 F#5 A5 F#5', 'F#5 B5 D5 F#5', 'E5 G#5 E5 G#5'],
      ['E5 A5 C#5 A5', 'D5 A5 F#5 A5', 'C#5 E5 D5 G#5', 'A5 E5 A5 .'],
    ],
  },
];

/** C major, a march in 4/4. */
const PANDA_PARADE: Score = [
  {
    instrument: TRUMPET,
    gain: 1,
    phrases: [
      ['C6 . G5 G5 C6 . E6 .', 'D6 C6 D6 E6 C6 - G5 .', 'A5 . C6 C6 F6 . E6 D6', 'B5 C6 D6 B5 G5 - - .'],
      ['C6 . G5 G5 C6 . E6 .', 'G6 - E6 C6 A5 - C6 .', 'D6 . F6 D6 B5 . G5 B5', 'C6 . E6 . C6 - - .'],
      ['F6 F6 . F6 E6 D6 C6 A5', 'E6 E6 . E6 D6 C6 B5 G5', 'A5 . D6 . F#6 . E6 F#6', 'G6 - D6 B5 G5 . A5 B5'],
      ['C6 . G5 G5 C6 . E6 .', 'F6 - C6 A5 F6 - A6 .', 'G6 . E6 C6 D6 . G5 B5', 'C6 . C6 C6 C6 - - .'],
    ],
  },
  {
    instrument: BAMBOO,
    gain: 0.5,
    phrases: [
      ['C5 E5 G5 E5', 'C5 G5 E5 C5', 'F5 A5 C5 A5', 'G5 D5 D5 F5'],
      ['C5 E5 G5 E5', 'C5 G5 F5 A5', 'D5 A5 G5 D5', 'C5 G5 E5 G5'],
      ['F5 A5 C5 F5', 'C5 G5 E5 G5', 'D5 F#5 A5 F#5', 'G5 G5 D5 F5'],
      ['C5 E5 G5 E5', 'F5 C5 A5 F5', 'E5 G5 F5 D5', 'C5 G5 E5 .'],
    ],
  },
];

/** By ringtone id, as in constants/ringtones.ts. */
export const SCORES: Record<number, Score> = {
  1: BAMBOO_CHIMES,
  2: MORNING_FLUTE,
  3: SUNRISE_BELLS,
  4: PANDA_PARADE,
};
