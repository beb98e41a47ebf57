import {
  createBank,
  createGlossaryEntry,
  createItem,
  createItemBank,
  createScene,
  createStory,
} from '../fixtures';
import { checkBannedPhrases } from './bannedPhrases';

test.each([
  ['an explanation', createItemBank(createItem({ explanation: 'Obviously she is busy.' }))],
  ['narration', createItemBank(createItem({ scene: createScene('She replies sarcastically.') }))],
  [
    'the glossary',
    createBank({ glossaryEntries: [createGlossaryEntry({ summary: 'What normal people do' })] }),
  ],
  ['a story', createBank({ stories: [createStory({ summary: 'I make eye contact.' })] })],
])('rejects a banned phrase in %s', (_, bank) => {
  expect(checkBannedPhrases(bank)).toHaveLength(1);
});

test('accepts a banned phrase in dialogue', () => {
  const scene = { ...createScene(), lines: [{ speaker: 'Ana', text: 'Obviously.' }] };
  expect(checkBannedPhrases(createItemBank(createItem({ scene })))).toEqual([]);
});

test('accepts a banned phrase in a quotation', () => {
  const item = createItem({ explanation: 'Her “obviously” carries the joke.' });
  expect(checkBannedPhrases(createItemBank(item))).toEqual([]);
});
