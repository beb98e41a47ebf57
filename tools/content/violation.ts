import { SKILLS } from '@/lib/content/constants';

import type { Item } from './items';

/** The parts of the content that are reported separately. `bank` is for rules that span them. */
export const SCOPES = [...SKILLS, 'eyesFaces', 'outLoud', 'paths', 'stories', 'bank'] as const;
export type Scope = (typeof SCOPES)[number];

export interface Violation {
  scope: Scope;
  /** Ids or file paths of the offending content. Empty for a quota. */
  ids: readonly string[];
  message: string;
}

export function getItemScope(item: Item): Scope {
  return item.kind === 'eyesFaces' || item.kind === 'outLoud' ? item.kind : item.skill;
}

/** Returns one violation for each message that `getMessages` returns for an item. */
export function checkEachItem<T extends Item>(
  items: readonly T[],
  getMessages: (item: T) => string[],
): Violation[] {
  return items.flatMap((item) =>
    getMessages(item).map((message) => ({ scope: getItemScope(item), ids: [item.id], message })),
  );
}

export function checkMinimumCount(
  scope: Scope,
  label: string,
  count: number,
  minCount: number,
): Violation[] {
  if (count >= minCount) return [];
  return [{ scope, ids: [], message: `${label}: found ${count}, expected at least ${minCount}` }];
}

export function formatViolation({ scope, ids, message }: Violation): string {
  return ids.length > 0 ? `[${scope}] ${ids.join(', ')}: ${message}` : `[${scope}] ${message}`;
}
