import {
  createProfile,
  createProgress,
  createSchedule,
  findItems,
  PURCHASED,
  repeatCredit,
  TODAY,
  type ProfileOverrides,
} from '@/test/factories';

import { bundledCatalog } from '../content/bundledCatalog';
import { SKILLS } from '../content/constants';
import { isSafetyItem } from '../content/safety';
import { createSeededRandom } from '../random';
import { buildSession } from './buildSession';
import type { SessionSource } from '../storage/records';

const DAILY = { type: 'daily' } as const;
const NOT_DUE = { dueDate: '2027-03-01' };
const levelTwoProfile = {
  entitlement: PURCHASED,
  skillProgress: SKILLS.map((skill) => createProgress({ skill, level: 2 })),
};

function buildPlan(overrides: ProfileOverrides, source: SessionSource = DAILY, seed = 1) {
  const profile = createProfile(overrides);
  return buildSession(source, {
    catalog: bundledCatalog,
    profile,
    today: TODAY,
    random: createSeededRandom(seed),
  });
}

function sampleSessions(sessionCount: number, overrides: ProfileOverrides, source?: SessionSource) {
  return Array.from(
    { length: sessionCount },
    (_, seed) => buildPlan(overrides, source, seed).items,
  );
}

function sampleDailyItems(overrides: ProfileOverrides) {
  return sampleSessions(300, overrides).flat();
}

function getLevels(overrides: ProfileOverrides) {
  return [...new Set(buildPlan(overrides).items.map(({ level }) => level))];
}

function createSeenSchedules(...levels: number[]) {
  return bundledCatalog.scoredItems
    .filter(({ level }) => levels.includes(level))
    .map((item) => createSchedule(item, NOT_DUE));
}

describe('reviews', () => {
  const [firstItem, ...otherItems] = findItems().slice(0, 30);
  const backlog = otherItems.map((item) => createSchedule(item, { dueDate: '2026-06-01' }));

  test('take at most half of the daily count, rounded down', () => {
    expect(buildPlan({ reviewSchedules: backlog, settings: { dailyCount: 9 } }).reviewCount).toBe(
      4,
    );
  });

  test('put a missed item ahead of an older backlog', () => {
    const reviewSchedules = [...backlog, createSchedule(firstItem, { lastCredit: 0 })];
    expect(buildPlan({ reviewSchedules }).items).toContain(firstItem);
  });

  test('include at most one safety item', () => {
    const reviewSchedules = findItems()
      .filter(isSafetyItem)
      .map((item) => createSchedule(item));
    expect(buildPlan({ reviewSchedules }).items.filter(isSafetyItem)).toHaveLength(1);
  });

  test('put the earliest due date first among equal credits', () => {
    const lastItem = findItems().at(-1)!;
    const reviewSchedules = [...backlog, createSchedule(lastItem, { dueDate: '2026-05-01' })];
    expect(buildPlan({ reviewSchedules }).items).toContain(lastItem);
  });
});

describe('fill', () => {
  test.each(SKILLS)('gives %s a seventh of the items when there are no attempts', (skill) => {
    const items = sampleDailyItems({});
    expect(items.filter((item) => item.skill === skill).length / items.length).toBeCloseTo(
      1 / 7,
      1,
    );
  });

  test('draws a skill with weight 1 - mean + 0.1', () => {
    const skillProgress = SKILLS.map((skill) =>
      createProgress({ skill, recentCredits: repeatCredit(skill === 'tone' ? 0 : 1) }),
    );
    const items = sampleDailyItems({ skillProgress });
    expect(items.filter(({ skill }) => skill === 'tone').length / items.length).toBeCloseTo(
      1.1 / 1.7,
      1,
    );
  });

  test('includes every skill in a first session', () => {
    const skillCounts = sampleSessions(50, {}).map(
      (items) => new Set(items.map(({ skill }) => skill)).size,
    );
    expect(Math.min(...skillCounts)).toBe(SKILLS.length);
  });

  test('makes at least a quarter of daily items null signals on average', () => {
    const items = sampleDailyItems({});
    expect(
      items.filter(({ isNullSignal }) => isNullSignal).length / items.length,
    ).toBeGreaterThanOrEqual(0.25);
  });

  test('adds at most one safety item', () => {
    const source = { type: 'skill', skill: 'pressure', level: 1 } as const;
    const safetyCounts = sampleSessions(50, {}, source).map(
      (items) => items.filter(isSafetyItem).length,
    );
    expect(Math.max(...safetyCounts)).toBe(1);
  });

  test('avoids the cue of a recently answered item', () => {
    const [recentItem] = findItems({ skill: 'tone' });
    const items = sampleDailyItems({ reviewSchedules: [createSchedule(recentItem, NOT_DUE)] });
    expect(items.map(({ cueId }) => cueId)).not.toContain(recentItem.cueId);
  });

  test('has no plot device twice in a first session', () => {
    const repeatCounts = sampleSessions(50, {}).map((items) => {
      const deviceIds = items.flatMap((item) => item.plotDeviceIds);
      return deviceIds.length - new Set(deviceIds).size;
    });
    expect(Math.max(...repeatCounts)).toBe(0);
  });

  test('prefers unseen items at the current level', () => {
    expect(getLevels(levelTwoProfile)).toEqual([2]);
  });

  test('takes unseen lower items once the current level is seen', () => {
    expect(getLevels({ ...levelTwoProfile, reviewSchedules: createSeenSchedules(2) })).toEqual([1]);
  });

  test('returns to the current level once every item up to it is seen', () => {
    expect(getLevels({ ...levelTwoProfile, reviewSchedules: createSeenSchedules(1, 2) })).toEqual([
      2,
    ]);
  });

  test('repeats the least recently seen items first', () => {
    const oldItems = findItems({ skill: 'tone' }).slice(0, 8);
    const oldSchedules = oldItems.map((item) =>
      createSchedule(item, { ...NOT_DUE, lastAnswerDate: '2026-01-01' }),
    );
    const { items } = buildPlan(
      { reviewSchedules: [...createSeenSchedules(1), ...oldSchedules] },
      { type: 'skill', skill: 'tone', level: 1 },
    );
    expect(new Set(items)).toEqual(new Set(oldItems));
  });

  test('gives a short session from a short pool', () => {
    const remainingItems = findItems().slice(0, 3);
    const excludedItemIds = bundledCatalog.scoredItems
      .filter((item) => !remainingItems.includes(item))
      .map(({ id }) => id);
    expect(new Set(buildPlan({ excludedItemIds }).items)).toEqual(new Set(remainingItems));
  });
});

test('every cue gives a buyer a session of 1 to 4 items of that cue', () => {
  for (const { id: cueId } of bundledCatalog.glossaryEntries) {
    const { items } = buildPlan({ entitlement: PURCHASED }, { type: 'cue', cueId });
    expect(new Set(items.map((item) => item.cueId))).toEqual(new Set([cueId]));
    expect(items.length).toBeLessThanOrEqual(4);
  }
});

test('a path session is empty without the purchase', () => {
  const [path] = bundledCatalog.paths;
  expect(buildPlan({}, { type: 'path', pathId: path.id, stepId: path.steps[1].id }).items).toEqual(
    [],
  );
});
