import type { ScoredItem } from './schema';

/** True for an item about danger to the learner, such as grooming, blackmail or a scam. */
export function isSafetyItem(item: ScoredItem): boolean {
  return item.tags.includes('safety');
}
