import { createItemBank, createPair, joinMessages } from '../fixtures';
import { checkPairBalance } from './pairBalance';

test('accepts side counts that differ by 1', () => {
  const bank = createItemBank(createPair('A'), createPair('A'), createPair('B'));
  expect(checkPairBalance(bank)).toEqual([]);
});

test('rejects side counts that differ by 2', () => {
  const bank = createItemBank(createPair('A'), createPair('A'));
  expect(joinMessages(checkPairBalance(bank))).toContain('A is best in 2 pairs and B in 0');
});
