import { updateRecords, upsertRecord } from '../arrays';
import { toLocalDate } from '../dates';
import { applyLevelUp, getSkillProgress } from './levels';
import { markStepCompleted } from './paths';
import { closeSession, findOpenSession, getUnansweredItemIds } from './sessions';
import { updateStreak } from './streak';
import type { Profile, Session } from '../storage/records';

/** Returns the changed records: none unless a session is open and fully answered. */
export function applySessionFinish(profile: Profile, now: Date): Partial<Profile> {
  const session = findOpenSession(profile.sessions);
  if (!session || getUnansweredItemIds(session).length > 0) return {};

  const today = toLocalDate(now);
  const skillProgress = updateRecords(profile.skillProgress, (progress) =>
    applyLevelUp(progress, profile.entitlement, today),
  );
  const levelUps = skillProgress
    .filter(({ skill, level }) => level > getSkillProgress(profile.skillProgress, skill).level)
    .map(({ skill, level }) => ({ skill, level }));
  const finishedSession: Session = { ...closeSession(session, now), finishDate: today, levelUps };
  const { source } = session;

  return {
    sessions: upsertRecord(profile.sessions, finishedSession, 'id'),
    skillProgress,
    pathProgress:
      source.type === 'path'
        ? markStepCompleted(profile.pathProgress, source.pathId, source.stepId)
        : profile.pathProgress,
    settings: { ...profile.settings, ...updateStreak(profile.settings, today) },
  };
}
