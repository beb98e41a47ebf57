import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { LocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { createEligibilityPredicate } from '@/lib/practice/access';
import {
  CREDIT_WINDOW_SIZE,
  findNextCountingDate,
  getMeanCredit,
  LEVEL_UP_MEAN_CREDIT,
  MAX_LEVEL,
  qualifiesForLevelUp,
} from '@/lib/practice/levels';
import { indexSchedules } from '@/lib/practice/schedule';
import type { Profile, SkillProgress } from '@/lib/storage/records';

const PURCHASE_HINT = 'Levels 2–6 come with the full unlock.';

function describeRequirement(progress: SkillProgress, isScoringOn: boolean): string {
  if (!isScoringOn) return `You move up once most of your last ${CREDIT_WINDOW_SIZE} answers fit.`;
  const requiredPercentage = LEVEL_UP_MEAN_CREDIT * 100;
  if (progress.recentCredits.length === 0) {
    return `Average ${requiredPercentage}% over ${CREDIT_WINDOW_SIZE} answers to move up.`;
  }
  return `Your average is ${Math.round(getMeanCredit(progress) * 100)}%. Moving up needs ${requiredPercentage}%.`;
}

/** Returns undefined unless the credit window qualifies for a level-up. */
export function getReadinessLabel(progress: SkillProgress): string | undefined {
  return qualifiesForLevelUp(progress) ? `Ready for level ${progress.level + 1}` : undefined;
}

/** Returns the text for the unmet level-up condition. */
export function getLevelHint(progress: SkillProgress, profile: Profile, today: LocalDate): string {
  const { fullUnlock } = profile.entitlement;
  const readinessLabel = getReadinessLabel(progress);
  if (readinessLabel) {
    const condition = fullUnlock
      ? 'It opens when you finish a session, one level a day at most.'
      : PURCHASE_HINT;
    return `${readinessLabel}.\n${condition}`;
  }
  if (progress.level === MAX_LEVEL) {
    return fullUnlock ? 'This is the top level. Replay any level you like.' : PURCHASE_HINT;
  }

  const levelItems = bundledCatalog
    .getItemsForLevel(progress.skill, progress.level)
    .filter(createEligibilityPredicate(profile));
  const countingDate = findNextCountingDate(
    levelItems,
    indexSchedules(profile.reviewSchedules),
    today,
  );
  if (countingDate) {
    return `You’ve seen every moment at this level in the last week. Answers count towards the next level again from ${formatDate(countingDate, 'weekday')}.`;
  }
  return `${describeRequirement(progress, profile.settings.scoringOn)}\n${fullUnlock ? 'Each moment counts once a week.' : PURCHASE_HINT}`;
}
