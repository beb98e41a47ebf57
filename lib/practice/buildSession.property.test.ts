import * as fc from 'fast-check';

import {
  createProfile,
  createProgress,
  createSchedule,
  NOT_PURCHASED,
  PURCHASED,
  TODAY,
} from '@/test/factories';

import { bundledCatalog } from '../content/bundledCatalog';
import { CREDITS, LEVELS, SKILLS } from '../content/constants';
import { createSeededRandom, pickRandomValue } from '../random';
import { buildSession } from './buildSession';

const DAILY = { type: 'daily' } as const;
const DAILY_COUNTS = Array.from({ length: 11 }, (_, index) => index + 5);
const DATES = ['2026-12-01', '2027-01-07', TODAY, '2027-01-09'];

const contextArbitrary = fc
  .record({
    seed: fc.integer(),
    seenPercentage: fc.integer({ min: 0, max: 100 }),
    teenMode: fc.boolean(),
    dailyCount: fc.constantFrom(...DAILY_COUNTS),
    entitlement: fc.constantFrom(PURCHASED, NOT_PURCHASED),
  })
  .map(({ seed, seenPercentage, entitlement, ...settings }) => {
    const random = createSeededRandom(seed);
    const pickValue = (values) => pickRandomValue(values, random);
    const sampleItems = (percentage) =>
      bundledCatalog.scoredItems.filter(() => random() * 100 < percentage);
    const profile = createProfile({
      settings,
      entitlement,
      excludedItemIds: sampleItems(2).map(({ id }) => id),
      skillProgress: SKILLS.map((skill) =>
        createProgress({ skill, level: pickValue(LEVELS), recentCredits: [pickValue(CREDITS)] }),
      ),
      reviewSchedules: sampleItems(seenPercentage).map((item) =>
        createSchedule(item, {
          dueDate: pickValue(DATES),
          lastAnswerDate: pickValue(DATES),
          lastCredit: pickValue(CREDITS),
        }),
      ),
    });
    return { profile, today: TODAY, random };
  });

function assertForDailySessions(assertion) {
  const property = fc.property(contextArbitrary, (context) => {
    assertion(buildSession(DAILY, { ...context, catalog: bundledCatalog }), context.profile);
  });
  fc.assert(property, { seed: 20270108, numRuns: 200 });
}

test('has dailyCount distinct items', () => {
  assertForDailySessions(({ items }, { settings }) =>
    expect(new Set(items).size).toBe(settings.dailyCount),
  );
});

test('has no two items of one variant group', () => {
  assertForDailySessions(({ items }) =>
    expect(new Set(items.map((item) => item.variantGroupId ?? item.id)).size).toBe(items.length),
  );
});

test('has no item of the other audience', () => {
  assertForDailySessions(({ items }, { settings }) =>
    expect(items.map(({ audience }) => audience)).not.toContain(
      settings.teenMode ? 'adult' : 'teen',
    ),
  );
});

test('has no locked item', () => {
  assertForDailySessions(({ items }, { entitlement }) =>
    expect(items.filter(({ level }) => level > 1 && !entitlement.fullUnlock)).toEqual([]),
  );
});

test('has no excluded item', () => {
  assertForDailySessions(({ items }, { excludedItemIds }) =>
    expect(items.filter(({ id }) => excludedItemIds.includes(id))).toEqual([]),
  );
});

test('goes above the current level only for a due review', () => {
  assertForDailySessions(({ items }, { skillProgress, reviewSchedules }) => {
    const dueItemIds = reviewSchedules
      .filter(({ dueDate }) => dueDate <= TODAY)
      .map(({ itemId }) => itemId);
    const higherItems = items.filter(
      (item) => item.level > skillProgress.find(({ skill }) => skill === item.skill).level,
    );
    expect(higherItems.filter(({ id }) => !dueItemIds.includes(id))).toEqual([]);
  });
});

describe.each([false, true])('a body-cue session with teenMode %p', (teenMode) => {
  test.each(LEVELS)('is at least a quarter null signals at level %i, at every size', (level) => {
    const property = fc.property(contextArbitrary, (context) => {
      for (const dailyCount of DAILY_COUNTS) {
        const profile = createProfile({
          ...context.profile,
          entitlement: PURCHASED,
          settings: { teenMode, dailyCount },
        });
        const { items } = buildSession(
          { type: 'skill', skill: 'bodyCues', level },
          { ...context, profile, catalog: bundledCatalog },
        );
        expect(items.filter(({ isNullSignal }) => isNullSignal).length).toBeGreaterThanOrEqual(
          Math.ceil(dailyCount / 4),
        );
      }
    });
    fc.assert(property, { seed: 20270108, numRuns: 40 });
  });
});
