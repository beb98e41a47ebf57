import { simulateDays, type SimulatedDay } from '@/dev/simulatedLearner';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { createSeededRandom } from '@/lib/random';
import { createDefaultProfile } from '@/lib/storage/records';

interface LearnerOptions {
  firstSightAccuracy: number;
  fullUnlock: boolean;
  teenMode: boolean;
  dayCount: number;
  seed: number;
}

export interface Cohort extends Omit<LearnerOptions, 'teenMode' | 'seed'> {
  learnerCount: number;
}

/** The first two weeks of a learner who has not made the purchase. */
export const NEW_LEARNER = { dayCount: 14, firstSightAccuracy: 0.7, fullUnlock: false };

/** Plays the bundled content from a fresh install. */
export function simulateLearner(options: LearnerOptions): SimulatedDay[] {
  const { firstSightAccuracy, fullUnlock, teenMode, dayCount, seed } = options;
  const initialProfile = createDefaultProfile();
  initialProfile.entitlement.fullUnlock = fullUnlock;
  initialProfile.settings.teenMode = teenMode;
  return [
    ...simulateDays({
      catalog: bundledCatalog,
      initialProfile,
      startTime: new Date(2027, 0, 1, 12),
      dayCount,
      firstSightAccuracy,
      random: createSeededRandom(seed),
    }),
  ];
}

/** A learner's index is its seed. Every second learner uses Teen mode. */
export function simulateCohort(cohort: Cohort): SimulatedDay[][] {
  return Array.from({ length: cohort.learnerCount }, (_, seed) =>
    simulateLearner({ ...cohort, teenMode: seed % 2 === 1, seed }),
  );
}
