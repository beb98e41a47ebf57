import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '../graphics/Icon';
import { Overline } from '../text/Overline';
import type { ColorToken } from '../theme/colors';

interface SectionProps {
  label: string;
  icon?: IconComponent;
  iconColor?: ColorToken;
  children: ReactNode;
}

export function Section({ children, ...overlineProps }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5 pt-2">
      <Overline {...overlineProps} />
      {children}
    </View>
  );
}
