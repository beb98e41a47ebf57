import type { ScoredItem } from '@/lib/content/schema';

import {
  createItem,
  createItemBank,
  createOptions,
  createPair,
  createVariantGroup,
  joinMessages,
} from '../fixtures';
import { checkVariantCoverage, checkVariantGroups } from './variantGroups';

test('accepts a complete group', () => {
  expect(checkVariantGroups(createItemBank(...createVariantGroup()))).toEqual([]);
});

test.each<[string, Partial<ScoredItem>]>([
  ['items differ in skill', { skill: 'subtext' }],
  ['items differ in audience', { audience: 'teen' }],
  ['items differ in kind', { kind: 'whatChanged' }],
  ['items share a level', { level: 1 }],
  ['items differ in option ids', { options: createOptions('c', ['a', 'c', 'd']) }],
  ['option a is best 2 times', { options: createOptions('a') }],
])('reports "%s"', (expectedMessage, overrides) => {
  const [first, second, third] = createVariantGroup();
  const bank = createItemBank(first, second, { ...third, ...overrides });
  expect(joinMessages(checkVariantGroups(bank))).toContain(expectedMessage);
});

test('excludes pairs from the coverage', () => {
  expect(checkVariantCoverage(createItemBank(...createVariantGroup(), createPair('A')))).toEqual(
    [],
  );
});

test('rejects coverage below 85%', () => {
  const bank = createItemBank(...createVariantGroup(), createItem());
  expect(joinMessages(checkVariantCoverage(bank))).toContain('75.0%');
});

test('does not count an incomplete group as covered', () => {
  expect(checkVariantCoverage(createItemBank(...createVariantGroup().slice(1)))).toHaveLength(1);
});
