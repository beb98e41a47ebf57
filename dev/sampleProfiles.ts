import { isForAudience } from '@/lib/content/audience';
import type { Catalog } from '@/lib/content/catalog';
import { createSeededRandom, pickRandomValue, type RandomSource } from '@/lib/random';
import { createDefaultProfile, type Profile } from '@/lib/storage/records';
import { addDays } from 'date-fns/addDays';

import { createSeededUuid, simulateDays } from './simulatedLearner';

export const SAMPLE_PROFILE_NAMES = ['firstDay', 'month', 'fiveYears'] as const;
export type SampleProfileName = (typeof SAMPLE_PROFILE_NAMES)[number];

const DAY_COUNTS: Record<SampleProfileName, number> = { firstDay: 0, month: 30, fiveYears: 1826 };
const COMPLETED_STEP_COUNTS_BY_PATH = [3, Infinity, 1];

/** One rehearsal and one Eyes & Faces result a week. */
function createWeeklyRecords(
  weekTimes: Date[],
  catalog: Catalog,
  random: RandomSource,
): Pick<Profile, 'rehearsals' | 'eyesFacesResults'> {
  const timestamps = weekTimes.map((time) => time.toISOString());
  const prompts = catalog.outLoudItems.filter((item) => isForAudience(item, 'adult'));
  return {
    rehearsals: timestamps.flatMap((createdAt, index) => {
      const item = pickRandomValue(prompts, random);
      if (!item) return [];
      const text = item.options[index % 4]?.text ?? '';
      return {
        id: createSeededUuid(random),
        itemId: item.id,
        text,
        createdAt,
        updatedAt: createdAt,
      };
    }),
    eyesFacesResults: timestamps.slice(-100).map((takenAt) => ({
      id: createSeededUuid(random),
      takenAt,
      eyesCredit: 10 + Math.floor(random() * 5),
      faceCredit: 14 + Math.floor(random() * 6),
    })),
  };
}

/** Returns a free learner with no answers, or a buyer who practised daily until yesterday. */
export function createSampleProfile(name: SampleProfileName, catalog: Catalog, now: Date): Profile {
  const dayCount = DAY_COUNTS[name];
  const initialProfile = createDefaultProfile();
  initialProfile.settings.hasCompletedWelcome = true;
  if (dayCount === 0) return initialProfile;

  initialProfile.entitlement.fullUnlock = true;
  const random = createSeededRandom(name);
  const startTime = addDays(now, -dayCount);
  const options = {
    catalog,
    initialProfile,
    startTime,
    dayCount,
    firstSightAccuracy: 0.78,
    random,
  };
  let profile = initialProfile;
  for (const day of simulateDays(options)) profile = day.profile;

  const weekTimes = Array.from({ length: Math.floor(dayCount / 7) }, (_, index) =>
    addDays(startTime, (index + 1) * 7),
  );
  const pathProgress = catalog.paths
    .slice(0, COMPLETED_STEP_COUNTS_BY_PATH.length)
    .map((path, index) => ({
      pathId: path.id,
      completedStepIds: path.steps
        .slice(0, COMPLETED_STEP_COUNTS_BY_PATH[index])
        .map(({ id }) => id),
    }));
  return {
    ...profile,
    ...createWeeklyRecords(weekTimes, catalog, random),
    pathProgress: pathProgress.reverse(),
    storyBookmarks: catalog.stories
      .slice(0, 1)
      .map((story) => ({ storyId: story.id, savedAt: startTime.toISOString() })),
  };
}
