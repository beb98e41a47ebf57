import type { Level } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import {
  drawEvenQuantiles,
  pickRandomValue,
  pickWeightedValue,
  type RandomSource,
} from '../random';
import type { ItemPredicate } from './access';
import type { SchedulesByItemId } from './schedule';
import { createSimilarityHistory } from './similarity';
import { createVarietyPredicate } from './variety';

const NULL_SIGNAL_SHARE = 0.25;

/** The items that one skill can contribute. None is above `level`. */
export interface SkillPool {
  items: readonly ScoredItem[];
  level: Level;
  weight: number;
}

export interface FillOptions {
  reviews: readonly ScoredItem[];
  skillPools: readonly SkillPool[];
  itemCount: number;
  /** When true, the null-signal share takes priority over the preference for unseen items. */
  reservesNullSignals: boolean;
  schedules: SchedulesByItemId;
  /** Ordered by first answer, oldest first. */
  recentItems: readonly ScoredItem[];
  random: RandomSource;
}

/** Returns the items that match `predicate`, or all of them when none does. */
function preferItems(
  items: readonly ScoredItem[],
  predicate: ItemPredicate,
): readonly ScoredItem[] {
  const matchingItems = items.filter(predicate);
  return matchingItems.length > 0 ? matchingItems : items;
}

/** Priority: unseen at `level`, unseen below it, least recently seen at `level`. */
function selectLeastSeenItems(
  items: readonly ScoredItem[],
  level: Level,
  schedules: SchedulesByItemId,
): readonly ScoredItem[] {
  const unseenItems = preferItems(items, (item) => !schedules.has(item.id));
  const candidates = preferItems(unseenItems, (item) => item.level === level);
  const answerDates = candidates.map((item) => schedules.get(item.id)?.lastAnswerDate);
  const [oldestDate] = [...new Set(answerDates)].sort();
  return candidates.filter((_, index) => answerDates[index] === oldestDate);
}

/** True when every remaining slot is needed to reach the null-signal share. */
function needsNullSignal(selectedItems: readonly ScoredItem[], itemCount: number): boolean {
  const selectedCount = selectedItems.filter((item) => item.isNullSignal).length;
  const missingCount = Math.ceil(itemCount * NULL_SIGNAL_SHARE) - selectedCount;
  return missingCount >= itemCount - selectedItems.length;
}

/** Returns the highest-priority items of the skill that `skillQuantile` picks. */
function getCandidates(
  selectedItems: readonly ScoredItem[],
  skillQuantile: number,
  { skillPools, itemCount, reservesNullSignals, schedules }: FillOptions,
): readonly ScoredItem[] {
  const isUnselected: ItemPredicate = (item) => !selectedItems.includes(item);
  const availablePools = skillPools.filter((pool) => pool.items.some(isUnselected));
  const pool = pickWeightedValue(availablePools, ({ weight }) => weight, skillQuantile);
  if (!pool) return [];

  const isNullSignal: ItemPredicate = (item) => item.isNullSignal;
  const isNullSignalNeeded = needsNullSignal(selectedItems, itemCount);

  let candidates: readonly ScoredItem[] = pool.items.filter(isUnselected);
  if (isNullSignalNeeded && reservesNullSignals) candidates = preferItems(candidates, isNullSignal);
  candidates = selectLeastSeenItems(
    preferItems(candidates, createVarietyPredicate(selectedItems)),
    pool.level,
    schedules,
  );
  return isNullSignalNeeded ? preferItems(candidates, isNullSignal) : candidates;
}

/** Adds items to `reviews` until there are `itemCount`, or the pools are exhausted. */
export function fillSession(options: FillOptions): ScoredItem[] {
  const { reviews, recentItems, itemCount, random } = options;
  const selectedItems = [...reviews];
  const history = createSimilarityHistory(recentItems.concat(reviews));
  // Independent draws have the same mean, but can give one skill far more than its weight's share.
  for (const skillQuantile of drawEvenQuantiles(itemCount - reviews.length, random)) {
    const candidates = getCandidates(selectedItems, skillQuantile, options);
    const item = pickRandomValue(history.selectLeastSimilarItems(candidates), random);
    if (!item) break;
    selectedItems.push(item);
    history.appendItem(item);
  }
  return selectedItems;
}
