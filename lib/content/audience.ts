import type { Audience, LearnerAudience } from './constants';

export function getLearnerAudience(settings: { teenMode: boolean }): LearnerAudience {
  return settings.teenMode ? 'teen' : 'adult';
}

export function isForAudience(content: { audience: Audience }, audience: LearnerAudience): boolean {
  return content.audience === 'both' || content.audience === audience;
}
