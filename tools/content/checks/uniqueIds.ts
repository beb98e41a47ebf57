import { groupByKey } from '@/lib/arrays';
import type { ContentBank } from '@/lib/content/schema';

import { getAllItems } from '../items';
import { getItemScope, type Scope, type Violation } from '../violation';

function findDuplicateIds<T extends { id: string }>(
  records: readonly T[],
  getScope: (record: T) => Scope,
): Violation[] {
  return [...groupByKey(records, (record) => record.id)]
    .filter(([, group]) => group.length > 1)
    .flatMap(([id, group]) =>
      [...new Set(group.map(getScope))].map((scope) => ({
        scope,
        ids: [id],
        message: `id is used ${group.length} times`,
      })),
    );
}

/** Path and story ids need no check here, since each must equal its file name. */
export function checkUniqueIds(bank: ContentBank): Violation[] {
  return [
    ...findDuplicateIds(getAllItems(bank), getItemScope),
    ...findDuplicateIds(bank.glossaryEntries, (entry) => entry.skill),
  ];
}
