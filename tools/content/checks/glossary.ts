import { groupByKey } from '@/lib/arrays';
import { isForAudience } from '@/lib/content/audience';
import { LEARNER_AUDIENCES, SKILLS } from '@/lib/content/constants';
import type { ContentBank } from '@/lib/content/schema';

import { checkMinimumCount, type Violation } from '../violation';

const MIN_ENTRIES_PER_SKILL = 20;

export function checkGlossary(bank: ContentBank): Violation[] {
  const countViolations = SKILLS.flatMap((skill) => {
    const entryCount = bank.glossaryEntries.filter((entry) => entry.skill === skill).length;
    return checkMinimumCount(skill, 'glossary entries', entryCount, MIN_ENTRIES_PER_SKILL);
  });
  const itemsByCueId = groupByKey(bank.scoredItems, (item) => item.cueId);
  const coverageViolations = bank.glossaryEntries.flatMap((entry) => {
    const items = itemsByCueId.get(entry.id) ?? [];
    const missingAudiences = LEARNER_AUDIENCES.filter(
      (audience) => !items.some((item) => isForAudience(item, audience)),
    );
    return missingAudiences.map((audience) => ({
      scope: entry.skill,
      ids: [entry.id],
      message: `glossary entry has no scored item for ${audience}`,
    }));
  });
  return [...countViolations, ...coverageViolations];
}
