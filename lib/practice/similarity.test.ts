import { findItems } from '@/test/factories';

import { createSimilarityHistory } from './similarity';
import type { ScoredItem } from '../content/schema';

function createScene(speaker: string) {
  return { format: 'spoken' as const, context: 'Context', lines: [{ speaker, text: 'Text' }] };
}

/** Returns an item that shares no similarity key with another, apart from `overrides`. */
function createDistinctItem(id: string, overrides: Partial<ScoredItem> = {}): ScoredItem {
  return {
    ...findItems({ mediaType: 'none' })[0],
    id,
    cueId: `${id}-cue`,
    variantGroupId: undefined,
    plotDeviceIds: [`${id}-device`],
    motifs: [],
    scene: createScene('You'),
    ...overrides,
  };
}

test.each([
  { label: 'nothing', fields: {}, expectedScore: 0 },
  { label: 'a motif', fields: { motifs: ['storm'] }, expectedScore: 1 },
  { label: 'a plot device', fields: { plotDeviceIds: ['late-arrival'] }, expectedScore: 2 },
  { label: 'a variant group', fields: { variantGroupId: 'group' }, expectedScore: 2 },
  { label: 'a pictured person', fields: { castNames: ['Tessa'] }, expectedScore: 2 },
  { label: 'a speaker', fields: { scene: createScene('Priya') }, expectedScore: 2 },
  { label: 'two people', fields: { castNames: ['Tessa', 'Jun'] }, expectedScore: 4 },
  { label: 'a cue', fields: { cueId: 'soft-no' }, expectedScore: 4 },
])('sharing $label with the newest item scores $expectedScore', ({ fields, expectedScore }) => {
  const history = createSimilarityHistory([createDistinctItem('seen', fields)]);
  expect(history.getSimilarityScore(createDistinctItem('candidate', fields))).toBe(expectedScore);
});

test('an older match scores less than a newer one', () => {
  const [older, newer] = [createDistinctItem('older'), createDistinctItem('newer')];
  const history = createSimilarityHistory([older, newer]);
  expect(history.getSimilarityScore(older)).toBeLessThan(history.getSimilarityScore(newer));
});

test('an appended item becomes the newest', () => {
  const [first, second] = [createDistinctItem('first'), createDistinctItem('second')];
  const history = createSimilarityHistory([first, second]);
  history.appendItem(first);
  expect(history.getSimilarityScore(first)).toBeGreaterThan(history.getSimilarityScore(second));
});
