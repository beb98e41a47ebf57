interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` around the first occurrence of each substring. Overlapping matches are merged. */
export function splitBySubstrings(text: string, substrings: readonly string[]): TextSegment[] {
  const ranges = substrings
    .map((substring) => ({ start: text.indexOf(substring), length: substring.length }))
    .filter(({ start }) => start !== -1)
    .sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of ranges) {
    const start = Math.max(range.start, offset);
    const end = Math.max(range.start + range.length, offset);
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}
