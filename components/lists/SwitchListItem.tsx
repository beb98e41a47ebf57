import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { ListItem, type ListItemProps } from './ListItem';
import { Control } from '../controls/Control';
import { COLORS_BY_SCHEME } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

interface SwitchListItemProps extends Required<
  Pick<ListItemProps, 'icon' | 'hue' | 'title' | 'caption'>
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. The platform switch only displays the state. */
export function SwitchListItem({ isOn, onChange, ...itemProps }: SwitchListItemProps): ReactNode {
  const colors = useColors();
  return (
    <Control
      role="switch"
      accessibilityLabel={`${itemProps.title}, ${itemProps.caption}`}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListItem
        {...itemProps}
        trailing={
          <View aria-hidden className="pointer-events-none">
            <Switch
              value={isOn}
              trackColor={{ true: colors.primary, false: colors.borderStrong }}
              ios_backgroundColor={colors.borderStrong}
              thumbColor={COLORS_BY_SCHEME.light.surface}
            />
          </View>
        }
      />
    </Control>
  );
}
