import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { getSkillItems, INTERPRETATION_SKILLS } from '../items';
import type { Violation } from '../violation';

/** An odd number of pairs cannot split evenly. */
const MAX_SIDE_DIFFERENCE = 1;

export function countBestSides(items: readonly ScoredItem[]): {
  sideACount: number;
  sideBCount: number;
} {
  const pairs = items.filter((item) => item.kind === 'pair');
  const sideACount = pairs.filter((pair) => pair.options[0]?.credit === 1).length;
  return { sideACount, sideBCount: pairs.length - sideACount };
}

export function checkPairBalance(bank: ContentBank): Violation[] {
  return INTERPRETATION_SKILLS.flatMap((skill) => {
    const { sideACount, sideBCount } = countBestSides(getSkillItems(bank, skill));
    if (Math.abs(sideACount - sideBCount) <= MAX_SIDE_DIFFERENCE) return [];
    const message = `A is best in ${sideACount} pairs and B in ${sideBCount}, expected an even split`;
    return [{ scope: skill, ids: [], message }];
  });
}
