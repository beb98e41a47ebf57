import { createBank, createGlossaryEntry, createItem, createItemBank } from '../fixtures';
import { checkUniqueIds } from './uniqueIds';

test('accepts distinct ids', () => {
  expect(checkUniqueIds(createItemBank(createItem({ id: 'a' }), createItem({ id: 'b' })))).toEqual(
    [],
  );
});

test('rejects a repeated item id', () => {
  expect(checkUniqueIds(createItemBank(createItem(), createItem()))).toMatchObject([
    { ids: ['item-1'] },
  ]);
});

test('reports a repeated glossary id under each skill that uses it', () => {
  const glossaryEntries = [createGlossaryEntry(), createGlossaryEntry({ skill: 'conflict' })];
  expect(checkUniqueIds(createBank({ glossaryEntries }))).toMatchObject([
    { scope: 'tone' },
    { scope: 'conflict' },
  ]);
});
