import { createItem, createItemBank, createPair, joinMessages } from '../fixtures';
import { checkKindShares } from './kindShares';

const WHAT_CHANGED_ITEM = createItem({ kind: 'whatChanged' });

test('accepts a skill with both kinds', () => {
  expect(checkKindShares(createItemBank(createPair('A'), WHAT_CHANGED_ITEM))).toEqual([]);
});

test.each([
  ['pair share is 0.0%', [WHAT_CHANGED_ITEM]],
  ['whatChanged share is 0.0%', [createPair('A')]],
])('reports "%s"', (expectedMessage, items) => {
  expect(joinMessages(checkKindShares(createItemBank(...items)))).toContain(expectedMessage);
});
