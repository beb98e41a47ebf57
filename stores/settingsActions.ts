import type { Settings } from '@/lib/storage/records';

import { revalidateOpenSession } from './openSession';
import type { StoreContext } from './storeContext';

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsActions(context: StoreContext): SettingsActions {
  return {
    updateSettings(changes) {
      context.updateProfile(({ settings }) => ({ settings: { ...settings, ...changes } }));
      revalidateOpenSession(context);
    },
  };
}
