import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/layout/TabBar';

const TABS = [
  { name: 'index', label: 'Today', icon: Sun },
  { name: 'skills', label: 'Skills', icon: LayoutGrid },
  { name: 'library', label: 'Library', icon: LibraryBig },
  { name: 'settings', label: 'Settings', icon: Settings2 },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TabBar
      tabs={TABS}
      selectedIndex={state.index}
      onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
    />
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
