import { type Audience, LEARNER_AUDIENCES } from '@/lib/content/constants';
import type { ContentBank } from '@/lib/content/schema';

import { countAudienceRecords } from '../collections';
import { checkMinimumCount, type Violation } from '../violation';

const MIN_COUNTS_PER_AUDIENCE = { eyesFaces: 60, outLoud: 60, paths: 10, stories: 10 } as const;
const MIN_STORY_COUNT = 14;

function checkCollection(
  scope: keyof typeof MIN_COUNTS_PER_AUDIENCE,
  records: readonly { audience: Audience }[],
): Violation[] {
  return LEARNER_AUDIENCES.flatMap((audience) => {
    const recordCount = countAudienceRecords(records, audience);
    return checkMinimumCount(
      scope,
      `records for ${audience}`,
      recordCount,
      MIN_COUNTS_PER_AUDIENCE[scope],
    );
  });
}

export function checkAudienceCounts(bank: ContentBank): Violation[] {
  return [
    ...checkCollection('eyesFaces', bank.eyesFacesItems),
    ...checkCollection('outLoud', bank.outLoudItems),
    ...checkCollection('paths', bank.paths),
    ...checkCollection('stories', bank.stories),
    ...checkMinimumCount('stories', 'stories in total', bank.stories.length, MIN_STORY_COUNT),
  ];
}
