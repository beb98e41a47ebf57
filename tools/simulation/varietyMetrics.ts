import { groupByKey, sumValues } from '@/lib/arrays';
import type { ScoredItem } from '@/lib/content/schema';
import { getSimilarityKeys } from '@/lib/practice/similarity';

import { NEW_LEARNER, simulateLearner } from './simulateLearner';
import { getMedian } from '../common/statistics';

export interface VarietyMetrics {
  /** The mean count of new items that share a similarity key with an earlier one. */
  meanSimilarItemCount: number;
  /** The count of new items in a learner's most drawn skill: median and maximum over learners. */
  medianTopSkillCount: number;
  maxTopSkillCount: number;
}

function getNewItems(seed: number): ScoredItem[] {
  return simulateLearner({ ...NEW_LEARNER, teenMode: seed % 2 === 1, seed })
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

/** Measures the first two weeks of `learnerCount` learners. Every second one uses Teen mode. */
export function measureVariety(learnerCount: number): VarietyMetrics {
  const itemLists = Array.from({ length: learnerCount }, (_, seed) => getNewItems(seed));
  const topSkillCounts = itemLists.map(getTopSkillCount);
  return {
    meanSimilarItemCount: sumValues(itemLists.map(countSimilarItems)) / learnerCount,
    medianTopSkillCount: getMedian(topSkillCounts),
    maxTopSkillCount: Math.max(...topSkillCounts),
  };
}
