import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { WaveBands } from './WaveBands';
import { blendColors, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

interface CoverArtProps {
  icon: IconComponent;
  hue: ColorToken;
  className?: string;
}

export function CoverArt({ icon, hue, className }: CoverArtProps): ReactNode {
  const colors = useColors();
  const { isLargeText, isNarrow } = useLayout();
  if (isLargeText) return null;
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden',
        isNarrow ? 'w-[72px]' : 'w-[88px]',
        className,
      )}
      style={{ backgroundColor: blendColors(colors[hue], colors.surface, 0.14) }}
    >
      <WaveBands hue={hue} shape="fill" className="absolute inset-x-0 bottom-0 h-[38%]" />
      <View className="pb-7">
        <Icon icon={icon} color={hue} size={30} />
      </View>
    </View>
  );
}
