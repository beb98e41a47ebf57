import { LEARNER_SPEAKER } from '../content/constants';
import type { ScoredItem } from '../content/schema';

/** A repeated cue gives the answer away, which a repeated person or setting does not. */
const CUE_WEIGHT = 2;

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

  /** Sums the shared keys. The newest counts about twice as much as the oldest. */
  function getSimilarityScore(item: ScoredItem): number {
    let score = 0;
    for (const key of getSimilarityKeys(item)) {
      const lastIndex = lastIndexesByKey.get(key);
      const weight = key === item.cueId ? CUE_WEIGHT : 1;
      if (lastIndex !== undefined) score += weight * (itemCount + lastIndex);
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
