import { isForAudience } from '@/lib/content/audience';
import {
  LEARNER_AUDIENCES,
  type LearnerAudience,
  type Level,
  LEVELS,
} from '@/lib/content/constants';
import type { ContentBank, ScoredItem } from '@/lib/content/schema';

import { formatPercentage, getPercentage } from '../../common/statistics';
import { getSkillItems, INTERPRETATION_SKILLS } from '../items';
import { checkEachItem, type Violation } from '../violation';

const MIN_NULL_SIGNAL_PERCENTAGE = 25;
const MAX_NULL_SIGNAL_PERCENTAGE = 40;

export function getNullSignalPercentage(
  items: readonly ScoredItem[],
  level: Level,
  audience: LearnerAudience,
): number {
  const visibleItems = items.filter(
    (item) => item.level === level && isForAudience(item, audience),
  );
  return getPercentage(visibleItems, (item) => item.isNullSignal);
}

export function checkNullSignals(bank: ContentBank): Violation[] {
  const violations = checkEachItem(bank.scoredItems, (item) =>
    item.kind === 'pair' && item.isNullSignal ? ['isNullSignal must be false for a pair'] : [],
  );
  for (const skill of INTERPRETATION_SKILLS) {
    const items = getSkillItems(bank, skill);
    for (const level of LEVELS) {
      for (const audience of LEARNER_AUDIENCES) {
        const percentage = getNullSignalPercentage(items, level, audience);
        if (percentage < MIN_NULL_SIGNAL_PERCENTAGE || percentage > MAX_NULL_SIGNAL_PERCENTAGE) {
          const message = `level ${level} ${audience} null-signal share is ${formatPercentage(percentage)}, expected ${MIN_NULL_SIGNAL_PERCENTAGE}-${MAX_NULL_SIGNAL_PERCENTAGE}%`;
          violations.push({ scope: skill, ids: [], message });
        }
      }
    }
  }
  return violations;
}
