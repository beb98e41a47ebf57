import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { findThreeCreditItems } from '@/test/factories';

import { getEvidenceExcerpts } from './evidenceExcerpts';

const scene = {
  format: 'spoken',
  context: 'It is late. Sam picks up a coat. The film ends.',
  lines: [{ speaker: 'Sam', deliveryNote: 'yawning', text: 'Well. Is that the time?' }],
};
const getExcerpts = (evidenceSubstrings) =>
  getEvidenceExcerpts({ ...findThreeCreditItems(1)[0], scene, evidenceSubstrings });

test('keeps only the sentence that contains the evidence', () => {
  expect(getExcerpts(['a coat'])).toMatchObject([{ text: 'Sam picks up a coat.' }]);
});

test('keeps both sentences when the evidence spans them', () => {
  expect(getExcerpts(['Well. Is'])).toMatchObject([
    { label: 'Sam', text: 'Well. Is that the time?' },
  ]);
});

test('keeps the line whose delivery note is the evidence', () => {
  expect(getExcerpts(['yawning'])).toMatchObject([
    { deliveryNote: 'yawning', text: 'Well. Is that the time?' },
  ]);
});

test('keeps every evidence substring of every bundled item', () => {
  const incompleteItems = bundledCatalog.scoredItems.filter((item) => {
    const text = getEvidenceExcerpts(item).flatMap(Object.values).join('\n');
    return !item.evidenceSubstrings.every((substring) => text.includes(substring));
  });
  expect(incompleteItems.map(({ id }) => id)).toEqual([]);
});
