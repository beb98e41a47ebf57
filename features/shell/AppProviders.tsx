import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { MotionProvider } from '@/components/motion/MotionProvider';
import { ThemeScope } from '@/components/theme/ThemeScope';
import { ServicesContext, type Services } from '@/lib/services';
import type { Stores } from '@/stores/createStores';
import { StoresContext } from '@/stores/hooks';

interface AppProvidersProps {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

/** Sits above the router, so that the render-error screen is themed too. */
export function AppProviders({ services, stores, children }: AppProvidersProps): ReactNode {
  const appearance = useStore(stores.profileStore, ({ settings }) => settings.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <GestureHandlerRootView>
          <ThemeScope
            scheme={appearance === 'system' ? systemScheme : appearance}
            className="flex-1"
          >
            <MotionProvider>{children}</MotionProvider>
          </ThemeScope>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
