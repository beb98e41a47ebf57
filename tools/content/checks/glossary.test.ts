import { createBank, createGlossaryEntry, createItem, createList, joinMessages } from '../fixtures';
import { checkGlossary } from './glossary';

const ENTRIES = createList(20, (index) => createGlossaryEntry({ id: `cue-${index}` }));
const ITEMS = ENTRIES.map((entry) => createItem({ cueId: entry.id }));

test('accepts 20 entries that each have an item', () => {
  const bank = createBank({ glossaryEntries: ENTRIES, scoredItems: ITEMS });
  expect(joinMessages(checkGlossary(bank), 'tone')).toBe('');
});

test('rejects 19 entries', () => {
  const bank = createBank({ glossaryEntries: ENTRIES.slice(1), scoredItems: ITEMS });
  expect(joinMessages(checkGlossary(bank), 'tone')).toContain('found 19');
});

test('rejects an entry that only adult items teach', () => {
  const bank = createBank({
    glossaryEntries: [createGlossaryEntry()],
    scoredItems: [createItem({ audience: 'adult' })],
  });
  expect(joinMessages(checkGlossary(bank))).toContain('no scored item for teen');
});
