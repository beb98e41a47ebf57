import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Credit } from '@/lib/content/constants';
import type { ScoredItem } from '@/lib/content/schema';
import {
  createDefaultProfile,
  type Profile,
  type ReviewSchedule,
  type Session,
  type Settings,
  type SkillProgress,
} from '@/lib/storage/records';

export const TODAY = '2027-01-08';
/** A local time, so it falls on `TODAY` in every zone. */
export const NOON = `${TODAY}T12:00`;
export const PURCHASED = { fullUnlock: true, productId: 'full_unlock' };
export const NOT_PURCHASED = { fullUnlock: false, productId: 'full_unlock' };

export type ProfileOverrides = Partial<Omit<Profile, 'settings'>> & {
  settings?: Partial<Settings>;
};

export function createProfile(overrides: ProfileOverrides = {}): Profile {
  const profile = createDefaultProfile();
  const settings = { ...profile.settings, hasCompletedWelcome: true, ...overrides.settings };
  return { ...profile, ...overrides, settings };
}

export function createProgress(overrides: Partial<SkillProgress> = {}): SkillProgress {
  return { skill: 'tone', level: 1, xp: 0, levelUpDates: [], recentCredits: [], ...overrides };
}

export function repeatCredit(credit: Credit, count = 20): Credit[] {
  return Array(count).fill(credit);
}

export function createSchedule(
  item: ScoredItem,
  overrides: Partial<ReviewSchedule> = {},
): ReviewSchedule {
  return {
    itemId: item.id,
    box: 1,
    dueDate: TODAY,
    lapses: 0,
    firstOptionId: getOption(item, 1).id,
    firstAnswerDate: '2027-01-01',
    lastCredit: 1,
    lastAnswerDate: '2027-01-01',
    ...overrides,
  };
}

export function createSession(
  items: readonly { id: string }[],
  overrides: Partial<Session> = {},
): Session {
  return {
    id: 'session-1',
    source: { type: 'daily' },
    state: 'paused',
    startedAt: new Date(NOON).toISOString(),
    itemIds: items.map(({ id }) => id),
    index: 0,
    answers: [],
    levelUps: [],
    ...overrides,
  };
}

/** Returns the bundled items that have `fields`. Level 1 and audience `both` are the defaults. */
export function findItems(fields: Partial<ScoredItem> = {}): ScoredItem[] {
  const entries = Object.entries({ level: 1, audience: 'both', ...fields });
  return bundledCatalog.scoredItems.filter((item) =>
    entries.every(([key, value]) => item[key as keyof ScoredItem] === value),
  );
}

/** Returns free text items that each offer credit 1, 0.5 and 0. */
export function findThreeCreditItems(count: number): ScoredItem[] {
  return findItems({ kind: 'choice', mediaType: 'none' })
    .filter((item) => new Set(item.options.map(({ credit }) => credit)).size === 3)
    .slice(0, count);
}

export function getItem(itemId: string): ScoredItem {
  return bundledCatalog.findScoredItem(itemId)!;
}

export function getOption(item: Pick<ScoredItem, 'options'>, credit: Credit) {
  return item.options.find((option) => option.credit === credit)!;
}
