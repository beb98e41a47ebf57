import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from '../text/Text';
import { getTintStyle, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

export type StepStatus = 'done' | 'current' | 'upcoming';

interface StepMarkerProps {
  status: StepStatus;
  hue: ColorToken;
  /** Shown until the step is done, when a tick replaces it. */
  symbol: number | IconComponent;
}

export function StepMarker({ status, hue, symbol }: StepMarkerProps): ReactNode {
  const colors = useColors();
  const style = {
    done: getTintStyle(colors, hue),
    current: { backgroundColor: colors[hue], borderColor: colors[hue] },
    upcoming: { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
  }[status];
  const color = ({ done: hue, current: 'onPrimary', upcoming: 'textMuted' } as const)[status];
  const visibleSymbol = status === 'done' ? Check : symbol;

  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-full border"
      style={style}
    >
      {typeof visibleSymbol === 'number' ? (
        <Text variant="counter" font="extraBold" color={color}>
          {visibleSymbol}
        </Text>
      ) : (
        <Icon icon={visibleSymbol} color={color} size={18} isBold={status !== 'upcoming'} />
      )}
    </View>
  );
}
