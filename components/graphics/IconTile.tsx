import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { getTintStyle, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

interface IconTileProps {
  icon: IconComponent;
  hue: ColorToken;
  size?: number;
}

export const IconTile = memo(function IconTile({ icon, hue, size = 40 }: IconTileProps): ReactNode {
  const { isLargeText } = useLayout();
  const colors = useColors();
  if (isLargeText) return null;
  return (
    <View
      className="items-center justify-center rounded-sm border"
      style={[getTintStyle(colors, hue), { width: size, height: size }]}
    >
      <Icon icon={icon} color={hue} size={size / 2} />
    </View>
  );
});
