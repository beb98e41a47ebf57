import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/services';
import { useActions } from '@/stores/hooks';

/** Keeps the date and the entitlement current. Call it only after the profile has loaded. */
export function useAppLifecycle(): void {
  const actions = useActions();
  const { getCurrentTime } = useServices();

  useEffect(() => actions.subscribeToOwnership(), [actions]);

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshDateAndTimer(): void {
      actions.refreshDate();
      const now = getCurrentTime();
      const delay = startOfDay(addDays(now, 1)).getTime() - now.getTime();
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshDateAndTimer, delay);
    }

    function handleForeground(): void {
      refreshDateAndTimer();
      void actions.refreshOwnership();
    }

    handleForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
      else void actions.flushWrites();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [actions, getCurrentTime]);
}
