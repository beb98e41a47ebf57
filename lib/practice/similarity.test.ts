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
    scene: createScene('You'),
    ...overrides,
  };
}

test.each([
  { label: 'cue', fields: { cueId: 'soft-no' } },
  { label: 'plot device', fields: { plotDeviceIds: ['late-arrival'] } },
  { label: 'variant group', fields: { variantGroupId: 'group' } },
  { label: 'pictured person', fields: { castNames: ['Tessa'] } },
  { label: 'speaker', fields: { scene: createScene('Priya') } },
])('rejects an item that shares a $label with the history', ({ fields }) => {
  const history = createSimilarityHistory([createDistinctItem('seen', fields)]);
  const items = [createDistinctItem('similar', fields), createDistinctItem('distinct')];
  expect(history.selectLeastSimilarItems(items)).toEqual([items[1]]);
});

test('keeps every item when none is similar to the history', () => {
  const history = createSimilarityHistory([createDistinctItem('seen')]);
  const items = [createDistinctItem('first'), createDistinctItem('second')];
  expect(history.selectLeastSimilarItems(items)).toEqual(items);
});

test('keeps the item with the oldest match when all are similar', () => {
  const items = [createDistinctItem('older'), createDistinctItem('newer')];
  expect(createSimilarityHistory(items).selectLeastSimilarItems(items)).toEqual([items[0]]);
});

test('prefers one recent shared key to two old ones', () => {
  const history = createSimilarityHistory([
    createDistinctItem('old', { castNames: ['Tessa'] }),
    createDistinctItem('recent'),
  ]);
  const items = [
    createDistinctItem('first', { castNames: ['Tessa'], plotDeviceIds: ['old-device'] }),
    createDistinctItem('second', { plotDeviceIds: ['recent-device'] }),
  ];
  expect(history.selectLeastSimilarItems(items)).toEqual([items[1]]);
});

test('prefers a shared plot device to a shared cue', () => {
  const history = createSimilarityHistory([createDistinctItem('seen')]);
  const items = [
    createDistinctItem('first', { cueId: 'seen-cue' }),
    createDistinctItem('second', { plotDeviceIds: ['seen-device'] }),
  ];
  expect(history.selectLeastSimilarItems(items)).toEqual([items[1]]);
});

test('treats an appended item as the newest', () => {
  const items = [createDistinctItem('first'), createDistinctItem('second')];
  const history = createSimilarityHistory(items);
  history.appendItem(items[0]);
  expect(history.selectLeastSimilarItems(items)).toEqual([items[1]]);
});
