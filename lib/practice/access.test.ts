import { NOT_PURCHASED, PURCHASED } from '@/test/factories';

import { canAccessContent } from './access';

const PAID_CONTENT = [
  { kind: 'level', level: 2 },
  { kind: 'choice', level: 6 },
  { kind: 'outLoud', level: 1 },
  { kind: 'path' },
  { kind: 'story' },
] as const;

test('level 1 is free', () => {
  expect(canAccessContent({ kind: 'level', level: 1 }, NOT_PURCHASED)).toBe(true);
});

test.each(PAID_CONTENT)('%j is locked without the purchase', (content) => {
  expect(canAccessContent(content, NOT_PURCHASED)).toBe(false);
});

test.each(PAID_CONTENT)('%j is unlocked by the purchase', (content) => {
  expect(canAccessContent(content, PURCHASED)).toBe(true);
});
