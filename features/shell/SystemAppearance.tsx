import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { useStore } from 'zustand';

import { useColors, useScheme } from '@/components/theme/ThemeScope';
import { useStores } from '@/stores/hooks';

/** Applies the app's theme to the system bars, the window and native controls. */
export function SystemAppearance(): ReactNode {
  const appearance = useStore(useStores().profileStore, ({ settings }) => settings.appearance);
  const contentStyle = useScheme() === 'dark' ? 'light' : 'dark';
  const { background } = useColors();

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
