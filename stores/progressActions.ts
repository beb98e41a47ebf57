import type { EyesFacesCredits } from '@/lib/practice/eyesFaces';
import { markStepCompleted } from '@/lib/practice/paths';
import { createDefaultProfile } from '@/lib/storage/records';

import type { ActionContext } from './actionContext';
import { revalidateOpenSession } from './openSession';

const MAX_STORED_EYES_FACES_RESULT_COUNT = 100;

export interface ProgressActions {
  completePathStep: (pathId: string, stepId: string) => void;
  saveEyesFacesResult: (credits: EyesFacesCredits) => void;
  excludeItem: (itemId: string) => void;
  restoreExcludedItems: () => void;
  resetProgress: () => void;
}

export function createProgressActions(context: ActionContext): ProgressActions {
  const { services, updateProfile } = context;
  return {
    completePathStep(pathId, stepId) {
      updateProfile(({ pathProgress }) => ({
        pathProgress: markStepCompleted(pathProgress, pathId, stepId),
      }));
    },

    saveEyesFacesResult(credits) {
      updateProfile(({ eyesFacesResults }, now) => ({
        eyesFacesResults: eyesFacesResults
          .concat({ id: services.createUuid(), takenAt: now.toISOString(), ...credits })
          .slice(-MAX_STORED_EYES_FACES_RESULT_COUNT),
      }));
    },

    excludeItem(itemId) {
      updateProfile(({ excludedItemIds }) => ({
        excludedItemIds: [...new Set([...excludedItemIds, itemId])],
      }));
      revalidateOpenSession(context);
    },

    restoreExcludedItems: () => updateProfile(() => ({ excludedItemIds: [] })),

    resetProgress() {
      updateProfile(({ settings, excludedItemIds, storyBookmarks, entitlement }) => ({
        ...createDefaultProfile(),
        settings: { ...settings, streakDays: 0, lastPracticeDate: undefined },
        excludedItemIds,
        storyBookmarks,
        entitlement,
      }));
    },
  };
}
