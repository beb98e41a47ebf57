import type { Path, PathStep } from '@/lib/content/schema';

import { createBank, createItem, createList, createPath, joinMessages } from '../fixtures';
import { checkPaths } from './paths';

const ITEM_IDS = ['a', 'b', 'c'];

function createSteps(stepCount: number, itemIds = ITEM_IDS): PathStep[] {
  return createList(stepCount, (index): PathStep => {
    const step = { id: `step-${index}`, title: 'Title' };
    if (index % 2 === 1) return { ...step, type: 'practice', itemIds };
    return {
      ...step,
      type: 'lesson',
      example: { phrase: 'Phrase', meaning: 'Meaning' },
      body: 'Body',
      keyPoint: 'Key point',
    };
  });
}

function checkPath(overrides: Partial<Path>): string {
  const path = createPath({ steps: createSteps(7), ...overrides });
  const scoredItems = ITEM_IDS.map((id) => createItem({ id, audience: 'adult' }));
  return joinMessages(checkPaths(createBank({ scoredItems, paths: [path] })));
}

test('accepts a valid path', () => {
  expect(checkPath({})).toBe('');
});

test.each<[string, Partial<Path>]>([
  ['path has 6 steps', { steps: createSteps(6) }],
  ['must alternate', { steps: createSteps(8).filter((step) => step.id !== 'step-1') }],
  ['step ids must be unique', { steps: [...createSteps(4), ...createSteps(4)] }],
  ['absent is not a scored item', { steps: createSteps(7, [...ITEM_IDS, 'absent']) }],
  ['itemIds must be unique', { steps: createSteps(7, ['a', 'a', 'b']) }],
  ['0 items for teen', { audience: 'both' }],
])('reports "%s"', (expectedMessage, overrides) => {
  expect(checkPath(overrides)).toContain(expectedMessage);
});
