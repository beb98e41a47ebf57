import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '../text/Heading';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';

interface ScreenHeaderProps {
  overline?: string;
  overlineColor?: ColorToken;
  title: string;
  description?: string;
  trailing?: ReactNode;
  autoFocus?: boolean;
}

export function ScreenHeader({
  overline,
  overlineColor = 'textSecondary',
  title,
  description,
  trailing,
  autoFocus,
}: ScreenHeaderProps): ReactNode {
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          {overline && (
            <Text variant="overline" color={overlineColor}>
              {overline}
            </Text>
          )}
          <Heading variant="title" autoFocus={autoFocus}>
            {title}
          </Heading>
        </View>
        {trailing}
      </View>
      {description && <Text color="textSecondary">{description}</Text>}
    </View>
  );
}
