import type { ContentBank } from '@/lib/content/schema';

import { getAllItems } from '../items';
import { getItemScope, type Scope, type Violation } from '../violation';

const STRAIGHT_QUOTE_PATTERN = /['"]/;

/** Returns every string value in `value`, at any depth. */
function collectTexts(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.values(value).flatMap(collectTexts);
}

function checkRecord(scope: Scope, record: { id: string }): Violation[] {
  return collectTexts(record)
    .filter((text) => STRAIGHT_QUOTE_PATTERN.test(text))
    .map((text) => ({
      scope,
      ids: [record.id],
      message: `straight quote or apostrophe in ${JSON.stringify(text)}`,
    }));
}

export function checkStraightQuotes(bank: ContentBank): Violation[] {
  return [
    ...getAllItems(bank).flatMap((item) => checkRecord(getItemScope(item), item)),
    ...bank.glossaryEntries.flatMap((entry) => checkRecord(entry.skill, entry)),
    ...bank.paths.flatMap((path) => checkRecord('paths', path)),
    ...bank.stories.flatMap((story) => checkRecord('stories', story)),
  ];
}
