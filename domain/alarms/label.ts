import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_LABEL_GRAPHEMES = 20;

/** One grapheme can hold any number of combining marks. The longest emoji has 15 UTF-16 code units. */
const MAX_LABEL_CODE_UNITS = MAX_LABEL_GRAPHEMES * 16;

const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
/** Spaces, soft hyphens, and zero-width and direction marks. Between visible characters they are kept. */
const ONLY_INVISIBLE_CHARACTERS = /^[ \u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]*$/;

/** Returns `text` trimmed and on one line, or an empty string if it has no visible character. */
export function normalizeLabel(text: string): string {
  const line = text.replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ').trim();
  return ONLY_INVISIBLE_CHARACTERS.test(line) ? '' : line;
}

/** Counts the graphemes that `text` has once it is normalized. */
export function countLabelGraphemes(text: string): number {
  return countGraphemes(normalizeLabel(text));
}

export function isLabelTooLong(text: string): boolean {
  return (
    normalizeLabel(text).length > MAX_LABEL_CODE_UNITS || countLabelGraphemes(text) > MAX_LABEL_GRAPHEMES
  );
}
