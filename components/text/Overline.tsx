import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from './Heading';
import { Text } from './Text';
import { Icon, type IconComponent } from '../graphics/Icon';
import type { ColorToken } from '../theme/colors';

interface OverlineProps {
  label: string;
  icon?: IconComponent;
  color?: ColorToken;
  iconColor?: ColorToken;
  /** Shown at the opposite end of the row. */
  detail?: string;
  detailIcon?: IconComponent;
  detailColor?: ColorToken;
  autoFocus?: boolean;
}

/** A small heading in capitals, above a card or a section. */
export const Overline = memo(function Overline({
  label,
  icon,
  color = 'textMuted',
  iconColor = color,
  detail,
  detailIcon,
  detailColor = 'textMuted',
  autoFocus,
}: OverlineProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink flex-row items-center gap-2">
        {icon && <Icon icon={icon} size={16} color={iconColor} />}
        <Heading variant="overline" color={color} className="shrink" autoFocus={autoFocus}>
          {label}
        </Heading>
      </View>
      {detail && (
        <View className="max-w-full flex-row items-center gap-2">
          {detailIcon && <Icon icon={detailIcon} size={16} color={detailColor} />}
          <Text variant="caption" color={detailColor} className="shrink">
            {detail}
          </Text>
        </View>
      )}
    </View>
  );
});
