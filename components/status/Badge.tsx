import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';
import { getTintStyle, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

interface BadgeProps {
  label: string;
  hue: ColorToken;
  icon?: IconComponent;
}

export function Badge({ label, hue, icon }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-md border px-3 py-1"
      style={getTintStyle(colors, hue)}
    >
      {icon && <Icon icon={icon} color={hue} size={16} isBold />}
      <Text variant="caption" font="bold" color={hue} className="shrink">
        {label}
      </Text>
    </View>
  );
}
