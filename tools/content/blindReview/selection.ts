import type { ContentBank, EyesFacesItem, ScoredItem, Story } from '@/lib/content/schema';

import { getIds } from '../collections';
import { isTextItem } from '../items';
import { getItemScope } from '../violation';
import type { ReviewSelection } from './types';

export function assertIdsExist(bank: ContentBank, ids: readonly string[]): void {
  const knownIds = new Set(getIds([...bank.scoredItems, ...bank.eyesFacesItems, ...bank.stories]));
  const unknownIds = ids.filter((id) => !knownIds.has(id));
  if (unknownIds.length > 0) throw new Error(`--ids has unknown ids: ${unknownIds.join(', ')}`);
}

export function selectItems<T extends ScoredItem | EyesFacesItem>(
  items: readonly T[],
  { scopes, ids, media, level }: ReviewSelection,
): T[] {
  return items
    .filter((item) => !scopes || scopes.includes(getItemScope(item)))
    .filter((item) => !ids || ids.includes(item.id))
    .filter((item) => !level || item.level === level)
    .filter((item) => !media || isTextItem(item) === (media === 'none'));
}

export function selectStories(
  stories: readonly Story[],
  { scopes, ids, media, level }: ReviewSelection,
): Story[] {
  if (level || media === 'none' || (scopes && !scopes.includes('stories'))) return [];
  return stories.filter((story) => !ids || ids.includes(story.id));
}
