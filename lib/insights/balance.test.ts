import { TODAY } from '@/test/factories';

import { isForAudience } from '../content/audience';
import { bundledCatalog } from '../content/bundledCatalog';
import { LEARNER_AUDIENCES } from '../content/constants';
import { getBestOption } from '../content/options';
import { createSeededRandom, shuffleArray } from '../random';
import { getBalance } from './balance';

const LEARNER_COUNT = 200;

function chooseOption(item, falsePositiveRate, falseNegativeRate, randomValue) {
  const findError = (errorType) => item.options.find((option) => option.errorType === errorType);
  if (randomValue < falsePositiveRate) return findError('falsePositive') ?? getBestOption(item);
  if (randomValue > 1 - falseNegativeRate) return findError('falseNegative') ?? getBestOption(item);
  return getBestOption(item);
}

describe.each(LEARNER_AUDIENCES)(
  '200 simulated %s learners answering 160 new items',
  (audience) => {
    const pool = bundledCatalog.scoredItems.filter((item) => isForAudience(item, audience));

    test.each([
      [0.3, 0.05, 'falsePositive'],
      [0.05, 0.3, 'falseNegative'],
      [0.175, 0.175, 'balanced'],
    ])(
      'with error rates %p and %p get tendency %s at least 90 times in 100',
      (falsePositiveRate, falseNegativeRate, expectedTendency) => {
        const tendencies = Array.from({ length: LEARNER_COUNT }, (_, seed) => {
          const random = createSeededRandom(seed);
          const answers = shuffleArray(pool, random)
            .slice(0, 160)
            .map((item) => ({
              item,
              date: TODAY,
              option: chooseOption(item, falsePositiveRate, falseNegativeRate, random()),
            }));
          return getBalance(answers).tendency;
        });
        expect(
          tendencies.filter((tendency) => tendency === expectedTendency).length / LEARNER_COUNT,
        ).toBeGreaterThanOrEqual(0.9);
      },
    );
  },
);

function createAnswers(errorType, errorCount, opportunityCount) {
  const options = [{ credit: 1 }, { credit: 0, errorType }];
  return Array.from({ length: opportunityCount }, (_, index) => ({
    item: { options },
    option: options[index < errorCount ? 1 : 0],
  }));
}

test('compares rates, not counts', () => {
  const answers = [
    ...createAnswers('falsePositive', 40, 120),
    ...createAnswers('falseNegative', 10, 30),
  ];
  expect(getBalance(answers).zScore).toBe(0);
});

test('matches a pooled two-proportion z-test', () => {
  const answers = [
    ...createAnswers('falsePositive', 30, 100),
    ...createAnswers('falseNegative', 10, 100),
  ];
  expect(getBalance(answers).zScore).toBeCloseTo(3.536, 3);
});

test('is balanced when there are no errors', () => {
  const answers = [
    ...createAnswers('falsePositive', 0, 50),
    ...createAnswers('falseNegative', 0, 50),
  ];
  expect(getBalance(answers)).toMatchObject({ zScore: 0, tendency: 'balanced' });
});
