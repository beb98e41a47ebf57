import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ScreenNoticeContext } from '@/components/layout/Screen';
import { FONT_SOURCES } from '@/components/theme/fonts';
import { useColors, useScheme } from '@/components/theme/ThemeScope';
import { useStores } from '@/stores/hooks';

import { RootStack } from './RootStack';
import { StorageNotice } from './StorageNotice';

const STORAGE_NOTICE = <StorageNotice />;

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isProfileLoaded = useStore(useStores().runtimeStore, (state) => state.isLoaded);
  const isReady = isProfileLoaded && (areFontsLoaded || fontError !== null);
  const scheme = useScheme();
  const { background } = useColors();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ScreenNoticeContext value={STORAGE_NOTICE}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <RootStack />
    </ScreenNoticeContext>
  );
}
