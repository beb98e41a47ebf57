import { upsertRecord } from '../arrays';
import type { Option, ScoredItem } from '../content/schema';
import { toLocalDate } from '../dates';
import { countsTowardsLevel, CREDIT_WINDOW_SIZE, getSkillProgress } from './levels';
import { updateSchedule } from './schedule';
import { findAnswer, findOpenSession } from './sessions';
import type { Attempt, PracticeRecords, Profile, SkillProgress } from '../storage/records';

const XP_PER_CREDIT = 10;
const MAX_STORED_ATTEMPT_COUNT = 1000;

interface Submission {
  attemptId: string;
  item: ScoredItem;
  option: Option;
  now: Date;
}

/** Returns the changed records: none unless `item` is the current, unanswered session item. */
export function applyAnswer(
  profile: Profile,
  { attemptId, item, option, now }: Submission,
): Partial<PracticeRecords> {
  const session = findOpenSession(profile.sessions);
  if (session?.itemIds[session.index] !== item.id || findAnswer(session, item.id)) return {};

  const today = toLocalDate(now);
  const answer = { itemId: item.id, optionId: option.id, credit: option.credit };
  const xp = profile.settings.scoringOn ? option.credit * XP_PER_CREDIT : 0;
  const answeredSession = { ...session, answers: [...session.answers, { ...answer, xp }] };
  const attempt: Attempt = {
    id: attemptId,
    ...answer,
    answeredAt: now.toISOString(),
    sessionId: session.id,
  };

  const previousSchedule = profile.reviewSchedules.find(({ itemId }) => itemId === item.id);
  const previousProgress = getSkillProgress(profile.skillProgress, item.skill);
  const schedule = updateSchedule(previousSchedule, answer, today);
  const progress: SkillProgress = { ...previousProgress, xp: previousProgress.xp + xp };
  if (countsTowardsLevel(item, previousProgress, previousSchedule, today)) {
    schedule.lastCountedDate = today;
    progress.recentCredits = [...progress.recentCredits, option.credit].slice(-CREDIT_WINDOW_SIZE);
  }

  return {
    sessions: upsertRecord(profile.sessions, answeredSession, 'id'),
    attempts: profile.attempts.concat(attempt).slice(-MAX_STORED_ATTEMPT_COUNT),
    reviewSchedules: upsertRecord(profile.reviewSchedules, schedule, 'itemId'),
    skillProgress: upsertRecord(profile.skillProgress, progress, 'skill'),
  };
}
