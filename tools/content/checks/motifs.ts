import { groupByKey } from '@/lib/arrays';
import type { ContentBank } from '@/lib/content/schema';

import { checkEachItem, type Violation } from '../violation';

/** Motifs have no fixed list, so one that no other item has is either misspelt or without effect. */
export function checkMotifs(bank: ContentBank): Violation[] {
  const usesByMotif = groupByKey(
    bank.scoredItems.flatMap((item) => item.motifs),
    (motif) => motif,
  );
  return checkEachItem(bank.scoredItems, (item) =>
    item.motifs
      .filter((motif) => usesByMotif.get(motif)?.length === 1)
      .map((motif) => `no other item has motif ${motif}`),
  );
}
