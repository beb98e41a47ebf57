import { measureLearning } from './learningMetrics';

const ONE_YEAR = { dayCount: 365, learnerCount: 20 };

describe('a year at 70% accuracy', () => {
  const buyerMetrics = measureLearning({ ...ONE_YEAR, firstSightAccuracy: 0.7, fullUnlock: true });

  test('returns a missed item in a median of at most 2 days', () => {
    expect(buyerMetrics.medianMissReturnDays).toBeLessThanOrEqual(2);
  });

  test('has at most 25% repeats among level-up credits', () => {
    expect(buyerMetrics.minFinalLevel).toBeGreaterThan(1);
    expect(buyerMetrics.levelUpRepeatShare).toBeLessThanOrEqual(0.25);
  });

  test('gives a free learner unseen items on at least 60 days', () => {
    const metrics = measureLearning({ ...ONE_YEAR, firstSightAccuracy: 0.7, fullUnlock: false });
    expect(metrics.minDaysWithUnseenItems).toBeGreaterThanOrEqual(60);
  });
});

describe.each([0.5, 0.7, 0.9])('at accuracy %p', (firstSightAccuracy) => {
  test.each([false, true])('every session is full with fullUnlock %p', (fullUnlock) => {
    expect(
      measureLearning({ dayCount: 365, learnerCount: 2, firstSightAccuracy, fullUnlock })
        .minSessionSize,
    ).toBe(8);
  });

  test('a buyer reaches level 6 in every skill within three years', () => {
    expect(
      measureLearning({ dayCount: 1095, learnerCount: 2, firstSightAccuracy, fullUnlock: true })
        .minFinalLevel,
    ).toBe(6);
  });
});
