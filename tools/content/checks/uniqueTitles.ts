import { groupByKey } from '@/lib/arrays';
import type { ContentBank } from '@/lib/content/schema';

import { getIds } from '../collections';
import { splitWords } from '../text';
import type { Violation } from '../violation';

/** Compares titles without case or punctuation, and reports under each skill that uses one. */
export function checkUniqueTitles(bank: ContentBank): Violation[] {
  return [...groupByKey(bank.scoredItems, (item) => splitWords(item.title).join(' '))]
    .filter(([, items]) => items.length > 1)
    .flatMap(([title, items]) =>
      [...new Set(items.map((item) => item.skill))].map((scope) => ({
        scope,
        ids: getIds(items),
        message: `title "${title}" is used ${items.length} times`,
      })),
    );
}
