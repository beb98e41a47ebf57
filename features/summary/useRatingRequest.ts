import { requestReview } from 'expo-store-review';
import { useEffect } from 'react';

import { findOpenSession } from '@/lib/practice/sessions';
import { useStores } from '@/stores/hooks';

/** Requests a store rating once per install, on leaving a Summary that has a level-up. */
export function useRatingRequest(hasLevelUp: boolean): void {
  const { profileStore, actions } = useStores();

  useEffect(() => {
    if (!hasLevelUp) return undefined;
    return () => {
      const { settings, sessions } = profileStore.getState();
      if (settings.hasRequestedRating || findOpenSession(sessions)) return;
      actions.updateSettings({ hasRequestedRating: true });
      // The request rejects on Android without Google Play. The learner has nothing to act on.
      actions
        .flushWrites()
        .then(requestReview)
        .catch(() => {});
    };
  }, [actions, hasLevelUp, profileStore]);
}
