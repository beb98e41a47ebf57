import { createSeededRandom } from '@/lib/random';

import { createPhotoItem } from '../fixtures';
import { formatSheet } from './formatSheet';
import { createItemQuestion } from './itemQuestions';

const ITEM = createPhotoItem({ variantGroupId: 'sample-group' });

function formatItem(type: Parameters<typeof createItemQuestion>[1]): string {
  const question = { ...createItemQuestion(ITEM, type, createSeededRandom(1)), questionNumber: 7 };
  return formatSheet({ name: 'sheet-1', questions: [question] }, type);
}

describe.each([
  { type: 'whole', hasScene: true, hasImage: true, hasDescription: false },
  { type: 'description', hasScene: true, hasImage: false, hasDescription: true },
  { type: 'context', hasScene: true, hasImage: false, hasDescription: false },
  { type: 'options', hasScene: false, hasImage: false, hasDescription: false },
] as const)('a sheet of type $type', ({ type, ...expectedEvidence }) => {
  test('shows only the evidence of its type', () => {
    const sheet = formatItem(type);
    expect({
      hasScene: sheet.includes(ITEM.scene.context),
      hasImage: sheet.includes('question-7.png'),
      hasDescription: sheet.includes('Her brows are raised.'),
    }).toEqual(expectedEvidence);
  });

  test('shows no metadata or feedback', () => {
    const hiddenTexts = [
      ITEM.id,
      ITEM.title,
      ITEM.skill,
      ITEM.cueId,
      ITEM.variantGroupId,
      ITEM.mediaAsset,
      ITEM.explanation,
      ...ITEM.options.map((option) => option.note),
      'level',
      'credit',
    ];
    for (const text of hiddenTexts) expect(formatItem(type)).not.toContain(text);
  });
});
