import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { formatPercentage, getPercentage } from '../../common/statistics';
import { getSkillItems, INTERPRETATION_SKILLS } from '../items';
import type { Violation } from '../violation';

const REQUIRED_KINDS = ['pair', 'whatChanged'] as const;
const MIN_KIND_PERCENTAGE = 10;

export function getKindPercentage(items: readonly ScoredItem[], kind: ScoredItem['kind']): number {
  return getPercentage(items, (item) => item.kind === kind);
}

export function checkKindShares(bank: ContentBank): Violation[] {
  return INTERPRETATION_SKILLS.flatMap((skill) =>
    REQUIRED_KINDS.flatMap((kind) => {
      const percentage = getKindPercentage(getSkillItems(bank, skill), kind);
      const message = `${kind} share is ${formatPercentage(percentage)}, expected at least ${MIN_KIND_PERCENTAGE}%`;
      return percentage < MIN_KIND_PERCENTAGE ? [{ scope: skill, ids: [], message }] : [];
    }),
  );
}
