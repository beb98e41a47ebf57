import { RATING_CHOICES } from './appearanceQuestions';
import { formatScores } from './formatResults';

function formatRatings(ratings: string[]): string {
  const question = {
    questionNumber: 1,
    sourceId: 'story-1',
    category: 'stories',
    choices: RATING_CHOICES,
  };
  const choices = RATING_CHOICES.filter((choice) => ratings.includes(choice.label));
  return formatScores(
    choices.map((choice) => ({ question, choice })),
    'appearance',
  );
}

test('reports the mean rating', () => {
  expect(formatRatings(['4', '5'])).toContain('overall: mean rating 4.50');
});

test('meets the appearance limit with a mean of 4', () => {
  expect(formatRatings(['3', '5'])).toMatch(/: met$/);
});

test('misses the appearance limit with a mean below 4', () => {
  expect(formatRatings(['3', '4'])).toMatch(/: not met$/);
});
