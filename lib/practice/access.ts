import { getLearnerAudience, isForAudience } from '../content/audience';
import type { LearnerAudience, Level } from '../content/constants';
import type { ScoredItem } from '../content/schema';
import type { Entitlement, Profile } from '../storage/records';

export const FREE_LEVEL = 1;

export type LockableContent =
  { kind: ScoredItem['kind'] | 'level'; level: Level } | { kind: 'outLoud' | 'path' | 'story' };

/** Eyes & Faces and the glossary are always free, so they are not lockable content. */
export function canAccessContent(content: LockableContent, entitlement: Entitlement): boolean {
  if (entitlement.fullUnlock) return true;
  switch (content.kind) {
    case 'outLoud':
    case 'path':
    case 'story':
      return false;
    default:
      return content.level === FREE_LEVEL;
  }
}

export type EligibilityRecords = Pick<Profile, 'settings' | 'entitlement' | 'excludedItemIds'>;
export type ItemPredicate = (item: ScoredItem) => boolean;

/** An item is visible when it is for `audience` and not in `excludedItemIds`. It may be locked. */
export function createVisibilityPredicate(
  audience: LearnerAudience,
  excludedItemIds: readonly string[],
): ItemPredicate {
  const excludedItemIdSet = new Set(excludedItemIds);
  return (item) => isForAudience(item, audience) && !excludedItemIdSet.has(item.id);
}

/** An item is eligible for a session when it is visible and unlocked. */
export function createEligibilityPredicate(records: EligibilityRecords): ItemPredicate {
  const audience = getLearnerAudience(records.settings);
  const isVisible = createVisibilityPredicate(audience, records.excludedItemIds);
  return (item) => isVisible(item) && canAccessContent(item, records.entitlement);
}
