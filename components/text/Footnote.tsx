import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Icon, type IconComponent } from '../graphics/Icon';
import { useLayout } from '../theme/useLayout';

export function Footnote({ icon, text }: { icon?: IconComponent; text: string }): ReactNode {
  const { isLargeText, isNarrow } = useLayout();
  return (
    <View className="flex-row items-center justify-center gap-2 py-1">
      {icon && !isLargeText && !isNarrow && <Icon icon={icon} size={16} color="textMuted" />}
      <Text variant="caption" color="textMuted" className="shrink text-center">
        {text}
      </Text>
    </View>
  );
}
