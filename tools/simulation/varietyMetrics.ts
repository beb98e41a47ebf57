import type { SimulatedDay } from '@/dev/simulatedLearner';
import { groupByKey } from '@/lib/arrays';
import type { ScoredItem } from '@/lib/content/schema';
import { getSimilarityKeys } from '@/lib/practice/similarity';

import { NEW_LEARNER, simulateCohort } from './simulateLearner';
import { getMean, getMedian } from '../common/statistics';

export interface VarietyMetrics {
  /** The mean count of new items that share a similarity key with an earlier one. */
  meanSimilarItemCount: number;
  /** The count of new items in a learner's most drawn skill: median and maximum over learners. */
  medianTopSkillCount: number;
  maxTopSkillCount: number;
}

function getNewItems(days: readonly SimulatedDay[]): ScoredItem[] {
  return days
    .flatMap(({ answers }) => answers)
    .filter(({ isRepeat }) => !isRepeat)
    .map(({ item }) => item);
}

function countSimilarItems(items: readonly ScoredItem[]): number {
  const keyLists = items.map(getSimilarityKeys);
  return keyLists.filter((keys, index) => {
    const earlierKeys = keyLists.slice(0, index).flat();
    return keys.some((key) => earlierKeys.includes(key));
  }).length;
}

function getTopSkillCount(items: readonly ScoredItem[]): number {
  return Math.max(
    ...[...groupByKey(items, ({ skill }) => skill).values()].map(({ length }) => length),
  );
}

/** Measures the first two weeks of `learnerCount` learners. */
export function measureVariety(learnerCount: number): VarietyMetrics {
  const itemLists = simulateCohort({ ...NEW_LEARNER, learnerCount }).map(getNewItems);
  const topSkillCounts = itemLists.map(getTopSkillCount);
  return {
    meanSimilarItemCount: getMean(itemLists.map(countSimilarItems)),
    medianTopSkillCount: getMedian(topSkillCounts),
    maxTopSkillCount: Math.max(...topSkillCounts),
  };
}
