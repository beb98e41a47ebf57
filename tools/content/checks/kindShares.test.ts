import { createItem, createItemBank, createPair, joinMessages } from '../fixtures';
import { checkKindShares } from './kindShares';

const WHAT_CHANGED_ITEM = createItem({ kind: 'whatChanged' });

test('accepts a skill with both kinds and evenly split pairs', () => {
  expect(
    checkKindShares(createItemBank(createPair('A'), createPair('B'), WHAT_CHANGED_ITEM)),
  ).toEqual([]);
});

test.each([
  ['pair share is 0.0%', [WHAT_CHANGED_ITEM]],
  ['whatChanged share is 0.0%', [createPair('A')]],
  ['A is best in 2 pairs and B in 0', [createPair('A'), createPair('A')]],
])('reports "%s"', (expectedMessage, items) => {
  expect(joinMessages(checkKindShares(createItemBank(...items)))).toContain(expectedMessage);
});
