import { toLocalDate } from '@/lib/dates';
import { clampFutureDates } from '@/lib/practice/clampFutureDates';
import { closeExpiredSession, setSessionState } from '@/lib/practice/sessions';

import { changeOpenSession, revalidateOpenSession } from './openSession';
import type { StoreContext } from './storeContext';

export interface LifecycleActions {
  loadProfile: () => Promise<void>;
  /** Updates `today` and closes an expired session. */
  refreshDate: () => void;
  flushWrites: () => Promise<void>;
  dismissRepairNotice: () => void;
}

export function createLifecycleActions(context: StoreContext): LifecycleActions {
  const { services, storage, profileStore, runtimeStore, storageStatusStore } = context;

  function refreshDate(): void {
    runtimeStore.setState({ today: toLocalDate(services.getCurrentTime()) });
    changeOpenSession(context, closeExpiredSession);
  }

  return {
    async loadProfile() {
      profileStore.setState(await storage.loadProfile());
      context.updateProfile(clampFutureDates);
      changeOpenSession(context, (session) => setSessionState(session, 'paused'));
      revalidateOpenSession(context);
      refreshDate();
      runtimeStore.setState({ isLoaded: true });
    },
    refreshDate,
    flushWrites: storage.flushWrites,
    dismissRepairNotice: () => storageStatusStore.setState({ hasRepairedRecords: false }),
  };
}
