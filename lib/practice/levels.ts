import { sumValues } from '../arrays';
import { canAccessContent, FREE_LEVEL } from './access';
import type { SchedulesByItemId } from './schedule';
import { LEVELS, type Level, type Skill } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import { addLocalDays, type LocalDate } from '../dates';
import type { Entitlement, ReviewSchedule, SkillProgress } from '../storage/records';

export const CREDIT_WINDOW_SIZE = 20;
export const LEVEL_UP_MEAN_CREDIT = 0.8;
export const MAX_LEVEL = LEVELS.length;
const EMPTY_WINDOW_MEAN_CREDIT = 0.5;
/** The minimum interval between two answers to one item that both enter `recentCredits`. */
const RECOUNT_INTERVAL_DAYS = 7;

export function getSkillProgress(records: readonly SkillProgress[], skill: Skill): SkillProgress {
  return (
    records.find((record) => record.skill === skill) ?? {
      skill,
      level: 1,
      xp: 0,
      levelUpDates: [],
      recentCredits: [],
    }
  );
}

export function getTotalXp(records: readonly SkillProgress[]): number {
  return sumValues(records.map((record) => record.xp));
}

export function getMeanCredit({ recentCredits }: SkillProgress): number {
  if (recentCredits.length === 0) return EMPTY_WINDOW_MEAN_CREDIT;
  return sumValues(recentCredits) / recentCredits.length;
}

/** Returns the current level, or the free level when a relock has locked the current one. */
export function getPracticeLevel({ level }: SkillProgress, entitlement: Entitlement): Level {
  return canAccessContent({ kind: 'level', level }, entitlement) ? level : FREE_LEVEL;
}

/** Ignores the purchase and the one-a-day limit. */
export function qualifiesForLevelUp(progress: SkillProgress): boolean {
  return (
    progress.level < MAX_LEVEL &&
    progress.recentCredits.length >= CREDIT_WINDOW_SIZE &&
    getMeanCredit(progress) >= LEVEL_UP_MEAN_CREDIT
  );
}

/** Returns `progress` itself when there is no level-up, so a blocked one keeps its window. */
export function applyLevelUp(
  progress: SkillProgress,
  entitlement: Entitlement,
  today: LocalDate,
): SkillProgress {
  if (!qualifiesForLevelUp(progress)) return progress;
  if (progress.lastLevelUpDate && today <= progress.lastLevelUpDate) return progress;
  if (progress.levelUpDates.includes(today)) return progress;
  const level = (progress.level + 1) as Level;
  if (!canAccessContent({ kind: 'level', level }, entitlement)) return progress;
  return {
    ...progress,
    level,
    lastLevelUpDate: today,
    levelUpDates: [...progress.levelUpDates, today],
    recentCredits: [],
  };
}

function getRecountDate(lastCountedDate: LocalDate | undefined, today: LocalDate): LocalDate {
  return lastCountedDate ? addLocalDays(lastCountedDate, RECOUNT_INTERVAL_DAYS) : today;
}

export function countsTowardsLevel(
  item: ScoredItem,
  progress: SkillProgress,
  schedule: ReviewSchedule | undefined,
  today: LocalDate,
): boolean {
  return item.level === progress.level && getRecountDate(schedule?.lastCountedDate, today) <= today;
}

/** Returns the first date on which one of `levelItems` counts again, or null if one does today. */
export function findNextCountingDate(
  levelItems: readonly ScoredItem[],
  schedules: SchedulesByItemId,
  today: LocalDate,
): LocalDate | null {
  const countedDates = levelItems.map((item) => schedules.get(item.id)?.lastCountedDate);
  if (countedDates.includes(undefined)) return null;
  const recountDate = getRecountDate(countedDates.sort()[0], today);
  return recountDate > today ? recountDate : null;
}
