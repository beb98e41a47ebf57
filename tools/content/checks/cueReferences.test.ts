import { createBank, createGlossaryEntry, createItem, createItemBank } from '../fixtures';
import { checkCueReferences } from './cueReferences';

test('accepts a cueId that has a glossary entry', () => {
  const bank = createBank({
    scoredItems: [createItem()],
    glossaryEntries: [createGlossaryEntry()],
  });
  expect(checkCueReferences(bank)).toEqual([]);
});

test('rejects a cueId that has no glossary entry', () => {
  expect(checkCueReferences(createItemBank(createItem()))).toMatchObject([{ ids: ['item-1'] }]);
});
