import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '../motion/useAnimatedNumber';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

const MAX_SEGMENT_COUNT = 10;
const FILL_DURATION = 300;

function Segment({ fraction, hue }: { fraction: number; hue: ColorToken }): ReactNode {
  const backgroundColor = useColors()[hue];
  const percentage = useAnimatedNumber(fraction * 100, { duration: FILL_DURATION });
  const widthStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));
  return (
    <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-track">
      <Animated.View style={[{ height: '100%', borderRadius: 3, backgroundColor }, widthStyle]} />
    </View>
  );
}

interface ProgressBarProps {
  value: number;
  maxValue: number;
  hue?: ColorToken;
  className?: string;
}

/** Hidden from screen readers: show the same value as text beside it. */
export const ProgressBar = memo(function ProgressBar({
  value,
  maxValue,
  hue = 'primaryText',
  className,
}: ProgressBarProps): ReactNode {
  const fractions =
    maxValue > MAX_SEGMENT_COUNT
      ? [value / maxValue]
      : Array.from({ length: maxValue }, (_, index) => Math.min(Math.max(value - index, 0), 1));
  return (
    <View aria-hidden className={clsx('flex-row gap-1', className)}>
      {fractions.map((fraction, index) => (
        <Segment key={index} fraction={fraction} hue={hue} />
      ))}
    </View>
  );
});

interface LabelledProgressBarProps extends Omit<ProgressBarProps, 'className'> {
  label: string;
  labelColor?: ColorToken;
}

export function LabelledProgressBar({
  label,
  labelColor = 'textMuted',
  ...barProps
}: LabelledProgressBarProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View className={isLargeText ? 'gap-1 pt-2' : 'flex-row items-center gap-3'}>
      <ProgressBar {...barProps} className={clsx(!isLargeText && 'flex-1')} />
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
    </View>
  );
}
