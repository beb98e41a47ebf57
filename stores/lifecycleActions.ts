import { toLocalDate } from '@/lib/dates';
import { clampFutureDates } from '@/lib/practice/clampFutureDates';
import { closeExpiredSession, applySessionState } from '@/lib/practice/sessions';

import type { ActionContext } from './actionContext';
import { saveOpenSession, revalidateOpenSession } from './openSession';

export interface LifecycleActions {
  loadProfile: () => Promise<void>;
  /** Updates `today` and closes an expired session. */
  refreshDate: () => void;
  flushWrites: () => Promise<void>;
  dismissRepairNotice: () => void;
}

export function createLifecycleActions(context: ActionContext): LifecycleActions {
  const { services, storage, profileStore, runtimeStore, storageStatusStore } = context;

  function refreshDate(): void {
    runtimeStore.setState({ today: toLocalDate(services.getCurrentTime()) });
    saveOpenSession(context, closeExpiredSession);
  }

  return {
    async loadProfile() {
      profileStore.setState(await storage.loadProfile());
      context.updateProfile(clampFutureDates);
      saveOpenSession(context, (session) => applySessionState(session, 'paused'));
      revalidateOpenSession(context);
      refreshDate();
      runtimeStore.setState({ isLoaded: true });
    },
    refreshDate,
    flushWrites: storage.flushWrites,
    dismissRepairNotice: () => storageStatusStore.setState({ hasRepairedRecords: false }),
  };
}
