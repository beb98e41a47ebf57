import { countDaysBetween, type LocalDate } from '../dates';
import type { Settings } from '../storage/records';

export type Streak = Pick<Settings, 'streakDays' | 'lastPracticeDate'>;

/** Returns 0 once a whole day has passed without a finished session. */
export function getCurrentStreakDays(streak: Streak, today: LocalDate): number {
  if (!streak.lastPracticeDate) return 0;
  return countDaysBetween(streak.lastPracticeDate, today) > 1 ? 0 : streak.streakDays;
}

/** Returns the streak after a session finishes on `today`, which can precede the stored date. */
export function updateStreak(streak: Streak, today: LocalDate): Streak {
  if (streak.lastPracticeDate && today <= streak.lastPracticeDate) return streak;
  return { streakDays: getCurrentStreakDays(streak, today) + 1, lastPracticeDate: today };
}
