import { createProfile, findThreeCreditItems, getOption } from '@/test/factories';

import { formatTrial } from './formatTrial';

const [ITEM] = findThreeCreditItems(1);

function formatOneAnswer(credit: 0 | 0.5 | 1, isRepeat = false) {
  const answers = [{ item: ITEM, option: getOption(ITEM, credit), isRepeat }];
  return formatTrial([{ dayIndex: 0, answers, profile: createProfile() }], 'adult');
}

test('shows the scene of a new item', () => {
  expect(formatOneAnswer(1)).toContain(ITEM.scene.context);
});

test('counts a review without showing it', () => {
  expect(formatOneAnswer(1, true)).toMatch(/Day 1 \(reviews: 1\)$/);
});

test.each([
  { credit: 1, expectedNoteCredits: [0.5, 1] },
  { credit: 0, expectedNoteCredits: [0] },
] as const)(
  'shows only the notes that follow credit $credit',
  ({ credit, expectedNoteCredits }) => {
    const trial = formatOneAnswer(credit);
    const shownOptions = ITEM.options.filter(({ note }) => trial.includes(note));
    expect(shownOptions.map((option) => option.credit).sort()).toEqual(expectedNoteCredits);
  },
);
