import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import type { Services } from '@/lib/services';
import { createStores } from '@/stores/createStores';

import './global.css';

const routeContext = require.context('./app', true, /\.tsx$/);

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const stores = createStores(services, bundledCatalog);
  void stores.actions.loadProfile();

  function App(): ReactNode {
    return (
      <AppProviders services={services} stores={stores}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
