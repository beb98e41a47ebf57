import type { Option } from '@/lib/content/schema';

import { createItem, createItemBank, createOptions, createPair, joinMessages } from '../fixtures';
import { checkOptions } from './options';

const PARTIAL_CREDIT_OPTIONS: Option[] = [
  ...createOptions(),
  { id: 'd', text: 'Reading d', credit: 0.5, note: 'Note' },
];

test('accepts a choice item with partial credit', () => {
  expect(checkOptions(createItemBank(createItem({ options: PARTIAL_CREDIT_OPTIONS })))).toEqual([]);
});

test('accepts a pair with options A then B', () => {
  expect(checkOptions(createItemBank(createPair('B')))).toEqual([]);
});

test.each([
  ['0 options have credit 1', createItem({ options: createOptions('absent') })],
  ['option ids must be unique', createItem({ options: createOptions('a', ['a', 'b', 'b']) })],
  [
    'credit 0.5 is not allowed',
    createItem({ kind: 'whatChanged', options: PARTIAL_CREDIT_OPTIONS }),
  ],
  [
    'pair options must be A then B',
    createPair('A', { options: createPair('A').options.reverse() }),
  ],
])('reports "%s"', (expectedMessage, item) => {
  expect(joinMessages(checkOptions(createItemBank(item)))).toContain(expectedMessage);
});
