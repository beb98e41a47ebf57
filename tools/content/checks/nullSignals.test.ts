import { createItem, createItemBank, createList, createPair, joinMessages } from '../fixtures';
import { checkNullSignals } from './nullSignals';

test.each([
  [4, 1],
  [5, 0],
  [8, 0],
  [9, 1],
])('%i null signals in 20 items give %i violations', (nullCount, expectedCount) => {
  const items = createList(20, (index) =>
    createItem({ audience: 'teen', isNullSignal: index < nullCount }),
  );
  expect(checkNullSignals(createItemBank(...items))).toHaveLength(expectedCount);
});

test('applies no quota to outLoudPractice', () => {
  expect(checkNullSignals(createItemBank(createItem({ skill: 'outLoudPractice' })))).toEqual([]);
});

test('rejects a null-signal pair', () => {
  const bank = createItemBank(createPair('A', { isNullSignal: true }));
  expect(joinMessages(checkNullSignals(bank))).toContain('must be false for a pair');
});
