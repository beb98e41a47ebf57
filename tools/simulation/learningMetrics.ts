import type { SimulatedDay } from '@/dev/simulatedLearner';
import { SKILLS, type Skill } from '@/lib/content/constants';
import { CREDIT_WINDOW_SIZE, getSkillProgress } from '@/lib/practice/levels';
import { indexSchedules } from '@/lib/practice/schedule';

import { simulateCohort, type Cohort } from './simulateLearner';
import { getMedian } from '../common/statistics';

export interface LearningMetrics {
  medianMissReturnDays: number;
  /** The fewest days on which any learner answered an unseen item. */
  minDaysWithUnseenItems: number;
  /** The share of repeat answers among the credits in a level-up window. */
  levelUpRepeatShare: number;
  minSessionSize: number;
  minFinalLevel: number;
  medianFinalLevel: number;
}

/** Returns the days from each credit-0 answer to the next answer: Infinity if there was none. */
function getMissReturnDays(days: SimulatedDay[]): number[] {
  const missDayByItemId = new Map<string, number>();
  const returnDays: number[] = [];
  for (const { dayIndex, answers } of days) {
    for (const { item, option } of answers) {
      const missDayIndex = missDayByItemId.get(item.id);
      if (missDayIndex !== undefined) returnDays.push(dayIndex - missDayIndex);
      if (option.credit === 0) missDayByItemId.set(item.id, dayIndex);
      else missDayByItemId.delete(item.id);
    }
  }
  return [...returnDays, ...Array<number>(missDayByItemId.size).fill(Infinity)];
}

/** Returns, for each credit in the window of a level-up, whether its item was a repeat. */
function getLevelUpRepeatFlags(days: SimulatedDay[]): boolean[] {
  const windowsBySkill = new Map<Skill, boolean[]>();
  const repeatFlags: boolean[] = [];
  for (const { answers, profile } of days) {
    const schedules = indexSchedules(profile.reviewSchedules);
    for (const { item, isRepeat } of answers) {
      const schedule = schedules.get(item.id);
      if (schedule?.lastCountedDate !== schedule?.lastAnswerDate) continue;
      windowsBySkill.set(
        item.skill,
        [...(windowsBySkill.get(item.skill) ?? []), isRepeat].slice(-CREDIT_WINDOW_SIZE),
      );
    }
    for (const { skill } of profile.sessions.at(-1)?.levelUps ?? [])
      repeatFlags.push(...(windowsBySkill.get(skill) ?? []));
  }
  return repeatFlags;
}

export function measureLearning(cohort: Cohort): LearningMetrics {
  const learners = simulateCohort(cohort);
  const repeatFlags = learners.flatMap(getLevelUpRepeatFlags);
  const finalLevels = learners.flatMap((days) =>
    SKILLS.map((skill) => getSkillProgress(days.at(-1)?.profile.skillProgress ?? [], skill).level),
  );
  const hasUnseenItem = ({ answers }: SimulatedDay): boolean =>
    answers.some(({ isRepeat }) => !isRepeat);
  return {
    medianMissReturnDays: getMedian(learners.flatMap(getMissReturnDays)),
    minDaysWithUnseenItems: Math.min(...learners.map((days) => days.filter(hasUnseenItem).length)),
    levelUpRepeatShare: repeatFlags.filter(Boolean).length / Math.max(repeatFlags.length, 1),
    minSessionSize: Math.min(...learners.flat().map(({ answers }) => answers.length)),
    minFinalLevel: Math.min(...finalLevels),
    medianFinalLevel: getMedian(finalLevels),
  };
}
