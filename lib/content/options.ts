import { isSafetyItem } from './safety';
import type { Option, ScoredItem } from './schema';

interface ItemWithOptions {
  id: string;
  options: readonly Option[];
}

export function getBestOption(item: ItemWithOptions): Option {
  const bestOption = item.options.find((option) => option.credit === 1);
  if (!bestOption) throw new Error(`Item ${item.id} has no option with credit 1`);
  return bestOption;
}

export function findOption(item: ItemWithOptions, optionId: string): Option | undefined {
  return item.options.find((option) => option.id === optionId);
}

/** Returns the credit-0.5 option. A safety item has none: it would read as approval of the danger. */
export function findAlternativeOption(item: ScoredItem): Option | undefined {
  return isSafetyItem(item) ? undefined : item.options.find((option) => option.credit === 0.5);
}
