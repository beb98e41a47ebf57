import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
  isBold?: boolean;
  isFilled?: boolean;
}

/** Always decorative: the adjacent text or the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  isBold,
  isFilled,
}: IconProps): ReactNode {
  const strokeColor = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        strokeWidth={isBold ? 2.5 : 2}
      />
    </View>
  );
});
