import { LEARNER_SPEAKER } from '../content/constants';
import type { ScoredItem } from '../content/schema';

/** Tracks how recently the learner met each similarity key. */
export interface SimilarityHistory {
  appendItem: (item: ScoredItem) => void;
  /** Returns the items that share no key with the history, or else those that did longest ago. */
  selectLeastSimilarItems: (items: readonly ScoredItem[]) => ScoredItem[];
}

/** Two items are similar when they share a cue, a plot device, a variant group or a person. */
export function getSimilarityKeys(item: ScoredItem): string[] {
  const speakers = item.scene.lines.map(({ speaker }) => speaker);
  return [item.cueId, item.variantGroupId ?? item.id].concat(
    item.plotDeviceIds,
    item.castNames ?? speakers.filter((speaker) => speaker !== LEARNER_SPEAKER),
  );
}

/** `initialItems` is ordered from oldest to newest. */
export function createSimilarityHistory(initialItems: readonly ScoredItem[]): SimilarityHistory {
  const lastIndexesByKey = new Map<string, number>();
  let itemCount = 0;

  function appendItem(item: ScoredItem): void {
    for (const key of getSimilarityKeys(item)) lastIndexesByKey.set(key, itemCount);
    itemCount++;
  }

  /** Returns -1 when no item of the history is similar to `item`. */
  function findLastSimilarIndex(item: ScoredItem): number {
    return Math.max(...getSimilarityKeys(item).map((key) => lastIndexesByKey.get(key) ?? -1));
  }

  function selectLeastSimilarItems(items: readonly ScoredItem[]): ScoredItem[] {
    const similarIndexes = items.map(findLastSimilarIndex);
    const minIndex = Math.min(...similarIndexes);
    return items.filter((_, index) => similarIndexes[index] === minIndex);
  }

  initialItems.forEach(appendItem);
  return { appendItem, selectLeastSimilarItems };
}
