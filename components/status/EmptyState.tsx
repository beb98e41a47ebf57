import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Heading } from '../text/Heading';
import { Text } from '../text/Text';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  hint: string;
  action: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 rounded-full bg-surface p-3">
        <View className="h-24 w-24 items-center justify-center rounded-full border border-border bg-surfaceRaised">
          <Icon icon={icon} size={40} color="textMuted" />
        </View>
      </View>
      <Heading className="text-center">{title}</Heading>
      <Text color="textSecondary" className="w-full max-w-sm text-center">
        {hint}
      </Text>
      <View className="min-w-60 max-w-full pt-3">
        <Button variant="secondary" {...action} />
      </View>
    </View>
  );
}
