import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { useSetting } from '@/stores/hooks';

interface Haptics {
  playSelection: () => void;
  /** Identical for every credit, so a vibration never marks an answer. */
  playConfirmation: () => void;
}

const ENABLED_HAPTICS: Haptics = {
  playSelection: () => void selectionAsync(),
  playConfirmation: () => void impactAsync(ImpactFeedbackStyle.Light),
};

const DISABLED_HAPTICS: Haptics = { playSelection: () => {}, playConfirmation: () => {} };

export function useHaptics(): Haptics {
  return useSetting('hapticsOn') ? ENABLED_HAPTICS : DISABLED_HAPTICS;
}
