import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Rehearsal } from './storage/records';

export const MAX_REHEARSAL_CHARACTER_COUNT = 1000;
/** Half of the largest value that AsyncStorage can read back on Android. */
const MAX_REHEARSALS_BYTE_COUNT = 1_000_000;

/** Counts grapheme clusters, so an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function exceedsStorageLimit(rehearsals: readonly Rehearsal[]): boolean {
  return new TextEncoder().encode(JSON.stringify(rehearsals)).length > MAX_REHEARSALS_BYTE_COUNT;
}
