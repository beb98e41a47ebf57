import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ScreenNoticeContext } from '@/components/layout/Screen';
import { FONT_SOURCES } from '@/components/theme/fonts';
import { UnlockNotice } from '@/features/unlock/UnlockNotice';
import { useStores } from '@/stores/hooks';

import { RootStack } from './RootStack';
import { StorageNotice } from './StorageNotice';
import { SystemAppearance } from './SystemAppearance';

const NOTICES = (
  <>
    <StorageNotice />
    <UnlockNotice />
  </>
);

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isProfileLoaded = useStore(useStores().runtimeStore, (state) => state.isLoaded);
  const isReady = isProfileLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ScreenNoticeContext value={NOTICES}>
      <SystemAppearance />
      <RootStack />
    </ScreenNoticeContext>
  );
}
