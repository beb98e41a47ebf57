import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // An error in the first render would otherwise stay behind the splash screen.
  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <Screen>
      <EmptyState
        icon={Wrench}
        title="This screen didn’t open"
        hint="The fault is in the app. It wasn’t anything you did, and your progress is safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
