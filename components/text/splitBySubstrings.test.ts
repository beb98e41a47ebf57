import { splitBySubstrings } from './splitBySubstrings';

const markMatches = (text, substrings) =>
  splitBySubstrings(text, substrings)
    .map((segment) => (segment.isMatch ? segment.text.toUpperCase() : segment.text))
    .join('');

test.each([
  ['no match', ['four'], 'one two three'],
  ['matches in any order', ['three', 'one'], 'ONE two THREE'],
  ['overlapping matches', ['one two', 'two three'], 'ONE TWO THREE'],
  ['a match inside another', ['one two', 'ne'], 'ONE TWO three'],
])('keeps the whole text with %s', (_, substrings, expectedText) => {
  expect(markMatches('one two three', substrings)).toBe(expectedText);
});
