export interface Note {
  frequencyHz: number;
  startSeconds: number;
  lengthSeconds: number;
}

const TIE = '-';
const REST = '.';
const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const C0_FREQUENCY_HZ = 16.3516;

/**
 * Spreads `bars` evenly over `durationSeconds`. A bar is a space-separated list of steps. A step is a pitch
 * such as `F#5`, `-` to hold the previous note, or `.` to rest.
 */
export function parseBars(bars: readonly string[], durationSeconds: number): Note[] {
  const steps = bars.flatMap((bar) => bar.split(' '));
  const stepSeconds = durationSeconds / steps.length;
  const notes: Note[] = [];

  for (const [index, step] of steps.entries()) {
    if (step === TIE) {
      notes[notes.length - 1].lengthSeconds += stepSeconds;
    } else if (step !== REST) {
      notes.push({
        frequencyHz: getFrequencyHz(step),
        startSeconds: index * stepSeconds,
        lengthSeconds: stepSeconds,
      });
    }
  }
  return notes;
}

function getFrequencyHz(pitch: string): number {
  const semitone = PITCH_CLASSES.indexOf(pitch.slice(0, -1));
  const octave = Number(pitch.slice(-1));
  if (semitone === -1 || Number.isNaN(octave)) {
    throw new RangeError(`pitch must be a note name and an octave, such as "F#5"; received "${pitch}"`);
  }
  return C0_FREQUENCY_HZ * 2 ** (octave + semitone / PITCH_CLASSES.length);
}
