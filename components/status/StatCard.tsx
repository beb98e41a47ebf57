import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../graphics/Icon';
import { Card } from '../layout/Card';
import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';

interface StatCardProps {
  icon: IconComponent;
  hue: ColorToken;
  value: string;
  label: string;
}

export function StatCard({ icon, hue, value, label }: StatCardProps): ReactNode {
  return (
    <Card
      accessible
      aria-label={`${value} ${label}`}
      className="grow items-center gap-1 px-1.5 py-3.5"
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Icon icon={icon} color={hue} size={18} />
        <Text variant={value.length > 5 ? 'button' : 'heading'}>{value}</Text>
      </View>
      <Text variant="overline" color="textMuted" className="text-center tracking-[0.5px]">
        {label}
      </Text>
    </Card>
  );
}
