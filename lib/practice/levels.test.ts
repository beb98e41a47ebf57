import {
  createProgress,
  createSchedule,
  findItems,
  NOT_PURCHASED,
  PURCHASED,
  repeatCredit,
  TODAY,
} from '@/test/factories';

import { applyLevelUp, countsTowardsLevel, findNextCountingDate, getMeanCredit } from './levels';
import { indexSchedules } from './schedule';

const [item, otherItem] = findItems({ skill: 'tone' });

describe('applyLevelUp', () => {
  test('raises the level and clears the window at a mean of exactly 0.8', () => {
    const progress = createProgress({
      recentCredits: [...repeatCredit(1, 16), ...repeatCredit(0, 4)],
    });
    expect(applyLevelUp(progress, PURCHASED, TODAY)).toMatchObject({
      level: 2,
      lastLevelUpDate: TODAY,
      recentCredits: [],
    });
  });

  test.each([
    ['the mean is below 0.8', { recentCredits: [...repeatCredit(1, 11), ...repeatCredit(0.5, 9)] }],
    ['the window has 19 credits', { recentCredits: repeatCredit(1, 19) }],
    ['the last level-up was today', { lastLevelUpDate: TODAY }],
    ['the last level-up is dated tomorrow', { lastLevelUpDate: '2027-01-09' }],
    [
      'the clock returns to the date of a level-up',
      { lastLevelUpDate: '2025-12-04', levelUpDates: [TODAY] },
    ],
    ['the level is 6', { level: 6 as const }],
  ])('changes nothing when %s', (_, overrides) => {
    const progress = createProgress({ recentCredits: repeatCredit(1), ...overrides });
    expect(applyLevelUp(progress, PURCHASED, TODAY)).toBe(progress);
  });

  test('changes nothing when the next level is locked', () => {
    const progress = createProgress({ recentCredits: repeatCredit(1) });
    expect(applyLevelUp(progress, NOT_PURCHASED, TODAY)).toBe(progress);
  });
});

test('the mean of an empty window is 0.5', () => {
  expect(getMeanCredit(createProgress())).toBe(0.5);
});

describe('countsTowardsLevel', () => {
  test('is false for an item of another level', () => {
    expect(countsTowardsLevel(item, createProgress({ level: 2 }), undefined, TODAY)).toBe(false);
  });

  test.each([
    ['2027-01-02', false],
    ['2027-01-01', true],
    [undefined, true],
  ])('for an item last counted on %s is %p', (lastCountedDate, expected) => {
    const schedule = createSchedule(item, { lastCountedDate });
    expect(countsTowardsLevel(item, createProgress(), schedule, TODAY)).toBe(expected);
  });
});

describe('findNextCountingDate', () => {
  const schedule = createSchedule(item, { lastCountedDate: '2027-01-05' });

  test('is null while an item is unseen', () => {
    expect(findNextCountingDate([item, otherItem], indexSchedules([schedule]), TODAY)).toBeNull();
  });

  test('is 7 days after the oldest counted answer', () => {
    const schedules = indexSchedules([
      createSchedule(otherItem, { lastCountedDate: TODAY }),
      schedule,
    ]);
    expect(findNextCountingDate([otherItem, item], schedules, TODAY)).toBe('2027-01-12');
  });
});
