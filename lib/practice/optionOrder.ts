import type { Option, ScoredItem } from '../content/schema';
import { createSeededRandom, shuffleArray } from '../random';

/** The order is stable for a session and item, so a resumed session shows the same order. */
export function getOrderedOptions(item: ScoredItem, sessionId: string): Option[] {
  if (item.kind === 'pair') return item.options;
  return shuffleArray(item.options, createSeededRandom(`${sessionId}/${item.id}`));
}
