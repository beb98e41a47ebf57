import type { Option } from './schema';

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
