import { canAccessContent, createEligibilityPredicate } from './access';
import { fillSession, type FillOptions, type SkillPool } from './fillSession';
import { getMeanCredit, getPracticeLevel, getSkillProgress } from './levels';
import { getStepItems } from './paths';
import { indexSchedules } from './schedule';
import { selectReviews, type ReviewItemLookup } from './selectReviews';
import { createNewVariantPredicate, takeAcceptedItems } from './variety';
import { createLookup, type Catalog } from '../content/catalog';
import { LEVELS, SKILLS, type Level, type Skill } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import type { LocalDate } from '../dates';
import { shuffleArray, type RandomSource } from '../random';
import type { Profile, SessionSource } from '../storage/records';

const CUE_SESSION_ITEM_COUNT = 4;
/** The fill avoids items similar to this many latest new ones: about two weeks of practice. */
const RECENT_ITEM_COUNT = 60;
/** Keeps a skill whose mean credit is 1 in the draw. */
const MIN_SKILL_WEIGHT = 0.1;

export interface BuildContext {
  catalog: Catalog;
  profile: Profile;
  today: LocalDate;
  random: RandomSource;
}

export interface SessionPlan {
  items: ScoredItem[];
  reviewCount: number;
}

interface SessionPools extends Pick<
  FillOptions,
  'skillPools' | 'reservesNullSignals' | 'schedules'
> {
  findReviewItem: ReviewItemLookup;
}

function buildWithReviews(
  { findReviewItem, ...fillOptions }: SessionPools,
  { catalog, profile, today, random }: BuildContext,
): SessionPlan {
  const itemCount = profile.settings.dailyCount;
  const reviewLimit = Math.floor(itemCount / 2);
  const reviews = selectReviews(profile.reviewSchedules, findReviewItem, today, reviewLimit);
  const recentItems = profile.reviewSchedules
    .slice(-RECENT_ITEM_COUNT)
    .flatMap(({ itemId }) => catalog.findScoredItem(itemId) ?? []);
  const items = fillSession({ ...fillOptions, reviews, itemCount, recentItems, random });
  // The fill selects null signals first, so the selection order would reveal them.
  return { items: shuffleArray(items, random), reviewCount: reviews.length };
}

function buildDailySession(context: BuildContext): SessionPlan {
  const { catalog, profile } = context;
  const isEligible = createEligibilityPredicate(profile);
  const schedules = indexSchedules(profile.reviewSchedules);

  function findReviewItem(itemId: string): ScoredItem | undefined {
    const item = catalog.findScoredItem(itemId);
    return item && isEligible(item) ? item : undefined;
  }

  function createSkillPool(skill: Skill): SkillPool {
    const progress = getSkillProgress(profile.skillProgress, skill);
    const level = getPracticeLevel(progress, profile.entitlement);
    const unseenLowerItems = LEVELS.filter((lowerLevel) => lowerLevel < level).flatMap(
      (lowerLevel) =>
        catalog.getItemsForLevel(skill, lowerLevel).filter((item) => !schedules.has(item.id)),
    );
    const items = catalog
      .getItemsForLevel(skill, level)
      .concat(unseenLowerItems)
      .filter(isEligible);
    return { items, level, weight: 1 - getMeanCredit(progress) + MIN_SKILL_WEIGHT };
  }

  const skillPools = SKILLS.map(createSkillPool);
  return buildWithReviews(
    { findReviewItem, skillPools, schedules, reservesNullSignals: false },
    context,
  );
}

function buildSkillSession(skill: Skill, level: Level, context: BuildContext): SessionPlan {
  const { catalog, profile } = context;
  const items = catalog.getItemsForLevel(skill, level).filter(createEligibilityPredicate(profile));
  const pools = {
    findReviewItem: createLookup(items),
    skillPools: [{ items, level, weight: 1 }],
    schedules: indexSchedules(profile.reviewSchedules),
    reservesNullSignals: skill === 'bodyCues',
  };
  return buildWithReviews(pools, context);
}

/** Takes the least recently seen items, lowest level first, from every unlocked level. */
function buildCueSession(
  { cueId, itemId }: Extract<SessionSource, { type: 'cue' }>,
  { catalog, profile }: BuildContext,
): SessionPlan {
  const schedules = indexSchedules(profile.reviewSchedules);

  function compareItems(first: ScoredItem, second: ScoredItem): number {
    const firstDate = schedules.get(first.id)?.lastAnswerDate ?? '';
    const secondDate = schedules.get(second.id)?.lastAnswerDate ?? '';
    if (firstDate === secondDate) return first.level - second.level;
    return firstDate < secondDate ? -1 : 1;
  }

  const items = catalog
    .getItemsForCue(cueId)
    .filter(createEligibilityPredicate(profile))
    .filter((item) => itemId === undefined || item.id === itemId)
    .sort(compareItems);
  return {
    items: takeAcceptedItems(items, CUE_SESSION_ITEM_COUNT, createNewVariantPredicate),
    reviewCount: 0,
  };
}

function buildPathSession(
  pathId: string,
  stepId: string,
  { catalog, profile }: BuildContext,
): SessionPlan {
  const step = catalog.findPath(pathId)?.steps.find(({ id }) => id === stepId);
  const isUnlocked = canAccessContent({ kind: 'path' }, profile.entitlement);
  const items = isUnlocked && step?.type === 'practice' ? getStepItems(step, catalog, profile) : [];
  return { items, reviewCount: 0 };
}

export function buildSession(source: SessionSource, context: BuildContext): SessionPlan {
  switch (source.type) {
    case 'daily':
      return buildDailySession(context);
    case 'skill':
      return buildSkillSession(source.skill, source.level, context);
    case 'cue':
      return buildCueSession(source, context);
    case 'path':
      return buildPathSession(source.pathId, source.stepId, context);
  }
}
