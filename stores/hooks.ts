import { useNavigation } from 'expo-router';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { getLearnerAudience } from '@/lib/content/audience';
import type { LearnerAudience } from '@/lib/content/constants';
import { canAccessContent, type LockableContent } from '@/lib/practice/access';
import type { Profile, Session, Settings } from '@/lib/storage/records';

import type { RuntimeState } from './actionContext';
import type { Actions, Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useActions(): Actions {
  return useStores().actions;
}

/**
 * Selects from a store on behalf of a screen. Navigators keep covered screens mounted, so a change
 * is delivered only while the screen has focus, and again when it regains focus.
 */
export function useScreenStore<State, T>(store: StoreApi<State>, selector: (state: State) => T): T {
  const navigation = useNavigation();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => selector(store.getState()));
}

export function useProfile<T>(selector: (profile: Profile) => T): T {
  return useScreenStore(useStores().profileStore, selector);
}

export function useRuntimeState<T>(selector: (state: RuntimeState) => T): T {
  return useScreenStore(useStores().runtimeStore, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useProfile(({ settings }) => settings[name]);
}

export function useSession(sessionId: string): Session | undefined {
  return useProfile(({ sessions }) => sessions.findLast(({ id }) => id === sessionId));
}

export function useLearnerAudience(): LearnerAudience {
  return useProfile(({ settings }) => getLearnerAudience(settings));
}

export function useContentAccess(content: LockableContent): boolean {
  return useProfile(({ entitlement }) => canAccessContent(content, entitlement));
}
