import { createItem, joinMessages } from './fixtures';
import { parseContent } from './parseContent';

const FILE_PATH = 'items/tone/level-1.json';
const INVALID_ITEM = createItem({ id: 'invalid', prompt: '' });

function parseItemFile(text: string): ReturnType<typeof parseContent> {
  return parseContent(new Map([[FILE_PATH, text]]));
}

test('accepts a valid file', () => {
  const { violations } = parseItemFile(JSON.stringify([createItem()]));
  expect(joinMessages(violations)).not.toContain(FILE_PATH);
});

test('keeps the valid records of a file that has an invalid one', () => {
  const { bank } = parseItemFile(JSON.stringify([INVALID_ITEM, createItem()]));
  expect(bank.scoredItems).toEqual([createItem()]);
});

test('reports the id and field of a schema error', () => {
  expect(parseItemFile(JSON.stringify([INVALID_ITEM])).violations).toContainEqual({
    scope: 'tone',
    ids: ['invalid'],
    message: expect.stringContaining('prompt'),
  });
});

test('reports a missing file', () => {
  expect(parseContent(new Map()).violations).toContainEqual({
    scope: 'tone',
    ids: [FILE_PATH],
    message: 'file is missing',
  });
});

test.each([
  ['invalid JSON', '[{'],
  ['root value must be an array', '{}'],
  ['level is 2, expected 1', JSON.stringify([createItem({ level: 2 })])],
  ['skill is subtext, expected tone', JSON.stringify([createItem({ skill: 'subtext' })])],
])('reports "%s"', (expectedMessage, text) => {
  expect(joinMessages(parseItemFile(text).violations)).toContain(expectedMessage);
});
