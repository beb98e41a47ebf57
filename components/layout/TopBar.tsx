import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../status/ProgressBar';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';
import { useLayout } from '../theme/useLayout';

const BAR_CLASS = 'flex-row items-center gap-3 pb-2 pt-1';

interface TopBarProps {
  leading: ReactNode;
  /** Dropped with large text, so it must not be the only name of the screen. */
  caption?: string;
  trailing?: ReactNode;
}

export function TopBar({ leading, caption, trailing }: TopBarProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View className={BAR_CLASS}>
      {leading}
      <View className="flex-1">
        {caption && !isLargeText && (
          <Text variant="overline" color="textSecondary" className="text-center">
            {caption}
          </Text>
        )}
      </View>
      <View className="w-12">{trailing}</View>
    </View>
  );
}

interface ProgressTopBarProps {
  leading?: ReactNode;
  /** One-based. */
  stepNumber: number;
  stepCount: number;
  hue?: ColorToken;
}

export function ProgressTopBar({
  leading,
  stepNumber,
  stepCount,
  hue,
}: ProgressTopBarProps): ReactNode {
  return (
    <View className={BAR_CLASS}>
      {leading}
      <ProgressBar value={stepNumber} maxValue={stepCount} hue={hue} className="flex-1" />
      <Text variant="counter" color="textSecondary">
        {stepNumber} of {stepCount}
      </Text>
    </View>
  );
}
