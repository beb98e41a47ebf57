import { LEARNER_SPEAKER } from '../content/constants';
import type { ScoredItem } from '../content/schema';

/** Tracks how recently the learner met each similarity key. */
export interface SimilarityHistory {
  appendItem: (item: ScoredItem) => void;
  /** Returns the items whose keys occur least, and least recently, in the history. */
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

  /** Each shared key scores at least `itemCount`, and up to twice that when it is recent. */
  function getSimilarityScore(item: ScoredItem): number {
    let score = 0;
    for (const key of getSimilarityKeys(item)) {
      const lastIndex = lastIndexesByKey.get(key);
      if (lastIndex !== undefined) score += itemCount + lastIndex;
    }
    return score;
  }

  function selectLeastSimilarItems(items: readonly ScoredItem[]): ScoredItem[] {
    const scores = items.map(getSimilarityScore);
    const minScore = Math.min(...scores);
    return items.filter((_, index) => scores[index] === minScore);
  }

  initialItems.forEach(appendItem);
  return { appendItem, selectLeastSimilarItems };
}
