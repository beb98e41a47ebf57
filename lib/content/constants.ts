export const SKILLS = [
  'tone',
  'bodyCues',
  'subtext',
  'groupDynamics',
  'conflict',
  'outLoudPractice',
  'pressure',
] as const;
export type Skill = (typeof SKILLS)[number];

export const LEVELS = [1, 2, 3, 4, 5, 6] as const;
export type Level = (typeof LEVELS)[number];

export const CREDITS = [0, 0.5, 1] as const;
export type Credit = (typeof CREDITS)[number];

export const LEARNER_AUDIENCES = ['adult', 'teen'] as const;
export type LearnerAudience = (typeof LEARNER_AUDIENCES)[number];

export const AUDIENCES = [...LEARNER_AUDIENCES, 'both'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const OUT_LOUD_PURPOSES = [
  'checkMeaning',
  'askForWhatYouNeed',
  'sayNo',
  'joinAndInvite',
  'speakUp',
  'repair',
  'support',
  'leave',
] as const;
export type OutLoudPurpose = (typeof OUT_LOUD_PURPOSES)[number];

export const PATH_ICONS = [
  'door-open',
  'quote',
  'venetian-mask',
  'users',
  'message-circle',
  'drama',
  'handshake',
  'shield',
  'compass',
  'leaf',
  'hand',
  'scan-face',
] as const;
export type PathIcon = (typeof PATH_ICONS)[number];

/** The `speaker` of the learner's own lines in a scene. */
export const LEARNER_SPEAKER = 'You';
