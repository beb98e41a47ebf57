import { createBank, createList, createOutLoudItem, createStory, joinMessages } from '../fixtures';
import { checkAudienceCounts } from './audienceCounts';

test('counts content marked "both" for each learner audience', () => {
  const bank = createBank({ outLoudItems: createList(60, () => createOutLoudItem()) });
  expect(joinMessages(checkAudienceCounts(bank), 'outLoud')).toBe('');
});

test('does not count adult content for teens', () => {
  const bank = createBank({
    outLoudItems: createList(60, () => createOutLoudItem({ audience: 'adult' })),
  });
  expect(joinMessages(checkAudienceCounts(bank), 'outLoud')).toBe(
    'records for teen: found 0, expected at least 60',
  );
});

test.each([
  ['eyesFaces', 60],
  ['paths', 10],
  ['stories', 10],
] as const)('requires %s to have %i records for each audience', (scope, minCount) => {
  expect(joinMessages(checkAudienceCounts(createBank()), scope)).toContain(
    `adult: found 0, expected at least ${minCount}`,
  );
});

test('rejects 13 stories in total', () => {
  const bank = createBank({ stories: createList(13, () => createStory()) });
  expect(joinMessages(checkAudienceCounts(bank), 'stories')).toContain(
    'found 13, expected at least 14',
  );
});
