import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsMotionReduced } from '@/components/motion/MotionProvider';
import { useScheme } from '@/components/theme/ThemeScope';
import { useStores } from '@/stores/hooks';

import { useAppLifecycle } from './useAppLifecycle';

const ROUTES_AFTER_WELCOME = [
  '(tabs)',
  'session/[sessionId]/index',
  'session/[sessionId]/[itemId]',
  'skill/[skill]',
  'path/[pathId]/index',
  'path/[pathId]/[stepId]',
  'story/[storyId]',
  'cue/[cueId]',
  'out-loud/index',
  'out-loud/[itemId]',
  'rehearsals/index',
  'rehearsals/[rehearsalId]',
  'eyes-faces',
  'insights',
  'unlock',
  'credits',
];

export function RootStack(): ReactNode {
  const scheme = useScheme();
  const { profileStore } = useStores();
  const hasCompletedWelcome = useStore(
    profileStore,
    ({ settings }) => settings.hasCompletedWelcome,
  );
  const animation = useIsMotionReduced() ? 'none' : 'default';
  useAppLifecycle();

  return (
    <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
      {/* A full-screen back gesture would take the story reader's swipe. */}
      <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
        <Stack.Protected guard={hasCompletedWelcome}>
          {ROUTES_AFTER_WELCOME.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedWelcome}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
