import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { getSkillItems, INTERPRETATION_SKILLS } from '../items';
import { formatPercentage, getPercentage } from '../statistics';
import type { Violation } from '../violation';

const MIN_KIND_PERCENTAGE = 10;
/** An odd number of pairs cannot split evenly. */
const MAX_SIDE_DIFFERENCE = 1;

export function getKindPercentage(items: readonly ScoredItem[], kind: ScoredItem['kind']): number {
  return getPercentage(items, (item) => item.kind === kind);
}

export function countBestSides(items: readonly ScoredItem[]): {
  sideACount: number;
  sideBCount: number;
} {
  const pairs = items.filter((item) => item.kind === 'pair');
  const sideACount = pairs.filter((pair) => pair.options[0]?.credit === 1).length;
  return { sideACount, sideBCount: pairs.length - sideACount };
}

export function checkKindShares(bank: ContentBank): Violation[] {
  return INTERPRETATION_SKILLS.flatMap((skill) => {
    const items = getSkillItems(bank, skill);
    const messages: string[] = [];
    for (const kind of ['pair', 'whatChanged'] as const) {
      const percentage = getKindPercentage(items, kind);
      if (percentage < MIN_KIND_PERCENTAGE) {
        messages.push(
          `${kind} share is ${formatPercentage(percentage)}, expected at least ${MIN_KIND_PERCENTAGE}%`,
        );
      }
    }
    const { sideACount, sideBCount } = countBestSides(items);
    if (Math.abs(sideACount - sideBCount) > MAX_SIDE_DIFFERENCE) {
      messages.push(
        `A is best in ${sideACount} pairs and B in ${sideBCount}, expected an even split`,
      );
    }
    return messages.map((message) => ({ scope: skill, ids: [], message }));
  });
}
