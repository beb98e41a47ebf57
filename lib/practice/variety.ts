import type { ItemPredicate } from './access';
import { isSafetyItem } from '../content/safety';
import type { ScoredItem } from '../content/schema';

type PredicateFactory = (selectedItems: readonly ScoredItem[]) => ItemPredicate;

/** Rejects an item whose variant group is already in `selectedItems`. */
export function createNewVariantPredicate(selectedItems: readonly ScoredItem[]): ItemPredicate {
  const selectedGroupIds = new Set(selectedItems.map((item) => item.variantGroupId));
  return ({ variantGroupId }) => !variantGroupId || !selectedGroupIds.has(variantGroupId);
}

/** Also rejects a second item about danger to the learner. */
export function createVarietyPredicate(selectedItems: readonly ScoredItem[]): ItemPredicate {
  const isNewVariant = createNewVariantPredicate(selectedItems);
  if (!selectedItems.some(isSafetyItem)) return isNewVariant;
  return (item) => isNewVariant(item) && !isSafetyItem(item);
}

/** Returns up to `limit` items in order, each accepted by the predicate for those before it. */
export function takeAcceptedItems(
  items: Iterable<ScoredItem>,
  limit: number,
  createPredicate: PredicateFactory,
): ScoredItem[] {
  const selectedItems: ScoredItem[] = [];
  for (const item of items) {
    if (selectedItems.length === limit) break;
    if (createPredicate(selectedItems)(item)) selectedItems.push(item);
  }
  return selectedItems;
}
