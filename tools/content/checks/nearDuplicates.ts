import type { ContentBank, OutLoudItem, ScoredItem } from '@/lib/content/schema';
import { getVariantKey } from '@/lib/content/variants';

import { getEvidenceTexts, splitWords } from '../text';
import { getItemScope, type Violation } from '../violation';

const SHINGLE_WORD_COUNT = 3;
/** Jaccard similarity. A 30-word scene with three words replaced scores at least 0.5. */
const MIN_DUPLICATE_SIMILARITY = 0.4;

interface ShingledItem {
  item: ScoredItem | OutLoudItem;
  shingles: ReadonlySet<string>;
}

function getShingles(item: ScoredItem | OutLoudItem): Set<string> {
  const words = getEvidenceTexts(item).flatMap(splitWords);
  const shingles = new Set<string>();
  for (let index = 0; index + SHINGLE_WORD_COUNT <= words.length; index++) {
    shingles.add(words.slice(index, index + SHINGLE_WORD_COUNT).join(' '));
  }
  return shingles;
}

function compareItems(first: ShingledItem, second: ShingledItem, sharedCount: number): Violation[] {
  if (getVariantKey(first.item) === getVariantKey(second.item)) return [];
  const similarity = sharedCount / (first.shingles.size + second.shingles.size - sharedCount);
  if (similarity < MIN_DUPLICATE_SIMILARITY) return [];
  const scopes = new Set([getItemScope(first.item), getItemScope(second.item)]);
  return [...scopes].map((scope) => ({
    scope,
    ids: [first.item.id, second.item.id],
    message: `near-duplicate scenes (similarity ${similarity.toFixed(2)})`,
  }));
}

/** Uses an inverted index, so that only items with a shingle in common are compared. */
export function checkNearDuplicates(bank: ContentBank): Violation[] {
  const itemsByShingle = new Map<string, ShingledItem[]>();
  const violations: Violation[] = [];
  for (const item of [...bank.scoredItems, ...bank.outLoudItems]) {
    const current: ShingledItem = { item, shingles: getShingles(item) };
    const sharedCounts = new Map<ShingledItem, number>();
    for (const shingle of current.shingles) {
      const candidates = itemsByShingle.get(shingle) ?? [];
      for (const candidate of candidates) {
        sharedCounts.set(candidate, (sharedCounts.get(candidate) ?? 0) + 1);
      }
      itemsByShingle.set(shingle, [...candidates, current]);
    }
    for (const [candidate, sharedCount] of sharedCounts) {
      violations.push(...compareItems(candidate, current, sharedCount));
    }
  }
  return violations;
}
