import { updateRecords } from '../arrays';
import { addLocalDays, toLocalDate, type LocalDate } from '../dates';
import { getDueDate } from './schedule';
import type { Profile, ReviewSchedule, Session } from '../storage/records';

/** Travel between time zones can move the local date back by up to two days. */
const TOLERANCE_DAYS = 2;

/** Moves dates that were stored under a clock set too far ahead back to `now`. */
export function clampFutureDates(profile: Profile, now: Date): Partial<Profile> {
  const today = toLocalDate(now);
  const latestValidDate = addLocalDays(today, TOLERANCE_DAYS);

  function isInvalidDate(date: LocalDate | undefined): boolean {
    return date !== undefined && date > latestValidDate;
  }

  function clampField<Key extends string, T extends { [K in Key]?: LocalDate }>(
    record: T,
    key: Key,
  ): T {
    return isInvalidDate(record[key]) ? { ...record, [key]: today } : record;
  }

  function clampSchedule(schedule: ReviewSchedule): ReviewSchedule {
    const clampedSchedule = clampField(clampField(schedule, 'firstAnswerDate'), 'lastCountedDate');
    if (!isInvalidDate(schedule.lastAnswerDate)) return clampedSchedule;
    return { ...clampedSchedule, lastAnswerDate: today, dueDate: getDueDate(schedule.box, today) };
  }

  function clampSession(session: Session): Session {
    const clampedSession = clampField(session, 'finishDate');
    if (!isInvalidDate(toLocalDate(new Date(session.startedAt)))) return clampedSession;
    return { ...clampedSession, startedAt: now.toISOString() };
  }

  return {
    sessions: updateRecords(profile.sessions, clampSession),
    reviewSchedules: updateRecords(profile.reviewSchedules, clampSchedule),
    skillProgress: updateRecords(profile.skillProgress, (progress) =>
      clampField(progress, 'lastLevelUpDate'),
    ),
    settings: clampField(profile.settings, 'lastPracticeDate'),
  };
}
