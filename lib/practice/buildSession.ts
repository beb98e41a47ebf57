import { groupByKey } from '../arrays';
import { canAccessContent, createEligibilityPredicate } from './access';
import { fillSession, type SkillPool } from './fillSession';
import { getMeanCredit, getPracticeLevel, getSkillProgress } from './levels';
import { getStepItems } from './paths';
import { indexSchedules } from './schedule';
import { selectReviews } from './selectReviews';
import { createNewVariantPredicate, takeAcceptedItems } from './variety';
import type { Catalog } from '../content/catalog';
import type { Level, Skill } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import type { LocalDate } from '../dates';
import { shuffleArray, type RandomSource } from '../random';
import type { Profile, SessionSource } from '../storage/records';

const CUE_SESSION_ITEM_COUNT = 4;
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

function buildWithReviews(
  reviewPool: readonly ScoredItem[],
  fillOptions: { skillPools: SkillPool[]; reservesNullSignals: boolean },
  { profile, today, random }: BuildContext,
): SessionPlan {
  const itemCount = profile.settings.dailyCount;
  const schedules = indexSchedules(profile.reviewSchedules);
  const reviews = selectReviews(reviewPool, schedules, today, Math.floor(itemCount / 2));
  const items = fillSession({ ...fillOptions, reviews, itemCount, schedules, random });
  // Null signals are selected last, so the selection order would reveal them.
  return { items: shuffleArray(items, random), reviewCount: reviews.length };
}

function buildDailySession(context: BuildContext): SessionPlan {
  const { catalog, profile } = context;
  const pool = catalog.scoredItems.filter(createEligibilityPredicate(profile));
  const skillPools = [...groupByKey(pool, (item) => item.skill)].map(([skill, items]) => {
    const progress = getSkillProgress(profile.skillProgress, skill);
    const level = getPracticeLevel(progress, profile.entitlement);
    const weight = 1 - getMeanCredit(progress) + MIN_SKILL_WEIGHT;
    return { items: items.filter((item) => item.level <= level), level, weight };
  });
  return buildWithReviews(pool, { skillPools, reservesNullSignals: false }, context);
}

function buildSkillSession(skill: Skill, level: Level, context: BuildContext): SessionPlan {
  const { catalog, profile } = context;
  const items = catalog.getItemsForLevel(skill, level).filter(createEligibilityPredicate(profile));
  const skillPools = [{ items, level, weight: 1 }];
  return buildWithReviews(
    items,
    { skillPools, reservesNullSignals: skill === 'bodyCues' },
    context,
  );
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
