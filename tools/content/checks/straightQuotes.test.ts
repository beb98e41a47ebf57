import {
  createBank,
  createEyesFacesItem,
  createGlossaryEntry,
  createItem,
  createItemBank,
  createOutLoudItem,
  createPath,
  createScene,
  createStory,
} from '../fixtures';
import { checkStraightQuotes } from './straightQuotes';

const INVALID_TEXT = "It's fine.";

test('accepts curly punctuation', () => {
  const item = createItem({ explanation: 'She says, “It’s ‘fine’.”' });
  expect(checkStraightQuotes(createItemBank(item))).toEqual([]);
});

test.each([
  ['apostrophe', "It's fine."],
  ['quote', 'She said "fine".'],
])('rejects a straight %s in a scene line', (_, text) => {
  const scene = { ...createScene(), lines: [{ speaker: 'Ana', text }] };
  expect(checkStraightQuotes(createItemBank(createItem({ scene })))).toMatchObject([
    { scope: 'tone', ids: ['item-1'] },
  ]);
});

test.each([
  ['eyesFacesItems', createEyesFacesItem({ explanation: INVALID_TEXT })],
  ['outLoudItems', createOutLoudItem({ explanation: INVALID_TEXT })],
  ['glossaryEntries', createGlossaryEntry({ summary: INVALID_TEXT })],
  ['paths', createPath({ summary: INVALID_TEXT })],
  ['stories', createStory({ summary: INVALID_TEXT })],
])('rejects a straight apostrophe in %s', (collectionName, record) => {
  expect(checkStraightQuotes(createBank({ [collectionName]: [record] }))).toMatchObject([
    { ids: [record.id] },
  ]);
});
