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
import { createSimilarityHistory, type SimilarityHistory } from './similarity';
import { createVarietyPredicate } from './variety';

const NULL_SIGNAL_SHARE = 0.25;
/**
 * Added to the similarity score of an item with a real signal while the session lacks null signals.
 * It is below 1, so that a null signal can repeat a motif but not a similarity key.
 */
const SIGNAL_PENALTY = 0.7;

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

function selectLowestScoringItems(
  items: readonly ScoredItem[],
  getScore: (item: ScoredItem) => number,
): readonly ScoredItem[] {
  const scores = items.map(getScore);
  const minScore = Math.min(...scores);
  return items.filter((_, index) => scores[index] === minScore);
}

function isNullSignal(item: ScoredItem): boolean {
  return item.isNullSignal;
}

function pickNextItem(
  selectedItems: readonly ScoredItem[],
  history: SimilarityHistory,
  skillQuantile: number,
  { skillPools, itemCount, reservesNullSignals, schedules, random }: FillOptions,
): ScoredItem | undefined {
  const isUnselected: ItemPredicate = (item) => !selectedItems.includes(item);
  const availablePools = skillPools.filter((pool) => pool.items.some(isUnselected));
  const pool = pickWeightedValue(availablePools, ({ weight }) => weight, skillQuantile);
  if (!pool) return undefined;

  const missingNullSignalCount =
    Math.ceil(itemCount * NULL_SIGNAL_SHARE) - selectedItems.filter(isNullSignal).length;
  const isReservedSlot =
    reservesNullSignals && missingNullSignalCount >= itemCount - selectedItems.length;

  let candidates: readonly ScoredItem[] = pool.items.filter(isUnselected);
  if (isReservedSlot) candidates = preferItems(candidates, isNullSignal);
  candidates = selectLeastSeenItems(
    preferItems(candidates, createVarietyPredicate(selectedItems)),
    pool.level,
    schedules,
  );
  const signalPenalty = missingNullSignalCount > 0 ? SIGNAL_PENALTY : 0;
  candidates = selectLowestScoringItems(
    candidates,
    (item) => history.getSimilarityScore(item) + (item.isNullSignal ? 0 : signalPenalty),
  );
  return pickRandomValue(candidates, random);
}

/** Adds items to `reviews` until there are `itemCount`, or the pools are exhausted. */
export function fillSession(options: FillOptions): ScoredItem[] {
  const { reviews, recentItems, itemCount, random } = options;
  const selectedItems = [...reviews];
  const history = createSimilarityHistory(recentItems.concat(reviews));
  // Independent draws have the same mean, but can give one skill far more than its weight's share.
  for (const skillQuantile of drawEvenQuantiles(itemCount - reviews.length, random)) {
    const item = pickNextItem(selectedItems, history, skillQuantile, options);
    if (!item) break;
    selectedItems.push(item);
    history.appendItem(item);
  }
  return selectedItems;
}
