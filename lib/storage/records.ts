import { z } from 'zod';

import { FULL_UNLOCK_PRODUCT_ID } from '../billing/types';
import { CREDITS, LEVELS, SKILLS } from '../content/constants';

export const MIN_DAILY_COUNT = 5;
export const MAX_DAILY_COUNT = 15;

const localDateSchema = z.iso.date();
const timestampSchema = z.iso.datetime();
const countSchema = z.int().nonnegative();
const creditSchema = z.literal(CREDITS);
const skillSchema = z.enum(SKILLS);
const levelSchema = z.literal(LEVELS);

const sessionSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('skill'), skill: skillSchema, level: levelSchema }),
  z.object({ type: z.literal('path'), pathId: z.string(), stepId: z.string() }),
  z.object({ type: z.literal('cue'), cueId: z.string(), itemId: z.string().optional() }),
]);

const sessionAnswerSchema = z.object({
  itemId: z.string(),
  optionId: z.string(),
  credit: creditSchema,
  xp: countSchema,
});

const levelUpSchema = z.object({ skill: skillSchema, level: levelSchema });

export const sessionSchema = z.object({
  id: z.string(),
  source: sessionSourceSchema,
  state: z.enum(['active', 'paused', 'done']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.optional(),
  /** Absent on a `done` session that expired or was replaced. */
  finishDate: localDateSchema.optional(),
  itemIds: z.array(z.string()),
  index: countSchema,
  answers: z.array(sessionAnswerSchema),
  levelUps: z.array(levelUpSchema),
});

export const attemptSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  optionId: z.string(),
  credit: creditSchema,
  answeredAt: timestampSchema,
  sessionId: z.string(),
});

export const reviewScheduleSchema = z.object({
  itemId: z.string(),
  box: z.literal([0, 1, 2, 3, 4, 5]),
  dueDate: localDateSchema,
  lapses: countSchema,
  firstOptionId: z.string(),
  firstAnswerDate: localDateSchema,
  lastCredit: creditSchema,
  lastAnswerDate: localDateSchema,
  /** The last date on which an answer to this item entered `recentCredits`. */
  lastCountedDate: localDateSchema.optional(),
});

export const skillProgressSchema = z.object({
  skill: skillSchema,
  level: levelSchema,
  xp: countSchema,
  lastLevelUpDate: localDateSchema.optional(),
  /** Unlike `lastLevelUpDate`, never clamped, so a clock that returns to a date cannot reuse it. */
  levelUpDates: z.array(localDateSchema),
  recentCredits: z.array(creditSchema),
});

export const pathProgressSchema = z.object({
  pathId: z.string(),
  completedStepIds: z.array(z.string()),
});

export const eyesFacesResultSchema = z.object({
  id: z.string(),
  takenAt: timestampSchema,
  eyesCredit: z.number().nonnegative(),
  faceCredit: z.number().nonnegative(),
});

export const rehearsalSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const storyBookmarkSchema = z.object({ storyId: z.string(), savedAt: timestampSchema });

export const settingsSchema = z.object({
  hasCompletedWelcome: z.boolean().default(false),
  teenMode: z.boolean().default(false),
  scoringOn: z.boolean().default(true),
  showXpStreak: z.boolean().default(true),
  calmFeedback: z.boolean().default(true),
  autoplayVideo: z.boolean().default(false),
  dailyCount: z.int().min(MIN_DAILY_COUNT).max(MAX_DAILY_COUNT).default(8),
  appearance: z.enum(['dark', 'light', 'system']).default('dark'),
  hapticsOn: z.boolean().default(true),
  alwaysShowDescriptions: z.boolean().default(false),
  hasRequestedRating: z.boolean().default(false),
  streakDays: countSchema.default(0),
  lastPracticeDate: localDateSchema.optional(),
});

export const entitlementSchema = z.object({
  fullUnlock: z.boolean().default(false),
  productId: z.string().default(FULL_UNLOCK_PRODUCT_ID),
  verifiedAt: timestampSchema.optional(),
});

export type SessionSource = z.infer<typeof sessionSourceSchema>;
export type SessionAnswer = z.infer<typeof sessionAnswerSchema>;
export type LevelUp = z.infer<typeof levelUpSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type ReviewSchedule = z.infer<typeof reviewScheduleSchema>;
export type SkillProgress = z.infer<typeof skillProgressSchema>;
export type PathProgress = z.infer<typeof pathProgressSchema>;
export type EyesFacesResult = z.infer<typeof eyesFacesResultSchema>;
export type Rehearsal = z.infer<typeof rehearsalSchema>;
export type StoryBookmark = z.infer<typeof storyBookmarkSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface PracticeRecords {
  /** Oldest first. Only the last one can be open. */
  sessions: Session[];
  attempts: Attempt[];
  /** In order of first answer. */
  reviewSchedules: ReviewSchedule[];
  skillProgress: SkillProgress[];
  /** The most recently advanced path is last. */
  pathProgress: PathProgress[];
  eyesFacesResults: EyesFacesResult[];
  excludedItemIds: string[];
}

export interface LibraryRecords {
  rehearsals: Rehearsal[];
  storyBookmarks: StoryBookmark[];
}

/** Everything that is stored. Each property has its own storage key. */
export interface Profile extends PracticeRecords, LibraryRecords {
  settings: Settings;
  entitlement: Entitlement;
}

export type RecordName = keyof Profile;

export function createDefaultProfile(): Profile {
  return {
    sessions: [],
    attempts: [],
    reviewSchedules: [],
    skillProgress: [],
    pathProgress: [],
    eyesFacesResults: [],
    excludedItemIds: [],
    rehearsals: [],
    storyBookmarks: [],
    settings: settingsSchema.parse({}),
    entitlement: entitlementSchema.parse({}),
  };
}
