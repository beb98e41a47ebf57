import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Control } from '../controls/Control';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';
import { useLayout } from '../theme/useLayout';

interface TabBarProps {
  tabs: readonly { name: string; label: string; icon: IconComponent }[];
  selectedIndex: number;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);
  const { columnStyle } = useLayout();
  return (
    <View
      testID="tab-bar"
      className="border-t border-border bg-background"
      style={{ paddingBottom }}
    >
      <View role="tablist" className="flex-row" style={[columnStyle, { paddingHorizontal: 8 }]}>
        {tabs.map(({ name, label, icon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'primaryText' : 'textMuted';
          return (
            <Control
              key={name}
              role="tab"
              accessibilityLabel={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              className="flex-1 items-center gap-1 pt-2"
            >
              <View
                className={clsx(
                  'rounded-md px-5 py-1.5',
                  isSelected ? 'bg-primaryContainer' : 'bg-background',
                )}
              >
                <Icon icon={icon} color={color} isBold={isSelected} />
              </View>
              <Text variant="label" font={isSelected ? 'bold' : 'medium'} color={color}>
                {label}
              </Text>
            </Control>
          );
        })}
      </View>
    </View>
  );
}
