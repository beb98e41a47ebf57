import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 8, fill: 'none' };

interface ProgressRingProps {
  value: number;
  maxValue: number;
  hue: ColorToken;
}

export function ProgressRing({ value, maxValue, hue }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const size = useLayout().isLargeText ? 176 : 124;
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...CIRCLE_PROPS} stroke={colors.track} />
        {value > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[hue]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * value) / maxValue, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="title">{value}</Text>
        <Text variant="counter" font="medium" color="textMuted">
          of {maxValue}
        </Text>
      </View>
    </View>
  );
}
