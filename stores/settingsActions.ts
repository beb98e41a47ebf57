import type { Settings } from '@/lib/storage/records';

import type { ActionContext } from './actionContext';
import { revalidateOpenSession } from './openSession';

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  return {
    updateSettings(changes) {
      context.updateProfile(({ settings }) => ({ settings: { ...settings, ...changes } }));
      revalidateOpenSession(context);
    },
  };
}
