import type { ContentBank } from '@/lib/content/schema';

import { getIds } from '../collections';
import { getAllItems } from '../items';
import { checkEachItem, type Violation } from '../violation';

export function checkCueReferences(bank: ContentBank): Violation[] {
  const cueIds = new Set(getIds(bank.glossaryEntries));
  return checkEachItem(getAllItems(bank), (item) =>
    cueIds.has(item.cueId) ? [] : [`cueId ${item.cueId} has no glossary entry`],
  );
}
