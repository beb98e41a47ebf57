import { LEARNER_SPEAKER } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import { getVariantKey } from '../content/variants';

/** A repeated cue predicts the best option, which a repeated person or plot device does not. */
const CUE_WEIGHT = 2;

/** Tracks the index of the last item that had each similarity key and motif. */
export interface SimilarityHistory {
  appendItem: (item: ScoredItem) => void;
  /**
   * Returns 0 when `item` shares nothing with the history. From oldest to newest, each shared motif
   * adds 0 to 1, each shared key 1 to 2, and a shared cue twice that.
   */
  getSimilarityScore: (item: ScoredItem) => number;
}

/** Two items are similar when they share a cue, a plot device, a variant group or a person. */
export function getSimilarityKeys(item: ScoredItem): string[] {
  const speakers = item.scene.lines.map(({ speaker }) => speaker);
  return [item.cueId, getVariantKey(item)].concat(
    item.plotDeviceIds,
    item.castNames ?? speakers.filter((speaker) => speaker !== LEARNER_SPEAKER),
  );
}

/** `initialItems` is ordered from oldest to newest. */
export function createSimilarityHistory(initialItems: readonly ScoredItem[]): SimilarityHistory {
  const lastIndexesByKey = new Map<string, number>();
  const lastIndexesByMotif = new Map<string, number>();
  let itemCount = 0;

  function appendItem(item: ScoredItem): void {
    for (const key of getSimilarityKeys(item)) lastIndexesByKey.set(key, itemCount);
    for (const motif of item.motifs) lastIndexesByMotif.set(motif, itemCount);
    itemCount++;
  }

  function getRecency(index: number): number {
    return (index + 1) / itemCount;
  }

  function getSimilarityScore(item: ScoredItem): number {
    let score = 0;
    for (const key of getSimilarityKeys(item)) {
      const lastIndex = lastIndexesByKey.get(key);
      const weight = key === item.cueId ? CUE_WEIGHT : 1;
      if (lastIndex !== undefined) score += weight * (1 + getRecency(lastIndex));
    }
    for (const motif of item.motifs) {
      const lastIndex = lastIndexesByMotif.get(motif);
      if (lastIndex !== undefined) score += getRecency(lastIndex);
    }
    return score;
  }

  initialItems.forEach(appendItem);
  return { appendItem, getSimilarityScore };
}
