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

test.each(['“it’s obviously fine”', `"it's obviously fine"`])(
  'accepts a banned phrase in the quotation %s',
  (quotation) => {
    const item = createItem({ explanation: `Her ${quotation} carries the joke.` });
    expect(checkBannedPhrases(createItemBank(item))).toEqual([]);
  },
);

test.each([
  '“Fine” obviously means “no”.',
  '"Fine" obviously means "no".',
  'It’s obviously Ana’s.',
  "It's obviously Ana's.",
])('rejects the unquoted banned phrase in %s', (explanation) => {
  expect(checkBannedPhrases(createItemBank(createItem({ explanation })))).toHaveLength(1);
});
